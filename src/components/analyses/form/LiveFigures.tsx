import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLiveSections } from '@/hooks/analyses/useLiveSections';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { QuantityText } from '../results/QuantityText';

function MainFigures(): ReactNode {
  const { isWide } = useWindowLayout();
  return useLiveSections().map(
    ({ title, figure }) =>
      figure && (
        <View key={title} className={clsx('shrink items-center', isWide && 'flex-row gap-1.5')}>
          <AppText variant="micro" color="textMuted" className="shrink">
            {title}
          </AppText>
          <QuantityText quantity={figure} size="inline" />
        </View>
      ),
  );
}

/**
 * Repeats the main results during entry, when their cards are out of view. An empty form on a phone shows
 * the keypad's shortcut here instead. Screen readers skip it.
 */
export function LiveFigures({ isBesideKeypad }: { isBesideKeypad: boolean }): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isTablet } = useWindowLayout();
  const isEmpty = useAnalysisForm(({ values }) => Object.keys(values.lengthsMm).length === 0);
  const hasActiveField = useAnalysisForm(({ activeField }) => activeField !== null);
  if (!hasActiveField) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'flex-row items-center justify-around gap-2 bg-primarySoft px-2 py-0.5',
        isWide ? 'min-h-8' : 'min-h-touch',
        isBesideKeypad && ['mx-4 mt-1 rounded-control', isTablet ? 'mb-4' : 'mb-1'],
      )}
    >
      {isEmpty && !isTablet ? (
        <AppText variant="caption" weight="medium" color="primary" className="shrink text-center">
          {t('analyses:form.shortcut')}
        </AppText>
      ) : (
        <MainFigures />
      )}
    </View>
  );
}
