import { createToothField } from '@/domain/analysis/analysisField';

import { createMeasuringRunStore } from './measuringRunStore';

const FIELDS = [16, 15, 46].map(createToothField);
const ORIGIN = [0, 0, 0];
const POINTS = [ORIGIN, [7, 0, 0]];

function startRun(fieldPoints = {}, fieldInProgress = null) {
  const { getState } = createMeasuringRunStore(FIELDS, fieldPoints, fieldInProgress);
  return { getState, ...getState().actions };
}

describe('measuring run', () => {
  it('resumes at the first field without points', () => {
    expect(startRun({ 'tooth.16': POINTS }).getState().activeField.fdi).toBe(15);
  });

  it('resumes at a field that has only its first point', () => {
    const fieldInProgress = { activeField: FIELDS[2], firstPoint: ORIGIN };
    expect(startRun({}, fieldInProgress).getState()).toMatchObject(fieldInProgress);
  });

  it('advances past a field that is already measured', () => {
    const run = startRun({ 'tooth.15': POINTS });
    run.completeField(POINTS);
    expect(run.getState().activeField.fdi).toBe(46);
  });

  it('continues with the upper arch when the lower one was measured first', () => {
    const run = startRun();
    run.selectArch('lower');
    run.completeField(POINTS);
    expect(run.getState()).toMatchObject({ activeField: { fdi: 16 }, isFinished: false });
  });

  it('finishes without returning to a skipped field', () => {
    const run = startRun();
    run.skipField();
    run.completeField(POINTS);
    run.completeField(POINTS);
    expect(run.getState().isFinished).toBe(true);
  });

  it('undoes a single first point before a completed field', () => {
    const run = startRun();
    run.completeField(POINTS);
    run.setFirstPoint(ORIGIN);
    run.undoChange();
    expect(run.getState()).toMatchObject({ firstPoint: null, fieldPoints: { 'tooth.16': POINTS } });
  });

  it('returns to a completed field when it is undone', () => {
    const run = startRun();
    run.completeField(POINTS);
    run.undoChange();
    expect(run.getState()).toMatchObject({
      activeField: { fdi: 16 },
      fieldPoints: { 'tooth.16': null },
    });
  });

  it('restores the previous points when an adjustment is undone', () => {
    const run = startRun({ 'tooth.16': POINTS });
    run.adjustField(FIELDS[0], [ORIGIN, [8, 0, 0]]);
    run.undoChange();
    expect(run.getState().fieldPoints['tooth.16']).toEqual(POINTS);
  });
});
