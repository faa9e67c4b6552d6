import fc from 'fast-check';

import { ASCII_CHUNK_BYTES } from './parseAsciiStl';
import { getCorners, parseStlBytes } from '../../../../test/builders/meshes';

const FACET = `facet normal 0 0 1
  outer loop
    vertex -1.5 0 2.25
    vertex 10 0.5 2.25
    vertex 0 125 2.25
  endloop
endfacet
`;
const CORNERS = [-1.5, 0, 2.25, 10, 0.5, 2.25, 0, 125, 2.25];
const SOLID = `solid scan\n${FACET}endsolid scan\n`;

const parseText = async (text) => getCorners(await parseStlBytes(Buffer.from(text)));

describe('ASCII STL', () => {
  it.each([
    ['the usual layout', SOLID],
    ['a byte order mark', `\uFEFF${SOLID}`],
    ['uppercase keywords', SOLID.toUpperCase()],
    ['CRLF line endings', SOLID.replaceAll('\n', '\r\n')],
    ['CR line endings', SOLID.replaceAll('\n', '\r')],
    ['tabs and blank lines', `\n ${SOLID.replaceAll(' ', '\t ').replaceAll('\n', '\n\n')}`],
    ['no final line ending', SOLID.trimEnd()],
    ['an end-of-file character and zero padding', `${SOLID}\x1A\0\0\0`],
    ['no name', SOLID.replaceAll(' scan', '')],
    ['a non-ASCII name', SOLID.replaceAll('scan', 'mandíbula 下顎')],
    ['a name padded with zeros', SOLID.replace('scan', 'scan'.padEnd(90, '\0'))],
    ['keywords in its name', SOLID.replaceAll('scan', 'facet normal vertex 1 2 3 endsolid')],
    ['a space after "end"', SOLID.replaceAll('end', 'end ')],
    ['undefined normals', SOLID.replace('0 0 1', 'NaN -nan(ind) 1.#QNAN')],
    ['exponents', SOLID.replace('125', '1.25E+002').replace('0.5', '5e-1')],
    ['optional signs and digits', SOLID.replace('10', '+10.').replace('0.5', '.5')],
    ['decimal commas', SOLID.replaceAll('.', ',')],
    ['an empty second solid', `${SOLID}solid\nendsolid`],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseText(text)).toEqual(CORNERS);
  });

  it('reads every solid of concatenated files', async () => {
    expect(await parseText(`\uFEFF${SOLID}\uFEFF${SOLID}`)).toEqual([...CORNERS, ...CORNERS]);
  });

  it('reads a file wherever a chunk ends in it', async () => {
    for (let splitOffset = 0; splitOffset <= SOLID.length; splitOffset++) {
      const text = SOLID.padEnd(ASCII_CHUNK_BYTES - splitOffset) + SOLID;
      expect(await parseText(text)).toEqual([...CORNERS, ...CORNERS]);
    }
  });

  it('reads chunks that are full of the shortest facets', async () => {
    const facet = `facetnormal 0 0 0 outerloop ${'vertex 1 2 3 '.repeat(3)}endloop endfacet\n`;
    expect(await parseText(`solid\n${facet.repeat(4000)}endsolid`)).toHaveLength(4000 * 9);
  });

  it('gives each number the float32 value that Number gives it', () => {
    const numberText = fc
      .tuple(fc.double({ min: -999, max: 999, noNaN: true }), fc.nat(17), fc.boolean())
      .map(([value, digitCount, isFixed]) =>
        isFixed ? value.toFixed(digitCount) : value.toExponential(digitCount),
      );
    return fc.assert(
      fc.asyncProperty(numberText, async (text) => {
        const [coordinate] = await parseText(SOLID.replace('-1.5', text));
        expect(coordinate).toBe(Math.fround(Number(text)));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['no facets', 'model_empty', 'solid scan\nendsolid scan'],
    ['no endsolid', 'model_truncated', `solid scan\n${FACET}`],
    ['an end inside a number', 'model_truncated', SOLID.slice(0, SOLID.indexOf('125') + 2)],
    ['a partial second solid', 'model_truncated', SOLID + SOLID.slice(0, 40)],
    ['two vertices in a facet', 'model_malformed', SOLID.replace('vertex 0 125 2.25', '')],
    [
      'four vertices in a facet',
      'model_malformed',
      SOLID.replace('endloop', 'vertex 1 1 1\nendloop'),
    ],
    ['two coordinates in a vertex', 'model_malformed', SOLID.replace('10 0.5', '10')],
    [
      'prose that begins with "solid"',
      'model_malformed',
      'Solid food\nis allowed after two hours.\n',
    ],
  ])('rejects a file with %s as %s', async (_, code, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ code });
  });

  it.each(['nan', 'inf', '1e999', '1,234.5', '1e', '-', '.', '12mm'])(
    'rejects the coordinate "%s"',
    async (text) => {
      await expect(parseText(SOLID.replace('125', text))).rejects.toMatchObject({
        code: 'model_invalid_coordinate',
      });
    },
  );
});
