import { type Arch, ARCHES } from '../dentition/arch';

/**
 * Patterns for a normalized file name, the most specific first. Abbreviations count only when the
 * name has no full term, because they also occur in patients' names and initials.
 */
const ARCH_PATTERNS: readonly Record<Arch, RegExp>[] = [
  {
    upper: /\b(upper(jaw|arch|scan|model)*|superior(es)?)\b/,
    lower: /\b(lower(jaw|arch|scan|model)*|inferior(es)?)\b/,
  },
  { upper: /\bsup\b/, lower: /\binf\b/ },
  // "Maxilar inferior" is the mandible, so the bones rank below the adjectives.
  { upper: /\bmaxill?a(r|ry)?\b/, lower: /\b(mandible|mandibular?|mand)\b/ },
  // A suffix as in "case_u" or "0042L". After a space, a letter is more likely an initial.
  { upper: /(^|[-_\d] )(u|mx)[-_\d ]*$/, lower: /(^|[-_\d] )(l|md)[-_\d ]*$/ },
];

/** Returns the arch that `fileName` names, or null when it names neither or both. */
export function suggestArch(fileName: string): Arch | null {
  const normalizedName = splitIntoTokens(fileName).join(' ');
  for (const patterns of ARCH_PATTERNS) {
    const arches = ARCHES.filter((arch) => patterns[arch].test(normalizedName));
    if (arches.length > 0) return arches.length === 1 ? arches[0] : null;
  }
  return null;
}

function splitIntoTokens(fileName: string): string[] {
  const baseName = fileName
    .replace(/\.stl$/i, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  const tokens = baseName.match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+|[-_]/g) ?? [];
  return tokens.map((token) => token.toLowerCase());
}
