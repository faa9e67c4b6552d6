import type { PlaneName } from '@/rendering/volume/slicePlanes';
import type { ColorName } from '@/tokens/colors';

/** Red, green and yellow, as is usual in CT software. */
export const PLANE_COLORS: Record<PlaneName, ColorName> = {
  axial: 'danger',
  coronal: 'success',
  sagittal: 'warning',
};
