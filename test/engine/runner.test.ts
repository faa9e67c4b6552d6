import { runOnHermes } from '../../scripts/hermes/runOnHermes';

const SCENARIO_PATH = require.resolve('./runner.scenario');

describe('runOnHermes', () => {
  it('runs the function on the Hermes VM', async () => {
    expect(await runOnHermes(SCENARIO_PATH, 'isHermes')).toBe(true);
  });

  it('gives each loop iteration its own binding', async () => {
    expect(await runOnHermes(SCENARIO_PATH, 'captureLoopVariables')).toEqual([0, 1, 2]);
  });

  it('passes bytes in and non-ASCII text out', async () => {
    expect(await runOnHermes(SCENARIO_PATH, 'decodeText', Buffer.from('João'), 'utf-8')).toBe(
      'João',
    );
  });

  it("rejects with the error of Expo's TextDecoder for another encoding", async () => {
    const result = runOnHermes(SCENARIO_PATH, 'decodeText', Buffer.from('a'), 'utf-16le');
    await expect(result).rejects.toThrow('Unknown encoding');
  });
});
