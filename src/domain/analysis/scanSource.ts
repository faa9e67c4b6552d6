import { z } from 'zod';

import type { FieldLengths } from './analysisField';

/** A copy, not a reference, so that an analysis stays whole when its scan is deleted. */
const scanSourceSchema = z.object({
  displayName: z.string(),
  importedAt: z.iso.datetime(),
  /** The lengths that were measured on the scan, by field id. */
  lengthsMm: z.record(z.string(), z.number()),
});

/** The part of an analysis's stored inputs that is the same for every method. */
export const scanSourcesSchema = z.object({ scanSources: z.array(scanSourceSchema).optional() });

export type ScanSource = z.infer<typeof scanSourceSchema>;

export function getSourceLengths(sources: ScanSource[]): FieldLengths {
  return Object.fromEntries(sources.flatMap(({ lengthsMm }) => Object.entries(lengthsMm)));
}

/** Credits each of `currentLengthsMm` to the last source that has it, unless it was then edited. */
export function selectUsedSources(
  sources: ScanSource[],
  currentLengthsMm: FieldLengths,
): ScanSource[] {
  return sources.flatMap((source, index) => {
    const laterLengthsMm = getSourceLengths(sources.slice(index + 1));
    const entries = Object.entries(source.lengthsMm).filter(
      ([fieldId, lengthMm]) => currentLengthsMm[fieldId] === lengthMm && !laterLengthsMm[fieldId],
    );
    return entries.length > 0 ? { ...source, lengthsMm: Object.fromEntries(entries) } : [];
  });
}
