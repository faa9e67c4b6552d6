import { ARCHES } from '@/domain/dentition/arch';

import { applyTissue, getWhiteNoise } from './shading';
import { type ArchSection, getArchSection, projectOntoCatenary } from '../anatomy/archForm';
import { findTooth, type Tooth } from '../anatomy/dentition';
import { getNoise } from '../anatomy/fieldMath';
import {
  getMandibleDistance,
  getMandibleLateral,
  getMandibularCanalDistance,
} from '../anatomy/mandibleField';
import {
  getAirwayDistance,
  getMaxillaDistance,
  getSinusDistance,
  getSkinDistance,
  type HeadColumn,
} from '../anatomy/midfaceField';
import { getToothDistances } from '../anatomy/toothField';

export const PHANTOM_GRID = {
  columnCount: 248,
  rowCount: 240,
  sliceCount: 120,
  spacingMm: [0.5, 0.5, 0.7],
} as const;

const ORIGIN_MM = [-61.75, -26, -42];

const HOUNSFIELD = {
  air: -1000,
  fat: -70,
  softTissue: 50,
  trabecularBone: 480,
  corticalBone: 1250,
  dentin: 1650,
  enamel: 2700,
};

interface PhantomColumn extends HeadColumn {
  upperSection: ArchSection;
  /** The teeth that the column may pass through. */
  teeth: { tooth: Tooth; section: ArchSection }[];
}

function createColumn(pixelIndex: number): PhantomColumn {
  const { columnCount, spacingMm } = PHANTOM_GRID;
  const x = ORIGIN_MM[0] + (pixelIndex % columnCount) * spacingMm[0];
  const y = ORIGIN_MM[1] + Math.floor(pixelIndex / columnCount) * spacingMm[1];
  const { arc, offset } = projectOntoCatenary(x, y);
  const nearbyArches = Math.abs(offset) < 9 && Math.abs(arc) < 57 ? ARCHES : [];
  return {
    side: Math.abs(x),
    y,
    arc,
    offset,
    upperSection: getArchSection('upper', arc),
    teeth: nearbyArches.map((arch) => ({
      tooth: findTooth(arch, arc),
      section: getArchSection(arch, arc),
    })),
  };
}

function applyBones(value: number, column: PhantomColumn, z: number): number {
  const { arc, offset, upperSection } = column;
  const lateral = offset > -11 && offset < 23 ? getMandibleLateral(arc, offset, z) : Infinity;
  const mandible = Math.abs(lateral) < 8 ? getMandibleDistance(arc, lateral, z) : Infinity;
  const maxilla =
    z > 5 && (z > 24 || offset < 14) ? getMaxillaDistance(column, upperSection, z) : Infinity;
  const distance = Math.min(mandible, maxilla);
  if (distance > 1) return value;

  const trabeculae = 130 * getNoise(2.6 * arc, 2.6 * offset, 2.2 * z);
  const marrowDistance = Math.min(mandible + 1.8, maxilla + 1.1);
  const cortex = applyTissue(value, HOUNSFIELD.corticalBone, distance, 0.9);
  const bone = applyTissue(cortex, HOUNSFIELD.trabecularBone + trabeculae, marrowDistance);
  return applyTissue(bone, HOUNSFIELD.softTissue, getMandibularCanalDistance(arc, lateral, z));
}

function applyTeeth(value: number, { arc, offset, teeth }: PhantomColumn, z: number): number {
  let result = value;
  for (const { tooth, section } of teeth) {
    const height = (z - section.contactZ) * section.occlusalSign;
    const buccal = offset - section.contactOffset - height * section.inclination;
    if (height > 3.5 || height < -26 || Math.abs(buccal) > tooth.shape.halfDepth + 1) continue;
    const { surface, dentin, pulp } = getToothDistances(tooth, arc, buccal, height);
    const hardTissue =
      dentin > surface
        ? applyTissue(HOUNSFIELD.enamel, HOUNSFIELD.dentin, dentin)
        : HOUNSFIELD.dentin;
    result = applyTissue(
      result,
      applyTissue(hardTissue, HOUNSFIELD.softTissue, pulp),
      surface + 0.25,
      0.7,
    );
  }
  return result;
}

/** Everything but the teeth. It is symmetric about the midsagittal plane. */
function getHeadValue(column: PhantomColumn, z: number): number {
  const skin = getSkinDistance(column, z);
  if (skin > 1) return HOUNSFIELD.air;
  const softTissue = applyTissue(
    HOUNSFIELD.softTissue,
    HOUNSFIELD.fat,
    Math.abs(skin + 4) - 2,
    1.2,
  );
  const tissue = applyBones(softTissue, column, z);
  const airway = column.side < 14 ? getAirwayDistance(column, z) : Infinity;
  return applyTissue(
    tissue,
    HOUNSFIELD.air,
    Math.min(-skin, airway, getSinusDistance(column, z)),
    0.7,
  );
}

/** Returns a function that generates one axial slice of a head with both jaws, in Hounsfield units. */
export function createJawPhantom(): (sliceIndex: number) => Int16Array {
  const { columnCount, rowCount, spacingMm } = PHANTOM_GRID;
  const columns = Array.from({ length: columnCount * rowCount }, (_, index) => createColumn(index));
  return (sliceIndex) => {
    const z = ORIGIN_MM[2] + sliceIndex * spacingMm[2];
    const pixels = new Int16Array(columns.length);
    for (let rowStart = 0; rowStart < pixels.length; rowStart += columnCount) {
      for (let columnIndex = 0; columnIndex < columnCount / 2; columnIndex++) {
        const value = getHeadValue(columns[rowStart + columnIndex], z);
        pixels[rowStart + columnIndex] = value;
        pixels[rowStart + columnCount - 1 - columnIndex] = value;
      }
    }
    for (let index = 0; index < pixels.length; index++) {
      const noise = 18 * getWhiteNoise(sliceIndex * pixels.length + index);
      pixels[index] = applyTeeth(pixels[index], columns[index], z) + noise;
    }
    return pixels;
  };
}
