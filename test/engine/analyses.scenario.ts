import type { FieldLengths } from '@/domain/analysis/analysisField';
import { parseLength } from '@/domain/analysis/lengthEntry';
import { calculateAnalysis } from '@/helpers/analyses/analysis';
import { ANALYSIS_TYPES } from '@/helpers/analyses/analysisMethods';
import { createFileName } from '@/helpers/createFileName';

export function calculateAllMethods(lengthsMm: FieldLengths) {
  return ANALYSIS_TYPES.map((type) => calculateAnalysis(type, { lengthsMm, probability: 75 }));
}

export function processUserText() {
  return [parseLength('8,45 mm'), createFileName(['João', '李/明'], 'pdf')];
}
