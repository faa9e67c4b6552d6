import type { AnalysisField } from '@/domain/analysis/analysisField';
import type { Vector3 } from '@/domain/math/vector3';
import { calculateDistanceMm } from '@/domain/measurement/measurement';
import type { ArchGuide } from '@/domain/scan/archGuide';
import type { PointPair } from '@/domain/scan/fieldGeometry';
import { findPlacementConflict, type PlacementConflict } from '@/domain/scan/placementConflict';
import { formatFieldTitle } from '@/helpers/analyses/fieldText';
import { formatLengthError } from '@/helpers/toothMeasurement/formatLengthError';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import type { MeasuringRunStore } from '@/stores/measuringRunStore';

interface FieldPlacement {
  placePoint: (position: Vector3) => Promise<void>;
  changeLine: (fieldId: string, points: Vector3[]) => Promise<void>;
}

/** Applies taps and drags to the run, after checking each line's length and position. */
export function useFieldPlacement(
  runStore: MeasuringRunStore,
  guide: ArchGuide | null,
  snapTappedPoints: (points: PointPair) => PointPair,
): FieldPlacement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { requestConfirmation, showErrorToast } = useDialogs();
  const { actions, fields } = runStore.getState();

  function findConflict(field: AnalysisField, points: PointPair): PlacementConflict | null {
    return guide && findPlacementConflict(guide, field, points, runStore.getState().fieldPoints);
  }

  /** `acceptedConflict` is one that the user kept before this drag. It is not asked about again. */
  async function validatePoints(
    field: AnalysisField,
    points: PointPair,
    acceptedConflict?: PlacementConflict | null,
  ): Promise<boolean> {
    const lengthError = formatLengthError(localizer, field, calculateDistanceMm(...points));
    if (lengthError !== null) {
      showErrorToast(lengthError);
      return false;
    }
    const conflict = findConflict(field, points);
    if (!conflict || conflict.kind === acceptedConflict?.kind) return true;
    const name = formatFieldTitle(localizer, field);
    return requestConfirmation({
      title: t(`toothMeasurement:conflict.${'otherFdi' in conflict ? 'toothTitle' : 'sideTitle'}`),
      message: t(`toothMeasurement:conflict.${conflict.kind}`, { name, ...conflict }),
      confirmLabel: t('toothMeasurement:conflict.confirm'),
      cancelLabel: t('toothMeasurement:conflict.cancel'),
      isDestructive: true,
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
      const previousPoints = runStore.getState().fieldPoints[fieldId];
      if (!field || !previousPoints) return;
      if (await validatePoints(field, [pointA, pointB], findConflict(field, previousPoints))) {
        actions.adjustField(field, [pointA, pointB]);
      }
    },
  };
}
