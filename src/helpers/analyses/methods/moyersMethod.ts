import {
  createToothField,
  type SpaceField,
  toFieldLengths,
  toToothWidths,
} from '@/domain/analysis/analysisField';
import {
  calculateMoyers,
  LOWER_INCISORS,
  type MoyersInputs,
  moyersInputsSchema,
  type MoyersResults,
  moyersResultsSchema,
} from '@/domain/analysis/calculateMoyers';
import { ARCHES } from '@/domain/dentition/arch';
import { getFdiNumber, getQuadrantArch, mapQuadrants, QUADRANTS } from '@/domain/dentition/tooth';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { Localizer } from '@/i18n/localizer';
import type { Tone } from '@/tokens/colors';

import { getMoyersPendingSections, getMoyersSections, getPredictionMm } from './moyersSections';
import type { ComparedResult, MethodDescription } from '../methodDescription';
import { formatQuantity, toSignedLength } from '../quantity';
import type { Verdict } from '../resultSection';

const INCISOR_FIELDS = LOWER_INCISORS.map(createToothField);

const SPACE_FIELDS = mapQuadrants<SpaceField>((quadrant) => ({
  kind: 'space',
  id: `moyersSpace.${quadrant}`,
  quadrant,
  start: { fdi: getFdiNumber(quadrant, 2), surface: 'distal' },
  end: { fdi: getFdiNumber(quadrant, 6), surface: 'mesial' },
}));

function getDiscrepancyTone(discrepancyMm: number | null): Tone {
  if (discrepancyMm === null) return 'neutral';
  return discrepancyMm >= 0 ? 'success' : 'danger';
}

/** Names the measured segment with the lowest discrepancy. */
function createHeadlineVerdict(
  { t, formatSignedMm }: Localizer,
  { discrepancy }: MoyersResults,
): Verdict | undefined {
  const lowestMm = Math.min(...QUADRANTS.map((quadrant) => discrepancy[quadrant] ?? Infinity));
  const lowestQuadrant = QUADRANTS.find((quadrant) => discrepancy[quadrant] === lowestMm);
  if (!lowestQuadrant) return undefined;
  return {
    label: `${t(`analyses:quadrant.${lowestQuadrant}`)} ${formatSignedMm(lowestMm)}`,
    tone: getDiscrepancyTone(lowestMm),
  };
}

export const moyersMethod: MethodDescription<MoyersInputs, MoyersResults> = {
  version: '1',
  fields: [...INCISOR_FIELDS, ...Object.values(SPACE_FIELDS)],
  hasProbability: true,
  inputsSchema: moyersInputsSchema,
  resultsSchema: moyersResultsSchema,
  getRequiredFields: () => INCISOR_FIELDS,
  toInputs: ({ lengthsMm, probability = DEFAULT_SETTINGS.defaultProbability }) => ({
    incisors: toToothWidths(lengthsMm, LOWER_INCISORS),
    availableSpace: mapQuadrants((quadrant) => lengthsMm[SPACE_FIELDS[quadrant].id] ?? null),
    probability,
  }),
  toValues({ incisors, availableSpace, probability }) {
    const lengthsMm = toFieldLengths(incisors);
    for (const { id, quadrant } of Object.values(SPACE_FIELDS)) {
      lengthsMm[id] = availableSpace[quadrant] ?? undefined;
    }
    return { lengthsMm, probability };
  },
  calculateResults(inputs) {
    const results = calculateMoyers(inputs);
    return results.predictedUpper === null ? null : results;
  },
  getRejectionLabel: ({ t }) => t('analyses:moyers.outOfRange'),
  getSpaceInstructions: ({ t }) => t('analyses:moyers.spaceInstructions'),
  getHeadline: (localizer, results, { probability }) => ({
    summary: localizer.t('analyses:moyers.summary', {
      upper: localizer.formatMm(results.predictedUpper),
      lower: localizer.formatMm(results.predictedLower),
      probability: localizer.formatPercent(probability, 0),
    }),
    verdict: createHeadlineVerdict(localizer, results),
  }),
  getSections: getMoyersSections,
  getPendingSections: getMoyersPendingSections,
  getQuadrantResult(localizer, results, quadrant) {
    const discrepancyMm = results && results.discrepancy[quadrant];
    const predictionMm = results && getPredictionMm(results, getQuadrantArch(quadrant));
    const width = formatQuantity(localizer, { value: predictionMm, unit: 'mm' });
    return {
      figure: toSignedLength(discrepancyMm),
      caption: localizer.t('analyses:moyers.predicted', { width }),
      tone: getDiscrepancyTone(discrepancyMm),
    };
  },
  getComparedGroups: ({ t }, results) => [
    {
      heading: t('analyses:moyers.name'),
      results: [
        { label: t('analyses:moyers.incisorSum'), value: results.incisorSum, unit: 'mm' },
        ...ARCHES.map<ComparedResult>((arch) => ({
          label: t(`analyses:moyers.prediction.${arch}`),
          value: getPredictionMm(results, arch),
          unit: 'mm',
        })),
      ],
    },
    {
      heading: t('analyses:moyers.discrepancy'),
      results: QUADRANTS.map((quadrant) => ({
        label: t(`analyses:quadrant.${quadrant}`),
        ...toSignedLength(results.discrepancy[quadrant]),
      })),
    },
  ],
};
