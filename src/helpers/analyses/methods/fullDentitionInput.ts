import { z } from 'zod';

import { createToothField, toFieldLengths, toToothWidths } from '@/domain/analysis/analysisField';
import { createWidthsSchema } from '@/domain/analysis/toothWidth';
import { ALL_TEETH } from '@/domain/dentition/tooth';

import type { MethodDescription } from '../methodDescription';

const inputsSchema = z.object({ widths: createWidthsSchema(ALL_TEETH) });

export type FullDentitionInputs = z.infer<typeof inputsSchema>;

/** The input part of a method that takes all 24 widths. */
export const FULL_DENTITION_INPUT = {
  fields: ALL_TEETH.map(createToothField),
  inputsSchema,
  toInputs: ({ lengthsMm }) => ({ widths: toToothWidths(lengthsMm, ALL_TEETH) }),
  toValues: ({ widths }) => ({ lengthsMm: toFieldLengths(widths) }),
} satisfies Partial<MethodDescription<FullDentitionInputs>>;
