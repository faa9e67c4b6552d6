import { type AnalysisField, getFieldRange } from '@/domain/analysis/analysisField';
import { isInRange } from '@/domain/analysis/lengthRange';
import type { Vector3 } from '@/domain/math/vector3';
import { calculateDistanceMm } from '@/domain/measurement/measurement';
import type { ArchGuide } from '@/domain/scan/archGuide';
import { getFieldArcMm, isOnOppositeSide, type PointPair } from '@/domain/scan/fieldGeometry';
import { formatFieldTitle, formatRangeLimits } from '@/helpers/analyses/fieldText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import type { MeasuringRunStore } from '@/stores/measuringRunStore';

interface FieldPlacement {
  placePoint: (position: Vector3) => Promise<void>;
  changeLine: (fieldId: string, points: Vector3[]) => Promise<void>;
}

/** Applies taps and drags to the run, after checking each line's length and side. */
export function useFieldPlacement(
  runStore: MeasuringRunStore,
  guide: ArchGuide | null,
  snapTappedPoints: (points: PointPair) => PointPair,
): FieldPlacement {
  const localizer = useLocalizer();
  const { t, formatMm } = localizer;
  const { requestConfirmation, showErrorToast } = useDialogs();
  const { actions, fields } = runStore.getState();

  async function validatePoints(field: AnalysisField, points: PointPair): Promise<boolean> {
    const name = formatFieldTitle(localizer, field);
    const lengthMm = calculateDistanceMm(...points);
    const range = getFieldRange(field);
    if (!isInRange(lengthMm, range)) {
      const limits = formatRangeLimits(localizer, range);
      showErrorToast(
        t('toothMeasurement:outOfRange', { name, length: formatMm(lengthMm), ...limits }),
      );
      return false;
    }
    if (!guide || !isOnOppositeSide(guide, field, points)) return true;
    const expectedSide = getFieldArcMm(field) > 0 ? 'left' : 'right';
    return requestConfirmation({
      title: t('toothMeasurement:oppositeSide.title'),
      message: t(`toothMeasurement:oppositeSide.${expectedSide}`, { name }),
      confirmLabel: t('toothMeasurement:oppositeSide.confirm'),
      cancelLabel: t('toothMeasurement:oppositeSide.cancel'),
    });
  }

  return {
    async placePoint(position) {
      const { firstPoint, activeField } = runStore.getState();
      if (!firstPoint) return actions.setFirstPoint(position);
      const points = snapTappedPoints([firstPoint, position]);
      if (await validatePoints(activeField, points)) actions.completeField(points);
      else actions.setFirstPoint(null);
    },
    async changeLine(fieldId, [pointA, pointB]) {
      if (!pointB) return actions.setFirstPoint(pointA);
      const field = fields.find(({ id }) => id === fieldId);
      if (field && (await validatePoints(field, [pointA, pointB]))) {
        actions.adjustField(field, [pointA, pointB]);
      }
    },
  };
}
