import { listSlicePlanes } from './slicePlanes';
import { encodePhantom, STACKS } from '../../../test/builders/phantoms';
import { buildMultiFrameImage, importStudy } from '../../../test/builders/studies';

async function importPlanes(files) {
  const [series] = await importStudy(files);
  return listSlicePlanes(series);
}

describe('listSlicePlanes', () => {
  it('steps through the slices of an unequally spaced series at their own positions', async () => {
    const [axial] = await importPlanes(encodePhantom(STACKS.unequallySpaced));
    expect(axial.depthsMm).toEqual(
      STACKS.unequallySpaced.centersMm.map(([, , z]) => expect.closeTo(z, 4)),
    );
  });

  it('ascends from inferior to superior when the slice normal points down', async () => {
    const [axial] = await importPlanes(encodePhantom(STACKS.reversed));
    expect([axial.depthsMm[0], axial.depthsMm.at(-1)]).toEqual([-25, 25]);
  });

  it('covers the corners of a tilted series', async () => {
    const [axial] = await importPlanes(encodePhantom(STACKS.tilted));
    // The edge of a slice is 30 * sin(15 degrees) = 7.765 mm below its center.
    expect(axial.depthsMm[0]).toBeCloseTo(-32.765);
    expect(axial.depthsMm.at(-1)).toBeGreaterThan(32.765 - 0.5);
  });

  it('gives the slices of a coronal acquisition to the coronal pane', async () => {
    const centersMm = [0, 2, 4].map((y) => [0, y, 0]);
    const planes = await importPlanes(
      encodePhantom({ ...STACKS.axial, columnDirection: [0, 0, -1], rowCount: 20, centersMm }),
    );
    const sliceCounts = Object.fromEntries(
      planes.map(({ name, depthsMm }) => [name, depthsMm.length]),
    );
    expect(sliceCounts).toEqual({ axial: 20, coronal: 3, sagittal: 61 });
  });

  it('does not reslice a series of intraoral radiographs', async () => {
    const planes = await importPlanes([buildMultiFrameImage(4, { Modality: 'IO' })]);
    expect(planes.map(({ depthsMm }) => depthsMm.length)).toEqual([4]);
  });
});
