import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type ScrollReveal, useScrollReveal } from '@/components/ui/useScrollReveal';
import { createRequiredContext } from '@/providers/createRequiredContext';

/** Leaves room for the tooth above an input, and for a message below it. */
const REVEAL_MARGINS = { top: 110, bottom: 68 };

const [RevealContext, useRevealView] = createRequiredContext<ScrollReveal['revealView']>('Reveal');

export { useRevealView };

/** Keeps the view last passed to `useRevealView()` visible, also when the keypad resizes the form. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const { scrollProps, contentProps, revealView } = useScrollReveal(REVEAL_MARGINS);
  return (
    <ScrollView
      {...scrollProps}
      // Any other value blurs the input on a tap, and the next caliper reading would be lost.
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={32}
      className="flex-1"
    >
      <View {...contentProps} className="gap-3 px-4 pb-4">
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
