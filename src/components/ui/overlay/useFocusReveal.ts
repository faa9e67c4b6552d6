import type { ViewProps } from 'react-native';

import { type ScrollReveal, useScrollReveal } from '../useScrollReveal';

/** Leaves room for an input's label above it, and for its error or a button below it. */
const REVEAL_MARGINS = { top: 32, bottom: 76 };

interface FocusReveal extends Pick<ScrollReveal, 'scrollProps'> {
  contentProps: ScrollReveal['contentProps'] & Pick<ViewProps, 'onFocus' | 'onBlur'>;
}

/** Keeps the focused input visible. iOS does not scroll to it when the keyboard shrinks a panel. */
export function useFocusReveal(): FocusReveal {
  const { scrollProps, contentProps, revealView } = useScrollReveal(REVEAL_MARGINS);
  return {
    scrollProps,
    contentProps: {
      ...contentProps,
      // Buttons also emit focus events; only a TextInput has isFocused.
      onFocus: ({ target }) => revealView('isFocused' in target ? target : null),
      onBlur: () => revealView(null),
    },
  };
}
