import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DashedRule } from '@/components/ui/DashedRule';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { MOYERS_PROBABILITIES } from '@/domain/analysis/moyersTable';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';

/** Renders nothing in a form that has no probability. */
export function ProbabilityStepper(): ReactNode {
  const { t, formatPercent } = useLocalizer();
  const { isTablet } = useWindowLayout();
  const { setProbability } = useAnalysisFormActions();
  const probability = useAnalysisForm(({ values }) => values.probability);
  if (probability === undefined) return null;
  const levelIndex = MOYERS_PROBABILITIES.indexOf(probability);

  return (
    <View className="gap-2 px-1">
      <DashedRule />
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <AppText weight="semibold" color="textMuted">
          {t('analyses:probability.label')}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <Button
            isIconOnly
            variant="soft"
            icon={Minus}
            label={t('analyses:probability.decrease')}
            isDisabled={levelIndex === 0}
            onPress={() => setProbability(MOYERS_PROBABILITIES[levelIndex - 1])}
          />
          <AppText isNumeric aria-live="polite" variant="heading" className="px-0.5">
            {formatPercent(probability, 0)}
          </AppText>
          <Button
            isIconOnly
            variant="soft"
            icon={Plus}
            label={t('analyses:probability.increase')}
            isDisabled={levelIndex === MOYERS_PROBABILITIES.length - 1}
            onPress={() => setProbability(MOYERS_PROBABILITIES[levelIndex + 1])}
          />
        </View>
      </View>
      {isTablet && (
        <AppText variant="caption" color="textMuted">
          {t('analyses:probability.explanation')}
        </AppText>
      )}
    </View>
  );
}
