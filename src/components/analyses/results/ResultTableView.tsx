import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/ThemeScope';
import type { ResultTable } from '@/helpers/analyses/resultSection';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';
import { TONE_COLORS } from '@/tokens/colors';
import { MAX_DENSE_FONT_SCALE } from '@/tokens/typography';

import { FlagDot } from './FlagDot';

export function ResultTableView({
  columns,
  labelColumnWeight,
  rows,
  flagTone = 'warning',
}: ResultTable): ReactNode {
  const { t } = useLocalizer();
  const { colors } = useTheme();

  function renderRow({
    cells: [label, ...values],
    isFlagged,
  }: ResultTable['rows'][number]): ReactNode {
    // Screen readers on iOS and Android do not announce column headers, so each row names them.
    const namedValues = values.map((value, index) => `${columns[index + 1]} ${value}`);
    return (
      <View
        key={label}
        accessible
        role="listitem"
        aria-label={joinDetails([label, ...namedValues, isFlagged && t('analyses:chart.flagged')])}
        className="flex-row items-center rounded-md px-1.5 py-1.5"
        style={{
          backgroundColor: colors[isFlagged ? TONE_COLORS[flagTone].background : 'background'],
        }}
      >
        <View className="flex-row items-center gap-1.5" style={{ flex: labelColumnWeight }}>
          <AppText variant="caption" weight="medium" className="shrink">
            {label}
          </AppText>
          {isFlagged && <FlagDot tone={flagTone} />}
        </View>
        {values.map((value, index) => (
          <AppText
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            key={index}
            isNumeric
            variant="caption"
            weight="medium"
            className="flex-1 text-right"
          >
            {value}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-end px-1.5">
        {columns.map((column, index) => (
          <AppText
            key={index}
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={1}
            className={clsx('tracking-[-0.3px]', index > 0 && 'text-right')}
            style={{ flex: index === 0 ? labelColumnWeight : 1 }}
          >
            {column}
          </AppText>
        ))}
      </View>
      <View role="list" className="gap-0.5">
        {rows.map(renderRow)}
      </View>
    </View>
  );
}
