import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLiveSections } from '@/hooks/analyses/useLiveSections';

import { QuantityText } from '../results/QuantityText';

const MAX_FIGURE_COUNT = 2;

/** Repeats the main results while their cards are scrolled out of view. Screen readers skip it. */
export function LiveFigures(): ReactNode {
  const sections = useLiveSections()
    .flatMap(({ title, figure }) => (figure ? { title, figure } : []))
    .slice(0, MAX_FIGURE_COUNT);
  return (
    <View aria-hidden className="flex-row gap-2 bg-primarySoft px-2 py-1">
      {sections.map(({ title, figure }) => (
        <View key={title} className="shrink grow flex-row items-center justify-center gap-1.5">
          <AppText variant="micro" color="textMuted" className="shrink">
            {title}
          </AppText>
          <QuantityText quantity={figure} size="inline" />
        </View>
      ))}
    </View>
  );
}
