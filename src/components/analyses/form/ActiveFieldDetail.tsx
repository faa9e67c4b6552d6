import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useTheme } from '@/components/ui/ThemeScope';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import {
  type AnalysisField,
  getToothFieldId,
  type SpaceField,
} from '@/domain/analysis/analysisField';
import { getContralateralTooth, getQuadrantArch } from '@/domain/dentition/tooth';
import { getArchDrawing } from '@/helpers/analyses/archDrawing';
import { formatFieldDescription, formatFieldTitle } from '@/helpers/analyses/fieldText';
import { NO_VALUE_TEXT } from '@/helpers/analyses/quantity';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';
import { selectFieldText } from '@/stores/analysisFormSelectors';

import { DrawingView } from '../chart/DrawingView';
import { ToothSilhouette } from '../chart/ToothSilhouette';
import { FigureText } from '../results/QuantityText';

const PICTURE_HEIGHTS = { regular: 120, compact: 80 };
const MIN_REGULAR_WINDOW_HEIGHT = 800;

function ToothHint({ fdi }: { fdi: number }): ReactNode {
  const { t, formatMm } = useLocalizer();
  const contralateralFdi = getContralateralTooth(fdi);
  const widthMm = useAnalysisForm(
    ({ values }) => values.lengthsMm[getToothFieldId(contralateralFdi)],
  );
  return (
    <AppText variant="caption" color="textMuted" className="text-center">
      {widthMm === undefined
        ? t('analyses:form.shortcut')
        : t('analyses:form.contralateralWidth', {
            fdi: contralateralFdi,
            width: formatMm(widthMm),
          })}
    </AppText>
  );
}

function SpaceLocation({ field, height }: { field: SpaceField; height: number }): ReactNode {
  const { colors } = useTheme();
  const fields = useAnalysisForm(({ method }) => method.fields);
  const drawing = getArchDrawing(
    getQuadrantArch(field.quadrant),
    fields,
    (space) => (space === field ? 'primary' : 'neutral'),
    colors,
  );
  return <DrawingView drawing={drawing} height={height} />;
}

function FieldDetail({ field }: { field: AnalysisField }): ReactNode {
  const localizer = useLocalizer();
  const { isExpanded, isTextEnlarged } = useWindowLayout();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT || isTextEnlarged;
  const pictureHeight = PICTURE_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const text = useAnalysisForm((state) => selectFieldText(state, field, localizer));
  return (
    <>
      <View className={isExpanded ? 'w-48' : 'w-28'}>
        {field.kind === 'tooth' ? (
          <ToothSilhouette fdi={field.fdi} highlight="active" height={pictureHeight} />
        ) : (
          <SpaceLocation field={field} height={pictureHeight} />
        )}
      </View>
      <View className="w-64 shrink items-center gap-1">
        <AppText variant="heading" className="text-center">
          {formatFieldTitle(localizer, field)}
        </AppText>
        <AppText variant="caption" color="textMuted" className="text-center">
          {formatFieldDescription(localizer, field)}
        </AppText>
        <FigureText text={text || NO_VALUE_TEXT} unit="mm" size="large" />
        {field.kind === 'tooth' && <ToothHint fdi={field.fdi} />}
      </View>
    </>
  );
}

/** A picture and a text block that describe the active field. The parent arranges the two. */
export function ActiveFieldDetail(): ReactNode {
  const { t } = useLocalizer();
  const activeField = useAnalysisForm((state) => state.activeField);
  if (activeField) return <FieldDetail field={activeField} />;
  return (
    <>
      <IconTile icon={Pointer} size={72} className="rounded-full" />
      <AppText color="textMuted" className="text-center">
        {t('analyses:form.selectField')}
      </AppText>
    </>
  );
}
