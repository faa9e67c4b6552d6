import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/components/ui/ThemeScope';
import type { SpaceField } from '@/domain/analysis/analysisField';
import { ARCHES } from '@/domain/dentition/arch';
import { getQuadrantArch, type Quadrant, QUADRANTS } from '@/domain/dentition/tooth';
import { getSpaceFields } from '@/helpers/analyses/chartLayout';
import type { MethodDescription } from '@/helpers/analyses/methodDescription';
import { useLocalizer } from '@/i18n/useLocalizer';
import { TONE_COLORS } from '@/tokens/colors';

import { QuantityText } from '../results/QuantityText';

interface SpaceGridProps {
  method: MethodDescription;
  results: object | null;
  renderSpace: (field: SpaceField) => ReactNode;
  /** Shown below the grid. */
  children?: ReactNode;
}

/** The method's spaces by quadrant, arranged as the tooth chart is. */
export function SpaceGrid({ method, results, renderSpace, children }: SpaceGridProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const fields = getSpaceFields(method.fields);

  function renderField(field: SpaceField): ReactNode {
    return (
      <View key={field.id} className="min-w-12 flex-1 gap-0.5">
        {field.region && (
          <AppText variant="micro" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {t(`analyses:space.${field.region}`)}
          </AppText>
        )}
        {renderSpace(field)}
      </View>
    );
  }

  function renderQuadrant(quadrant: Quadrant): ReactNode {
    const result = results && method.getQuadrantResult?.(localizer, results, quadrant);
    const { foreground, background } = TONE_COLORS[result?.tone ?? 'neutral'];
    return (
      <View
        key={quadrant}
        className="flex-1 gap-1 rounded-control p-2"
        style={{ backgroundColor: colors[background] }}
      >
        <AppText variant="caption" weight="semibold" color={foreground}>
          {t(`analyses:quadrant.${quadrant}`)}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {fields.filter((field) => field.quadrant === quadrant).map(renderField)}
          {result && (
            <View className="min-w-[74px] items-end">
              <QuantityText quantity={result.figure} size="small" color={foreground} />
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

  return (
    <Card className="grow gap-2 p-3">
      <AppText role="heading" weight="semibold" color="textMuted">
        {t('analyses:space.heading')}
      </AppText>
      {ARCHES.map((arch) => (
        <View key={arch} className="flex-row gap-2">
          {QUADRANTS.filter((quadrant) => getQuadrantArch(quadrant) === arch).map(renderQuadrant)}
        </View>
      ))}
      {children}
    </Card>
  );
}
