import type { z } from 'zod';

import type { AnalysisField, FieldLengths } from '@/domain/analysis/analysisField';
import type { MoyersProbability } from '@/domain/analysis/moyersTable';
import type { ScanSource } from '@/domain/analysis/scanSource';
import type { Quadrant } from '@/domain/dentition/tooth';
import type { Localizer } from '@/i18n/localizer';
import type { Tone } from '@/tokens/colors';

import type { Quantity } from './quantity';
import type { ResultSection, Verdict } from './resultSection';

/** What the user enters, in one shape for all methods. */
export interface AnalysisValues {
  lengthsMm: FieldLengths;
  probability?: MoyersProbability;
  scanSources?: ScanSource[];
}

export interface Headline {
  summary: string;
  verdict?: Verdict;
}

/** A result that is drawn beside a quadrant's spaces. */
export interface QuadrantResult {
  figure: Quantity;
  caption: string;
  tone: Tone;
}

export interface ComparedResult extends Quantity {
  label: string;
}

/** One table of the comparison. */
export interface ComparedGroup {
  heading: string;
  results: ComparedResult[];
}

/** Everything that the form, the result card, the PDF and the comparison know about a method. */
export interface MethodDescription<Inputs = object, Results = object> {
  /** Increment it when the same inputs give different results. */
  version: string;
  /** In entry order. */
  fields: AnalysisField[];
  hasProbability?: boolean;
  canCopyBoltonWidths?: boolean;
  /** Both schemas must accept what every earlier `version` stored. */
  inputsSchema: z.ZodType<Inputs>;
  resultsSchema: z.ZodType<Results>;

  /** Without it, all fields are required. */
  getRequiredFields?(lengthsMm: FieldLengths): AnalysisField[];
  toInputs(values: AnalysisValues): Inputs;
  toValues(inputs: Inputs): AnalysisValues;
  /** Takes inputs with every required field. Returns null when the method does not apply to them. */
  calculateResults(inputs: Inputs): Results | null;
  /** Says in a few words why `calculateResults` returned null. */
  getRejectionLabel?(localizer: Localizer): string;
  /** Says in a few words what `results` cover, or returns undefined when they are whole. */
  getPartialResultLabel?(localizer: Localizer, results: Results): string | undefined;
  /** Says how to measure the method's spaces. */
  getSpaceInstructions?(localizer: Localizer): string;

  getHeadline(localizer: Localizer, results: Results, inputs: Inputs): Headline;
  getSections(localizer: Localizer, results: Results, inputs: Inputs): ResultSection[];
  /** What the form shows while it has no results. `inputs` may lack required fields. */
  getPendingSections(localizer: Localizer, inputs: Inputs): ResultSection[];
  getFlaggedTeeth?(results: Results): number[];
  /** Returns a placeholder while `results` is null. */
  getQuadrantResult?(
    localizer: Localizer,
    results: Results | null,
    quadrant: Quadrant,
  ): QuadrantResult;
  /** Returns the same labels in the same order for all `results`. */
  getComparedGroups(localizer: Localizer, results: Results): ComparedGroup[];
}
