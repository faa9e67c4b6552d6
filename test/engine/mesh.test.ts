import { runOnBothEngines } from './runOnBothEngines';
import { encodeAsciiStl, encodeBinaryStl } from '../../dev/encoders/encodeStl';
import { generateArch } from '../../dev/samples/arch/generateArch';
import { getCorners, TETRAHEDRON_CORNERS } from '../builders/meshes';

const SCENARIO_PATH = require.resolve('./mesh.scenario');
const ARCH_CORNERS = getCorners(generateArch({ arch: 'lower', resolutionMm: 1 }));

describe.each([
  ['binary', encodeBinaryStl],
  ['ASCII', encodeAsciiStl],
])('%s STL on Hermes', (_, encodeStl) => {
  it('gives the mesh, orientation and pick that Node gives', async () => {
    const { hermesResult, nodeResult } = await runOnBothEngines(
      SCENARIO_PATH,
      'importAndPick',
      encodeStl(ARCH_CORNERS),
      'Mandíbula.stl',
    );
    expect(nodeResult).toMatchObject({
      arch: 'lower',
      directions: expect.anything(),
      hit: expect.anything(),
    });
    expect(hermesResult).toEqual(nodeResult);
  });

  it('rejects a truncated file with a ModelError', async () => {
    const stlBytes = encodeStl(TETRAHEDRON_CORNERS).slice(0, -40);
    const { hermesResult } = await runOnBothEngines(SCENARIO_PATH, 'getErrorCode', stlBytes);
    expect(hermesResult).toBe('model_truncated');
  });
});
