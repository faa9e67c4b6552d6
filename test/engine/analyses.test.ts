import { toFieldLengths } from '@/domain/analysis/analysisField';

import { runOnBothEngines } from './runOnBothEngines';
import { SPACES_MM } from '../builders/analyses';
import { REAL_DENTITION } from '../builders/dentitions';

const SCENARIO_PATH = require.resolve('./analyses.scenario');

describe('analyses on Hermes', () => {
  it('calculates every method as Node does', async () => {
    const lengthsMm = { ...toFieldLengths(REAL_DENTITION), ...SPACES_MM };
    const results = await runOnBothEngines(SCENARIO_PATH, 'calculateAllMethods', lengthsMm);
    expect(results.hermesResult).toEqual(results.nodeResult);
  });

  it('processes a caliper reading and a non-ASCII file name', async () => {
    const { hermesResult } = await runOnBothEngines(SCENARIO_PATH, 'processUserText');
    expect(hermesResult).toEqual([8.5, 'João-李-明.pdf']);
  });
});
