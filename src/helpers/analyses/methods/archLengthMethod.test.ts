import { LOCALIZERS } from '@/i18n/localizer';

import { archLengthMethod } from './archLengthMethod';

describe('archLengthMethod.getHeadline', () => {
  it.each([
    [5, -4, 'Upper arch · Spacing'],
    [3, -4, 'Lower arch · Crowding'],
    [0, 0, 'No discrepancy'],
  ])('labels upper %d and lower %d as "%s"', (upperMm, lowerMm, expected) => {
    const results = { upper: { discrepancy: upperMm }, lower: { discrepancy: lowerMm } };
    expect(archLengthMethod.getHeadline(LOCALIZERS.en, results).verdict.label).toBe(expected);
  });
});
