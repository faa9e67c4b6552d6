import {
  type AnalysisField,
  createToothField,
  type FieldLengths,
  type Landmark,
  type SpaceField,
  toFieldLengths,
  toToothWidths,
} from '@/domain/analysis/analysisField';
import {
  ARCH_LENGTH_TEETH,
  type ArchLengthInputs,
  archLengthInputsSchema,
} from '@/domain/analysis/calculateArchLength';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import {
  ARCH_QUADRANTS,
  getFdiNumber,
  getQuadrantArch,
  mapQuadrants,
  type Quadrant,
} from '@/domain/dentition/tooth';

import type { MethodDescription } from '../methodDescription';

type Region = Required<SpaceField>['region'];

function getSpaceFieldId(quadrant: Quadrant, region: Region): string {
  return `archSpace.${quadrant}.${region}`;
}

function createSpaceField(quadrant: Quadrant, region: Region): Required<SpaceField> {
  const molar: Landmark = { fdi: getFdiNumber(quadrant, 6), surface: 'mesial' };
  const canine: Landmark = { fdi: getFdiNumber(quadrant, 3), surface: 'mesial' };
  const [start, end]: Landmark[] = region === 'posterior' ? [molar, canine] : [canine, 'midline'];
  return { kind: 'space', id: getSpaceFieldId(quadrant, region), quadrant, region, start, end };
}

function createArchSpaceFields(arch: Arch): Required<SpaceField>[] {
  const [right, left] = ARCH_QUADRANTS[arch];
  return [
    createSpaceField(right, 'posterior'),
    createSpaceField(right, 'anterior'),
    createSpaceField(left, 'anterior'),
    createSpaceField(left, 'posterior'),
  ];
}

const SPACE_FIELDS = ARCHES.flatMap(createArchSpaceFields);
const FIELDS = [...ARCH_LENGTH_TEETH.map(createToothField), ...SPACE_FIELDS];

export function getArchFields(arch: Arch): AnalysisField[] {
  return FIELDS.filter(({ quadrant }) => getQuadrantArch(quadrant) === arch);
}

export function countMissingFields(lengthsMm: FieldLengths, arch: Arch): number {
  return getArchFields(arch).filter(({ id }) => lengthsMm[id] === undefined).length;
}

export const ARCH_LENGTH_INPUT = {
  fields: FIELDS,
  inputsSchema: archLengthInputsSchema,
  // One complete arch is enough, so the arch that is closer to completion is the required one.
  getRequiredFields(lengthsMm) {
    const isLowerCloser =
      countMissingFields(lengthsMm, 'lower') < countMissingFields(lengthsMm, 'upper');
    return getArchFields(isLowerCloser ? 'lower' : 'upper');
  },
  toInputs: ({ lengthsMm }) => ({
    widths: toToothWidths(lengthsMm, ARCH_LENGTH_TEETH),
    availableSpace: mapQuadrants((quadrant) => ({
      anterior: lengthsMm[getSpaceFieldId(quadrant, 'anterior')] ?? null,
      posterior: lengthsMm[getSpaceFieldId(quadrant, 'posterior')] ?? null,
    })),
  }),
  toValues({ widths, availableSpace }) {
    const lengthsMm = toFieldLengths(widths);
    for (const { id, quadrant, region } of SPACE_FIELDS) {
      lengthsMm[id] = availableSpace[quadrant]?.[region] ?? undefined;
    }
    return { lengthsMm };
  },
} satisfies Partial<MethodDescription<ArchLengthInputs>>;
