import { strToU8 } from 'fflate';

import { updateCrc32 } from './updateCrc32';

describe('updateCrc32', () => {
  it('gives the standard check value across two calls', () => {
    expect(updateCrc32(updateCrc32(0, strToU8('1234')), strToU8('56789'))).toBe(0xcbf43926);
  });
});
