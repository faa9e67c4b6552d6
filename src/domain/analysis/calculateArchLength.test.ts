import { calculateArchLength } from './calculateArchLength';
import { checkDentitions, sumExactTenths } from '../../../test/builders/dentitionProperties';
import { REAL_DENTITION } from '../../../test/builders/dentitions';

/** The upper spaces sum to 74.5 mm and the lower ones to 69.1 mm. */
const SPACES = {
  ur: { posterior: 22.1, anterior: 15.2 },
  ul: { posterior: 22.3, anterior: 14.9 },
  lr: { posterior: 23.1, anterior: 11.4 },
  ll: { posterior: 22.9, anterior: 11.7 },
};

describe('calculateArchLength', () => {
  it('gives crowding a negative discrepancy and spacing a positive one', () => {
    expect(calculateArchLength({ widths: REAL_DENTITION, availableSpace: SPACES })).toEqual({
      upper: { available: 74.5, required: 77.9, discrepancy: -3.4 },
      lower: { available: 69.1, required: 68.3, discrepancy: 0.8 },
    });
  });

  it('matches exact sums from second premolar to second premolar', () => {
    checkDentitions((widths) => {
      expect(calculateArchLength({ widths, availableSpace: SPACES })).toMatchObject({
        upper: { discrepancy: Number(745n - sumExactTenths(widths, /[12][1-5]/)) / 10 },
        lower: { discrepancy: Number(691n - sumExactTenths(widths, /[34][1-5]/)) / 10 },
      });
    });
  });

  it.each([
    ['width', { widths: REAL_DENTITION.filter(({ fdi }) => fdi !== 35) }],
    ['space', { availableSpace: { ...SPACES, ll: { anterior: 11.7 } } }],
  ])('calculates only the upper arch when a lower %s is missing', (_kind, changes) => {
    const results = calculateArchLength({
      widths: REAL_DENTITION,
      availableSpace: SPACES,
      ...changes,
    });
    expect(results).toMatchObject({ upper: { discrepancy: -3.4 }, lower: null });
  });

  it('rejects a space outside 5 to 50 mm', () => {
    const availableSpace = { ...SPACES, ur: { posterior: 221, anterior: 15.2 } };
    expect(() => calculateArchLength({ widths: REAL_DENTITION, availableSpace })).toThrow(
      RangeError,
    );
  });
});
