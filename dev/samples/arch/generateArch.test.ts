import { ARCHES } from '@/domain/dentition/arch';
import { addVectors, getDistance, scaleVector } from '@/domain/math/vector3';
import { intersectMesh } from '@/domain/mesh/intersectMesh';
import { buildMeshFromStl } from '@/services/models/modelFiles';

import { encodeArchStl } from './encodeArchStl';
import { generateArch } from './generateArch';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';

/** Turns superior (+z) to -y, and keeps the patient's left at +x. */
const POSE = { rotationAxis: [1, 0, 0], rotationRadians: Math.PI / 2, translationMm: [5, -7, 9] };
const TAP_OFFSETS_MM = [
  [0, 0, 0],
  [0.15, 0, 0],
  [-0.15, 0, 0],
  [0, 0, 0.15],
  [0, 0, -0.15],
];

describe.each(ARCHES)('generateArch for the %s arch', (arch) => {
  const occlusalSign = arch === 'upper' ? 1 : -1;
  let teeth;
  let mesh;

  beforeAll(async () => {
    const generatedArch = generateArch({ arch, resolutionMm: 0.4, pose: POSE });
    const fileStore = new FakeFileStore();
    fileStore.files.set('arch.stl', encodeArchStl(generatedArch));
    teeth = generatedArch.teeth;
    mesh = await buildMeshFromStl(fileStore, 'arch.stl', async () => {});
  });

  const getContacts = () => teeth.flatMap((tooth) => [tooth.mesialContact, tooth.distalContact]);

  function getMissDistanceMm(target, viewDirection) {
    const origin = addVectors(target, scaleVector(viewDirection, 50));
    return getDistance(intersectMesh(mesh, origin, scaleVector(viewDirection, -1)).point, target);
  }

  it('separates the contact points of each tooth by its widthMm', () => {
    for (const { mesialContact, distalContact, widthMm } of teeth) {
      expect(getDistance(mesialContact, distalContact)).toBeCloseTo(widthMm, 4);
    }
  });

  it('has a level surface around each contact point in the occlusal view', () => {
    const distancesMm = getContacts().flatMap((contact) =>
      TAP_OFFSETS_MM.map((offset) =>
        getMissDistanceMm(addVectors(contact, offset), [0, occlusalSign, 0]),
      ),
    );

    expect(Math.max(...distancesMm)).toBeLessThan(0.1);
  });

  it('keeps each contact point visible when the view is tilted by 10 degrees', () => {
    const viewDirection = [0.123, 0.985 * occlusalSign, 0.123];
    const distancesMm = getContacts().map((contact) => getMissDistanceMm(contact, viewDirection));

    expect(Math.max(...distancesMm)).toBeLessThan(0.1);
  });

  it('puts quadrants 2 and 3 on the left of the patient', () => {
    const leftTeeth = teeth.filter(({ distalContact }) => distalContact[0] > POSE.translationMm[0]);
    const quadrants = new Set(leftTeeth.map(({ fdi }) => Math.floor(fdi / 10)));

    expect(quadrants).toEqual(new Set([arch === 'upper' ? 2 : 3]));
  });
});
