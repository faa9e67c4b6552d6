import { hasHounsfieldUnits } from './seriesTraits';
import { buildSeries } from '../../../test/builders/series';

describe('hasHounsfieldUnits', () => {
  it.each([
    ['a CT without air', { modality: 'CT', minimum: 0 }],
    ['one CT slice', { modality: 'CT', sliceCount: 1 }],
    ['a CBCT stored as X-Ray 3D Craniofacial', { modality: 'DX' }],
    ['a secondary capture with air at -1000', { modality: 'OT', minimum: -1000 }],
    ['a volume with no modality and air at -1000', { modality: null, minimum: -1000 }],
  ])('is true for %s', (_title, traits) => {
    expect(hasHounsfieldUnits(buildSeries(traits))).toBe(true);
  });

  it.each([
    ['an MR with negative values', { modality: 'MR', minimum: -4096 }],
    ['a secondary capture with air at 0', { modality: 'OT', minimum: 0 }],
    ['a radiograph with negative values', { modality: 'DX', minimum: -1000, sliceCount: 1 }],
    ['a color capture of a CT', { modality: 'CT', pixelFormat: 'rgb8' }],
  ])('is false for %s', (_title, traits) => {
    expect(hasHounsfieldUnits(buildSeries(traits))).toBe(false);
  });
});
