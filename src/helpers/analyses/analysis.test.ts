import { readFileSync } from 'node:fs';

import { readAnalysis } from './analysis';
import { ANALYSIS_TYPES, getMethod } from './analysisMethods';
import { buildAnalysis, SPACES_MM } from '../../../test/builders/analyses';
import { REAL_DENTITION } from '../../../test/builders/dentitions';

/** Records as method version 1 stored them. They must stay readable, so never regenerate the file. */
const VERSION_1_RECORDS = readFileSync('test/fixtures/analysesVersion1.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

describe('readAnalysis', () => {
  it.each(VERSION_1_RECORDS)('reads a $type record of version 1 without loss', (record) => {
    expect(readAnalysis(record)).toMatchObject(record);
  });

  it.each(ANALYSIS_TYPES)('restores every %s length from JSON under its field id', (type) => {
    const record = JSON.parse(
      JSON.stringify(buildAnalysis('patient', type, { spacesMm: SPACES_MM })),
    );
    const expectedEntries = getMethod(type).fields.map(({ id }) => [
      id,
      SPACES_MM[id] ?? REAL_DENTITION.find(({ fdi }) => id === `tooth.${fdi}`).widthMm,
    ]);
    expect(readAnalysis(record).values.lengthsMm).toEqual(Object.fromEntries(expectedEntries));
  });

  it.each([
    ['an unknown type', { type: 'constructor' }],
    ['a missing tooth', { inputs: { widths: REAL_DENTITION.slice(1) } }],
    ['results of another method', { results: buildAnalysis('patient', 'moyers').results }],
  ])('returns null for %s', (_description, overrides) => {
    expect(readAnalysis(buildAnalysis('patient', 'bolton', overrides))).toBeNull();
  });
});
