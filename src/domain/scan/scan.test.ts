import { readScan, suggestArchScans } from './scan';
import { buildScan } from '../../../test/builders/scans';

describe('suggestArchScans', () => {
  it('pairs a scan with the opposing scan of the same visit', () => {
    const [upper, lower] = [buildScan('p', 'upper'), buildScan('p', 'lower')];
    const laterLower = buildScan('p', 'lower', { importedAt: '2026-09-01T12:00:00.000Z' });
    expect(suggestArchScans([laterLower, upper, lower], upper)).toEqual({ upper, lower });
  });

  it('pairs scans that were imported together by name', () => {
    const upper = buildScan('p', 'upper', { displayName: 'final_upper.stl' });
    const lower = buildScan('p', 'lower', { displayName: 'final_lower.stl' });
    const initialLower = buildScan('p', 'lower', { displayName: 'initial_lower.stl' });
    expect(suggestArchScans([upper, initialLower, lower])).toEqual({ upper, lower });
  });

  it('suggests no scan whose arch is unknown', () => {
    expect(suggestArchScans([buildScan('p', null), buildScan('p', null)])).toEqual({});
  });
});

describe('readScan', () => {
  it('rejects a file whose import failed', () => {
    expect(readScan(buildScan('p', 'upper', { status: 'failed' }))).toBeNull();
  });
});
