import { getMethod } from '@/helpers/analyses/analysisMethods';
import { LOCALIZERS } from '@/i18n/localizer';

import {
  selectFieldIssue,
  selectFieldText,
  selectIsDirty,
  selectSaveStatus,
} from './analysisFormSelectors';
import { createAnalysisFormStore } from './analysisFormStore';
import { REAL_DENTITION, toKeypadDigits } from '../../test/builders/dentitions';

function createForm(type, lengthsMm = {}) {
  const { getState } = createAnalysisFormStore(getMethod(type), { lengthsMm });
  const { actions, method } = getState();
  return {
    ...actions,
    getState,
    fields: method.fields,
    pressKeys: (keys) => [...keys].forEach((key) => actions.pressKey(key)),
    getLengths: () => Object.values(getState().values.lengthsMm),
    getIssues: () => method.fields.slice(0, 4).map((field) => selectFieldIssue(getState(), field)),
  };
}

describe('keypad entry', () => {
  it('enters a real dentition in at most 55 taps', () => {
    const form = createForm('bolton');
    const digits = toKeypadDigits(REAL_DENTITION);
    form.pressKeys(digits);
    expect(digits.length).toBeLessThanOrEqual(55);
    expect(form.getState()).toMatchObject({ inputs: { widths: REAL_DENTITION }, canSave: true });
  });

  it('reads three digits in a space as one value', () => {
    const form = createForm('moyers');
    form.selectField(form.fields[4]);
    form.pressKeys('23423.4');
    expect(form.getLengths()).toEqual([23.4, 23.4]);
  });

  it('keeps later widths on their teeth after an out-of-range one', () => {
    const form = createForm('moyers');
    form.pressKeys('17555');
    expect(form.getState().values.lengthsMm).toEqual({ 'tooth.41': 5.5 });
  });

  it('ignores keys after the last field', () => {
    const form = createForm('bolton');
    form.pressKeys(`${toKeypadDigits(REAL_DENTITION)}99`);
    expect(form.getState().inputs).toEqual({ widths: REAL_DENTITION });
  });

  it('returns to a skipped tooth after the last field', () => {
    const form = createForm('bolton');
    form.selectNextField();
    form.pressKeys('80'.repeat(23));
    expect(form.getState().activeField.id).toBe('tooth.16');
  });

  it('returns to an out-of-range optional space after the last field', () => {
    const form = createForm('moyers');
    form.pressKeys('60555560' + '534226215208');
    expect(form.getState().activeField.id).toBe('moyersSpace.ur');
  });

  it('continues with the lower spaces when only the lower teeth are entered', () => {
    const form = createForm('archLength');
    form.selectField(form.fields[10]);
    form.pressKeys('70'.repeat(10));
    expect(form.getState().activeField.id).toBe('archSpace.lr.posterior');
  });

  it('continues with the upper spaces when the teeth of both arches are entered', () => {
    const form = createForm('archLength');
    form.pressKeys('70'.repeat(20));
    expect(form.getState().activeField.id).toBe('archSpace.ur.posterior');
  });

  it('steps back from an empty field on backspace without clearing the previous one', () => {
    const form = createForm('moyers');
    form.pressKeys('60');
    form.pressBackspace();
    expect(form.getState().activeField.id).toBe('tooth.42');
    expect(form.getLengths()).toEqual([6]);
  });

  it('clears a finished value on backspace', () => {
    const form = createForm('moyers', { 'tooth.42': 6 });
    form.selectField(form.fields[0]);
    form.pressBackspace();
    expect(form.getLengths()).toEqual([]);
  });

  it('deletes one digit of an unfinished entry on backspace', () => {
    const form = createForm('bolton');
    form.pressKeys('12');
    form.pressBackspace();
    form.pressKeys('04');
    expect(form.getLengths()).toEqual([10.4]);
  });
});

describe('keyboard entry', () => {
  it('stays on the tooth until Enter', () => {
    const form = createForm('moyers');
    form.typeText(form.fields[0], '8,5');
    expect(form.getState().activeField).toBe(form.fields[0]);
  });

  it.each(['submitText', 'blurField'])('shows the rounded reading after %s', (actionName) => {
    const form = createForm('moyers');
    form.typeText(form.fields[0], '8,53 mm');
    form[actionName](form.fields[0]);
    expect(selectFieldText(form.getState(), form.fields[0], LOCALIZERS.en)).toBe('8.5');
  });

  it.each([0, 1])('advances once when the LF of CR+LF reaches field %d', (fieldIndex) => {
    const form = createForm('moyers');
    form.typeText(form.fields[0], '8,53');
    form.submitText(form.fields[0]);
    form.submitText(form.fields[fieldIndex]);
    expect(form.getState().activeField).toBe(form.fields[1]);
  });
});

describe('validation', () => {
  it('marks skipped, out-of-range and non-numeric fields', () => {
    const form = createForm('moyers');
    form.typeText(form.fields[1], '1.94');
    form.typeText(form.fields[2], '5..5');
    form.selectNextField();
    expect(form.getIssues()).toEqual(['skipped', 'outOfRange', 'notANumber', null]);
  });

  it('does not report the 1 of 10.4 as an error', () => {
    const form = createForm('bolton');
    form.pressKeys('1');
    expect(selectSaveStatus(form.getState(), LOCALIZERS.en).label).toBe('24 more to save');
  });

  it('names the only arch that an arch length analysis would save', () => {
    const form = createForm('archLength');
    form.pressKeys('70'.repeat(20) + '200'.repeat(7));
    expect(selectSaveStatus(form.getState(), LOCALIZERS.en).label).toBe('Upper arch only');
  });

  it('blocks saving while an optional space is out of range', () => {
    const form = createForm('moyers');
    form.pressKeys('60555560501');
    expect(form.getState().canSave).toBe(false);
  });

  it.each([
    ['83', null],
    ['84', 'contralateralMismatch'],
  ])('allows saving 6.8 opposite keys %s, with issue %s', (keys, issue) => {
    const form = createForm('moyers');
    form.pressKeys(`685555${keys}`);
    expect(form.getIssues()).toEqual([issue, null, null, issue]);
    expect(form.getState().canSave).toBe(true);
  });

  it('is not dirty after the initial value is entered again', () => {
    const form = createForm('moyers', { 'tooth.42': 6 });
    form.typeText(form.fields[0], '6,0');
    expect(selectIsDirty(form.getState())).toBe(false);
  });
});
