import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';
import { useLocalizer } from '@/i18n/useLocalizer';
import { findPatientDirection, type PatientAxes } from '@/rendering/camera/standardViews';
import type { ViewportStore } from '@/stores/viewportStore';

const EDGES = [
  { axis: 'right', sign: -1, className: 'items-start justify-center' },
  { axis: 'right', sign: 1, className: 'items-end justify-center' },
  { axis: 'up', sign: 1, className: 'items-center justify-start' },
  { axis: 'up', sign: -1, className: 'items-center justify-end' },
] as const;

interface OrientationMarksProps {
  store: ViewportStore;
  axes: PatientAxes;
  /** Shows only the marks of the patient's right and left. */
  isLateralOnly?: boolean;
  /** A unit vector whose sign in the patient is unknown. The edges that it faces get no mark. */
  unknownAxis?: Vector3;
}

function EdgeMark({
  store,
  axes,
  isLateralOnly,
  unknownAxis,
  edge,
}: OrientationMarksProps & { edge: (typeof EDGES)[number] }): ReactNode {
  const { t } = useLocalizer();
  const direction = useStore(store, ({ camera }) => {
    const outward = scaleVector(camera[edge.axis], edge.sign);
    const isUnknown = unknownAxis && Math.abs(getDotProduct(unknownAxis, outward)) > Math.SQRT1_2;
    return isUnknown ? undefined : findPatientDirection(axes, outward);
  });
  if (!direction || (isLateralOnly && direction !== 'left' && direction !== 'right')) return null;
  return (
    <View className={clsx('absolute inset-1.5', edge.className)}>
      <View className="min-w-[18px] items-center rounded bg-background px-1">
        <AppText variant="caption" weight="bold">
          {t(`viewer:directions.${direction}`)}
        </AppText>
      </View>
    </View>
  );
}

/** Marks each edge of a pane with the patient direction that it faces, as the camera turns. */
export function OrientationMarks(props: OrientationMarksProps): ReactNode {
  return EDGES.map((edge) => <EdgeMark key={edge.className} edge={edge} {...props} />);
}
