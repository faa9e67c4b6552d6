import { normalizeLine } from './normalizeLine';
import type { PatientFields } from './patient';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Removes case and accents, and replaces the apostrophes that phone keyboards insert. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'");
}

/** A patient matches a search when this text contains every term of getSearchTerms. */
export function getSearchableText({ name, chartNumber }: PatientFields): string {
  // The list shows the chart number after "#", so users may type it that way.
  return foldText(chartNumber === null ? name : `${name} #${chartNumber}`);
}

export function getSearchTerms(searchText: string): string[] {
  return foldText(normalizeLine(searchText)).match(/\S+/g) ?? [];
}

/** Splits `text` into the segments that do and do not match a term of `searchText`. */
export function splitByMatches(text: string, searchText: string): TextSegment[] {
  const terms = getSearchTerms(searchText);
  if (terms.length === 0) return [{ text, isMatch: false }];

  const foldedText = foldText(text);
  const segments: TextSegment[] = [];
  let foldedIndex = 0;
  let matchEndIndex = 0;
  for (const character of text) {
    for (const term of terms) {
      if (foldedText.startsWith(term, foldedIndex)) {
        matchEndIndex = Math.max(matchEndIndex, foldedIndex + term.length);
      }
    }
    const isMatch = foldedIndex < matchEndIndex;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    foldedIndex += foldText(character).length;
  }
  return segments;
}
