import { getContactIndex, getContactPoint } from './archGeometry';

describe('getContactIndex', () => {
  it.each([
    ['midline', 0],
    [{ fdi: 12, surface: 'distal' }, 2],
    [{ fdi: 13, surface: 'mesial' }, 2],
    [{ fdi: 36, surface: 'mesial' }, 5],
  ])('maps landmark %j to contact %d', (landmark, expected) => {
    expect(getContactIndex(landmark)).toBe(expected);
  });
});

describe('getContactPoint', () => {
  it.each([
    ['ur', -1],
    ['lr', -1],
    ['ul', 1],
    ['ll', 1],
  ])('gives the molar of quadrant %s an x of sign %d', (quadrant, expectedSign) => {
    expect(Math.sign(getContactPoint(quadrant, 5).x)).toBe(expectedSign);
  });

  it('puts the upper molars below the incisors', () => {
    expect(getContactPoint('ur', 5).y).toBeGreaterThan(0);
  });

  it('puts the lower molars above the incisors', () => {
    expect(getContactPoint('lr', 5).y).toBeLessThan(0);
  });
});
