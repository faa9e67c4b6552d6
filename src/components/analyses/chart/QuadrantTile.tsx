import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/ThemeScope';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { SpaceField } from '@/domain/analysis/analysisField';
import type { Quadrant } from '@/domain/dentition/tooth';
import type { QuadrantResult } from '@/helpers/analyses/methodDescription';
import { useLocalizer } from '@/i18n/useLocalizer';
import { TONE_COLORS } from '@/tokens/colors';

import { QuantityText } from '../results/QuantityText';

interface QuadrantTileProps {
  quadrant: Quadrant;
  fields: SpaceField[];
  result?: QuadrantResult;
  renderSpace: (field: SpaceField) => ReactNode;
}

/** One quadrant's spaces, and the result that they give. */
export function QuadrantTile({
  quadrant,
  fields,
  result,
  renderSpace,
}: QuadrantTileProps): ReactNode {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { isWide, isTablet, isTextEnlarged } = useWindowLayout();
  const isStacked = isTextEnlarged && !isWide;
  const { foreground, background } = TONE_COLORS[result?.tone ?? 'neutral'];

  return (
    <View
      className={clsx('flex-1 gap-1 rounded-control', isTablet ? 'p-3' : 'p-2')}
      style={{ backgroundColor: colors[background] }}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        className={clsx(isStacked && 'grow')}
      >
        {t(`analyses:quadrant.${quadrant}`)}
      </AppText>
      <View className={isStacked ? 'gap-1' : 'flex-row flex-wrap items-center gap-x-1.5'}>
        {fields.map((field) => (
          <View key={field.id} className={clsx('gap-0.5', !isStacked && 'min-w-touch flex-1')}>
            {field.region && (
              <AppText variant="micro" color="textMuted">
                {t(`analyses:space.${field.region}`)}
              </AppText>
            )}
            {renderSpace(field)}
          </View>
        ))}
        {result && (
          <View className={clsx(!isStacked && 'min-w-[56%] items-end')}>
            <QuantityText
              quantity={result.figure}
              size={isTablet && !isTextEnlarged ? 'large' : 'small'}
              color={foreground}
            />
          </View>
        )}
      </View>
      {result && (
        <AppText variant="micro" color={foreground}>
          {result.caption}
        </AppText>
      )}
    </View>
  );
}
