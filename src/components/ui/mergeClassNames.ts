import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from '@/tokens/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/tokens/typography';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII), spacing: ['touch'] },
    classGroups: {
      'font-size': [{ text: Object.keys(TYPE_SCALE) }],
      'font-weight': [{ font: Object.keys(FONT_FAMILIES) }],
    },
  },
});

/** Joins conditional class names. Of two conflicting classes, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
