import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/ThemeScope';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ResultTable, ResultTableRow } from '@/helpers/analyses/resultSection';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';
import { TONE_COLORS } from '@/tokens/colors';

import { FlagDot } from './FlagDot';

const MAX_NAMED_CELLS_PER_LINE = 3;

function ValueCells({ values }: { values: string[] }): ReactNode {
  return values.map((value, index) => (
    <AppText key={index} isNumeric variant="caption" weight="medium" className="flex-1 text-right">
      {value}
    </AppText>
  ));
}

function NamedValueCells({ names, values }: { names: string[]; values: string[] }): ReactNode {
  const cellClassName =
    values.length > MAX_NAMED_CELLS_PER_LINE
      ? 'w-2/5 grow flex-row items-center justify-between gap-1'
      : 'flex-1';
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {values.map((value, index) => (
        <View key={index} className={cellClassName}>
          <AppText variant="micro" color="textMuted" className="shrink">
            {names[index]}
          </AppText>
          <AppText isNumeric variant="caption" weight="medium">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Where enlarged text leaves no room for the columns, each row names its values below its label. */
export function ResultTableView({
  columns: [heading, ...valueNames],
  labelColumnWeight,
  rows,
  flagTone = 'warning',
}: ResultTable): ReactNode {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { isWide, isTextEnlarged } = useWindowLayout();
  const isStacked = isTextEnlarged && !isWide;
  const labelStyle = { flex: labelColumnWeight };

  function renderRow({ cells: [label, ...values], isFlagged }: ResultTableRow): ReactNode {
    // Screen readers on iOS and Android do not announce column headers, so each row names them.
    const namedValues = values.map((value, index) => `${valueNames[index]} ${value}`);
    return (
      <View
        key={label}
        accessible
        role="listitem"
        aria-label={joinDetails([label, ...namedValues, isFlagged && t('analyses:chart.flagged')])}
        className={clsx('rounded-md px-2 py-1.5', !isStacked && 'flex-row items-center')}
        style={{
          backgroundColor: colors[isFlagged ? TONE_COLORS[flagTone].background : 'background'],
        }}
      >
        <View className="flex-row items-center gap-1.5" style={!isStacked && labelStyle}>
          <AppText variant="caption" weight={isStacked ? 'semibold' : 'medium'} className="shrink">
            {label}
          </AppText>
          {isFlagged && <FlagDot tone={flagTone} />}
        </View>
        {isStacked ? (
          <NamedValueCells names={valueNames} values={values} />
        ) : (
          <ValueCells values={values} />
        )}
      </View>
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-end px-2">
        <AppText variant="micro" weight="semibold" style={labelStyle}>
          {heading}
        </AppText>
        {!isStacked &&
          valueNames.map((name) => (
            <View key={name} aria-hidden className="flex-1">
              <AppText
                variant="micro"
                color="textMuted"
                className={clsx('text-right', isWide ? 'pl-2' : 'tracking-[-0.3px]')}
              >
                {name}
              </AppText>
            </View>
          ))}
      </View>
      <View role="list" className="gap-0.5">
        {rows.map(renderRow)}
      </View>
    </View>
  );
}
