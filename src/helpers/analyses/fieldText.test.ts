import { createToothField } from '@/domain/analysis/analysisField';
import { LOCALIZERS } from '@/i18n/localizer';

import { getMethod } from './analysisMethods';
import { getSpaceFields } from './chartLayout';
import { formatFieldList } from './fieldText';

const [UPPER_RIGHT_SPACE] = getSpaceFields(getMethod('moyers').fields);
const [TOOTH_12, TOOTH_22] = [12, 22].map(createToothField);

describe('formatFieldList', () => {
  it.each([
    ['Tooth 12', [TOOTH_12]],
    ['Teeth 12, 22', [TOOTH_12, TOOTH_22]],
    ['Upper right space', [UPPER_RIGHT_SPACE]],
    ['Teeth 12, 22, upper right space', [TOOTH_12, TOOTH_22, UPPER_RIGHT_SPACE]],
  ])('returns "%s"', (expected, fields) => {
    expect(formatFieldList(LOCALIZERS.en, fields)).toBe(expected);
  });
});
