import { createToothField } from '@/domain/analysis/analysisField';

import { loadFieldInProgress, loadFieldPoints, saveFieldPoints } from './fieldMeasurements';
import { buildPatient } from '../../../test/builders/records';
import { buildScan } from '../../../test/builders/scans';
import { createFakeServiceContext } from '../../../test/fakes/createFakeServiceContext';

const PATIENT = buildPatient();
const SCANS = [buildScan(PATIENT.id, 'upper'), buildScan(PATIENT.id, 'lower')];
const FIELDS = [16, 46].map(createToothField);
const ORIGIN = [0, 0, 0];

let context;
beforeEach(() => {
  context = createFakeServiceContext();
  return context.repository.saveRecords({ patients: [PATIENT], mediaFiles: SCANS });
});

function saveLowerMolar(widthMm) {
  const fieldPoints = { 'tooth.46': widthMm && [ORIGIN, [widthMm, 0, 0]] };
  return saveFieldPoints(context, SCANS, { fields: FIELDS, fieldPoints });
}

const listLowerMeasurements = () => context.repository.listMeasurements(SCANS[1].id);

describe('field measurements', () => {
  it('keeps one measurement per field, on the scan of its arch', async () => {
    await saveLowerMolar(10);
    await saveLowerMolar(11);
    expect(await listLowerMeasurements()).toMatchObject([{ fieldId: 'tooth.46', distanceMm: 11 }]);
  });

  it('deletes the measurement of a field that was undone', async () => {
    await saveLowerMolar(10);
    await saveLowerMolar(null);
    expect(await listLowerMeasurements()).toEqual([]);
  });

  it('loads the saved points', async () => {
    await saveLowerMolar(10);
    expect(await loadFieldPoints(context, SCANS, FIELDS)).toEqual({
      'tooth.46': [ORIGIN, [10, 0, 0]],
    });
  });

  it('does not load a width outside the range', async () => {
    await saveLowerMolar(15.1);
    expect(await loadFieldPoints(context, SCANS, FIELDS)).toEqual({});
  });
});

describe('a first point', () => {
  const IN_PROGRESS = { activeField: FIELDS[1], firstPoint: [1, 2, 3] };

  const saveFirstPoint = () =>
    saveFieldPoints(context, SCANS, { fields: FIELDS, fieldPoints: {}, ...IN_PROGRESS });

  it('is loaded with its field', async () => {
    await saveFirstPoint();
    expect(await loadFieldInProgress(context, SCANS, FIELDS)).toEqual(IN_PROGRESS);
  });

  it('is replaced by the completed line', async () => {
    await saveFirstPoint();
    await saveLowerMolar(10);
    expect(await listLowerMeasurements()).toMatchObject([{ fieldId: 'tooth.46' }]);
  });

  it('does not replace the width of a tooth that is measured again', async () => {
    await saveLowerMolar(10);
    await saveFirstPoint();
    expect(await loadFieldPoints(context, SCANS, FIELDS)).toEqual({
      'tooth.46': [ORIGIN, [10, 0, 0]],
    });
  });

  it('does not reopen a tooth that has a width', async () => {
    await saveLowerMolar(10);
    await saveFirstPoint();
    expect(await loadFieldInProgress(context, SCANS, FIELDS)).toBeNull();
  });
});
