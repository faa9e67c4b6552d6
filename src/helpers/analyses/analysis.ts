import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { scanSourcesSchema, selectUsedSources } from '@/domain/analysis/scanSource';
import type { Localizer } from '@/i18n/localizer';

import { type AnalysisType, getMethod, isAnalysisType } from './analysisMethods';
import type { AnalysisValues, MethodDescription } from './methodDescription';
import type { ResultSection } from './resultSection';
import { getScanSourceSections } from '../toothMeasurement/getScanSourceSections';

/** A stored analysis whose inputs and results are valid for its method. */
export interface Analysis extends AnalysisRecord {
  type: AnalysisType;
  inputs: object;
  results: object;
  method: MethodDescription;
  values: AnalysisValues;
}

type Calculation = Pick<AnalysisRecord, 'type' | 'methodVersion' | 'inputs' | 'results'>;

export function calculateAnalysis(type: AnalysisType, values: AnalysisValues): Calculation {
  const method = getMethod(type);
  const inputs = method.inputsSchema.parse(method.toInputs(values));
  const results = method.resultsSchema.parse(method.calculateResults(inputs));
  const scanSources = selectUsedSources(
    values.scanSources ?? [],
    method.toValues(inputs).lengthsMm,
  );
  const storedInputs = scanSources.length > 0 ? { ...inputs, scanSources } : inputs;
  return { type, methodVersion: method.version, inputs: storedInputs, results };
}

/** Keeps the stored results. Returns null for an unknown type or invalid stored JSON. */
export function readAnalysis(record: AnalysisRecord): Analysis | null {
  const { type } = record;
  if (!isAnalysisType(type)) return null;
  const method = getMethod(type);
  const inputs = method.inputsSchema.safeParse(record.inputs).data;
  const results = method.resultsSchema.safeParse(record.results).data;
  if (!inputs || !results) return null;
  const values = { ...method.toValues(inputs), ...scanSourcesSchema.safeParse(record.inputs).data };
  return { ...record, type, inputs, results, method, values };
}

/** Returns the readable analyses of `type`, in the order of `records`. */
export function readAnalysesOfType(records: AnalysisRecord[], type: AnalysisType): Analysis[] {
  return records
    .filter((record) => record.type === type)
    .flatMap((record) => readAnalysis(record) ?? []);
}

interface ResultCardContent {
  mainSections: ResultSection[];
  detailSections: ResultSection[];
  footnote: string;
}

/** The time of an edit distinguishes a corrected report from the one that it replaces. */
function formatFootnote(
  { t, formatDate, formatTime }: Localizer,
  { methodVersion, createdAt, updatedAt }: Analysis,
): string {
  const sentences = [
    t('analyses:result.version', { version: methodVersion }),
    updatedAt > createdAt &&
      t('analyses:result.edited', { date: formatDate(updatedAt), time: formatTime(updatedAt) }),
    t('common:disclaimer.notice'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns the wording that the result card and the PDF share. */
export function getResultCardContent(localizer: Localizer, analysis: Analysis): ResultCardContent {
  const { method, results, inputs, values } = analysis;
  const sections = [
    ...method.getSections(localizer, results, inputs),
    ...getScanSourceSections(localizer, method.fields, values),
  ];
  return {
    mainSections: sections.filter((section) => !section.isDetail),
    detailSections: sections.filter((section) => section.isDetail),
    footnote: formatFootnote(localizer, analysis),
  };
}
