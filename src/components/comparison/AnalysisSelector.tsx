import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VerdictBadge } from '@/components/analyses/results/VerdictBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { Sheet } from '@/components/ui/Sheet';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Analysis } from '@/helpers/analyses/analysis';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';

interface AnalysisSelectorProps {
  label: string;
  value: Analysis;
  /** Includes `value`. */
  options: Analysis[];
  onChange: (analysis: Analysis) => void;
}

export function AnalysisSelector({
  label,
  value,
  options,
  onChange,
}: AnalysisSelectorProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDate, formatTime } = localizer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isWide } = useWindowLayout();
  const { verdict } = value.method.getHeadline(localizer, value.results, value.inputs);
  const hasAlternatives = options.length > 1;

  function renderOption(option: Analysis): ReactNode {
    function handlePress(): void {
      setIsSheetOpen(false);
      onChange(option);
    }
    const isSelected = option.id === value.id;
    return (
      <PressableCard
        key={option.id}
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={handlePress}
        className="flex-col items-start gap-0"
      >
        <AppText weight="semibold">
          {joinDetails([formatDate(option.createdAt), formatTime(option.createdAt)])}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {option.method.getHeadline(localizer, option.results, option.inputs).summary}
        </AppText>
      </PressableCard>
    );
  }

  return (
    <>
      <PressableCard
        disabled={!hasAlternatives}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 gap-1 px-4"
      >
        <View className="flex-1 items-start self-start">
          <AppText variant="caption" weight="semibold" color="primary">
            {label}
          </AppText>
          <View className={clsx(isWide && 'mb-1 flex-row items-baseline gap-2')}>
            <AppText weight="semibold">{formatDate(value.createdAt)}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatTime(value.createdAt)}
            </AppText>
          </View>
          {isWide && verdict && <VerdictBadge {...verdict} />}
        </View>
        {hasAlternatives && <Icon icon={ChevronDown} color="textMuted" size={18} />}
      </PressableCard>
      {isSheetOpen && (
        <Sheet title={t('comparison:choose')} onRequestClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={label} className="gap-2">
            {options.map(renderOption)}
          </View>
        </Sheet>
      )}
    </>
  );
}
