import { parseStl } from './parseStl';
import { encodeBinaryStl } from '../../../../dev/encoders/encodeStl';
import {
  getCorners,
  ignoreProgress,
  parseStlBytes,
  TETRAHEDRON_CORNERS,
} from '../../../../test/builders/meshes';

function buildStl(edit = (bytes) => {}) {
  const bytes = Buffer.from(encodeBinaryStl(TETRAHEDRON_CORNERS));
  edit(bytes);
  return bytes;
}

const buildStlWithCount = (count) => buildStl((bytes) => bytes.writeUInt32LE(count, 80));
const appendBytes = (bytes, suffix) => Buffer.concat([bytes, Buffer.from(suffix)]);

describe('binary STL', () => {
  it.each([
    ['an empty header', buildStl()],
    [
      'a header that begins with "solid"',
      buildStl((bytes) => bytes.write('solid a\nfacet normal')),
    ],
    ['color attributes', buildStl((bytes) => bytes.writeUInt16LE(0xfc1f, 132))],
    ['NaN normals', buildStl((bytes) => bytes.writeFloatLE(NaN, 84))],
    ['a trailing line ending', appendBytes(buildStl(), '\r\n')],
    ['zero padding of whole records', appendBytes(buildStl(), Buffer.alloc(100))],
    ['0xFF padding', appendBytes(buildStl(), Buffer.alloc(228, 0xff))],
    ['a text trailer', appendBytes(buildStl(), 'endsolid exported model'.padEnd(100))],
    [
      'a "solid" header and padding',
      appendBytes(
        buildStl((bytes) => bytes.write('solid a')),
        Buffer.alloc(740),
      ),
    ],
    ['a triangleCount of 0', buildStlWithCount(0)],
    ['a triangleCount that is too small', buildStlWithCount(3)],
  ])('reads every triangle of a file with %s', async (_, bytes) => {
    expect(getCorners(await parseStlBytes(bytes))).toEqual(TETRAHEDRON_CORNERS);
  });

  it.each([
    ['no bytes', 'model_empty', Buffer.alloc(0)],
    ['no triangles', 'model_empty', encodeBinaryStl([])],
    ['a missing last byte', 'model_truncated', buildStl().subarray(0, -1)],
    ['a missing last record', 'model_truncated', buildStl().subarray(0, -50)],
    [
      'a triangleCount that exceeds its byteLength',
      'model_truncated',
      buildStlWithCount(4_000_000),
    ],
    [
      'a triangleCount of 0 and a partial record',
      'model_malformed',
      buildStlWithCount(0).subarray(0, -7),
    ],
    [
      'uncounted triangles before padding',
      'model_malformed',
      appendBytes(buildStlWithCount(2), Buffer.alloc(50)),
    ],
    [
      'the content of another format',
      'model_not_stl',
      Buffer.from('ply\nformat ascii 1.0\n'.repeat(20)),
    ],
  ])('rejects a file with %s as %s', async (_, code, bytes) => {
    await expect(parseStlBytes(bytes)).rejects.toMatchObject({ code });
  });

  it.each([NaN, Infinity, -Infinity, 1e30])('rejects the coordinate %d', async (coordinate) => {
    const bytes = encodeBinaryStl([...TETRAHEDRON_CORNERS.slice(0, -1), coordinate]);
    await expect(parseStlBytes(bytes)).rejects.toMatchObject({ code: 'model_invalid_coordinate' });
  });

  it('rejects a file above 200 MiB without reading it', async () => {
    const source = { sizeBytes: 209_715_201, readBytes: jest.fn() };
    await expect(parseStl(source, ignoreProgress)).rejects.toMatchObject({
      code: 'model_too_large',
    });
    expect(source.readBytes).not.toHaveBeenCalled();
  });
});
