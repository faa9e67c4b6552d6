import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/components/ui/ThemeScope';
import type { SpaceField } from '@/domain/analysis/analysisField';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import { ARCH_QUADRANTS, mapQuadrants } from '@/domain/dentition/tooth';
import { getArchDrawing } from '@/helpers/analyses/archDrawing';
import { formatSpaceHeading, getSpaceFields } from '@/helpers/analyses/chartLayout';
import type { MethodDescription } from '@/helpers/analyses/methodDescription';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Tone } from '@/tokens/colors';

import { DrawingView } from './DrawingView';
import { QuadrantTile } from './QuadrantTile';

const ARCH_HEIGHTS = { narrow: 60, wide: 118 };

interface SpaceGridProps {
  method: MethodDescription;
  results: object | null;
  activeSpace?: SpaceField;
  quadrantsRef?: Ref<View>;
  /** A wide grid draws each arch between its quadrants, and a narrow one beside `instructions`. */
  isWide: boolean;
  instructions?: string;
  renderSpace: (field: SpaceField) => ReactNode;
  /** Shown below the grid. */
  children?: ReactNode;
}

/** The method's spaces by quadrant, arranged as the tooth chart is. Without any, renders nothing. */
export function SpaceGrid({
  method,
  results,
  activeSpace,
  quadrantsRef,
  isWide,
  instructions,
  renderSpace,
  children,
}: SpaceGridProps): ReactNode {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const fields = getSpaceFields(method.fields);
  if (fields.length === 0) return null;
  const quadrantResults = mapQuadrants((quadrant) =>
    method.getQuadrantResult?.(localizer, results, quadrant),
  );

  function getSpaceTone(field: SpaceField): Tone {
    return field === activeSpace ? 'primary' : (quadrantResults[field.quadrant]?.tone ?? 'neutral');
  }

  function renderDrawing(arch: Arch): ReactNode {
    const drawing = getArchDrawing(arch, method.fields, getSpaceTone, colors);
    const height = ARCH_HEIGHTS[isWide ? 'wide' : 'narrow'];
    return <DrawingView key={arch} drawing={drawing} height={height} />;
  }

  function renderArch(arch: Arch): ReactNode {
    const [rightTile, leftTile] = ARCH_QUADRANTS[arch].map((quadrant) => (
      <QuadrantTile
        key={quadrant}
        quadrant={quadrant}
        fields={fields.filter((field) => field.quadrant === quadrant)}
        result={quadrantResults[quadrant]}
        renderSpace={renderSpace}
      />
    ));
    return (
      <View key={arch} className={isWide ? 'flex-row items-center gap-4' : 'flex-row gap-2'}>
        {rightTile}
        {isWide && <View className="w-48">{renderDrawing(arch)}</View>}
        {leftTile}
      </View>
    );
  }

  return (
    <Card className={isWide ? 'gap-2' : 'gap-2 p-3'}>
      <AppText role="heading" weight="semibold" color="textMuted">
        {formatSpaceHeading(localizer, method)}
      </AppText>
      <View ref={quadrantsRef} collapsable={false} className="gap-2">
        {ARCHES.map(renderArch)}
      </View>
      {children}
      {instructions !== undefined && (
        <View className="flex-row items-center gap-3">
          {!isWide && <View className="w-24">{ARCHES.map(renderDrawing)}</View>}
          <AppText variant="caption" color="textMuted" className="flex-1">
            {instructions}
          </AppText>
        </View>
      )}
    </Card>
  );
}
