import { extractSamples, listTiles } from './sampleRegion';

const GRAY_FRAME = { columnCount: 5, pixelFormat: 'gray16' };
const WHOLE_REGION = { firstColumn: 0, firstRow: 0, columnCount: 5, rowCount: 3, stride: 1 };
const ROWS = Uint16Array.from({ length: 15 }, (_, index) => index);

describe('extractSamples', () => {
  it('does not copy whole rows', () => {
    expect(extractSamples(ROWS, GRAY_FRAME, WHOLE_REGION)).toBe(ROWS);
  });

  it('keeps every second column and row at stride 2', () => {
    const region = { ...WHOLE_REGION, columnCount: 3, rowCount: 2, stride: 2 };
    expect([...extractSamples(ROWS, GRAY_FRAME, region)]).toEqual([0, 2, 4, 10, 12, 14]);
  });

  it('keeps the three channels of each pixel of a tile', () => {
    const region = { ...WHOLE_REGION, firstColumn: 3, columnCount: 2, rowCount: 1 };
    const samples = extractSamples(
      Uint8Array.from(ROWS),
      { columnCount: 5, pixelFormat: 'rgb8' },
      region,
    );
    expect([...samples]).toEqual([9, 10, 11, 12, 13, 14]);
  });
});

describe('listTiles', () => {
  it('returns one tile for a frame of exactly maxSide', () => {
    expect(listTiles({ columnCount: 5, rowCount: 3 }, 5)).toEqual([WHOLE_REGION]);
  });

  it('overlaps adjacent tiles by one pixel', () => {
    expect(listTiles({ columnCount: 5000, rowCount: 1 }, 4096)).toMatchObject([
      { firstColumn: 0, columnCount: 4096, rowCount: 1 },
      { firstColumn: 4095, columnCount: 905, rowCount: 1 },
    ]);
  });
});
