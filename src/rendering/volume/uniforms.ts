import { Color, SRGBColorSpace } from 'three';

import type { SeriesManifest, ValueWindow } from '@/domain/dicom/seriesManifest';
import { scaleVector, type Vector3 } from '@/domain/math/vector3';
import { getChannelCount } from '@/domain/volume/sampleRegion';
import { toGridPosition, toGridVector, type VolumeGrid } from '@/domain/volume/volumeGrid';
import { type ColorName, PALETTES } from '@/tokens/colors';

import type { UniformValues } from './ShaderPass';
import { getMmPerPoint, type Viewport } from '../camera/camera';

/** The defines of STORED_VALUE_GLSL. */
export function getFormatDefines(series: SeriesManifest): Record<string, number> {
  return {
    CHANNEL_COUNT: getChannelCount(series),
    VALUE_MASK: 2 ** series.bitsStored - 1,
    SIGN_BIT: series.isSigned ? 2 ** (series.bitsStored - 1) : 0,
  };
}

/** The uniforms of VIEW_PLANE_GLSL. */
export function getViewUniforms(grid: VolumeGrid, viewport: Viewport): UniformValues {
  const { camera, size } = viewport;
  const halfPointMm = getMmPerPoint(viewport) / 2;
  return {
    viewCenter: toGridPosition(grid, camera.target),
    viewRight: toGridVector(grid, scaleVector(camera.right, size.width * halfPointMm)),
    viewUp: toGridVector(grid, scaleVector(camera.up, size.height * halfPointMm)),
  };
}

/** The uniforms of VALUE_WINDOW_GLSL. A negative width inverts the image. */
export function getWindowUniforms(
  { isInverted }: SeriesManifest,
  { center, width }: ValueWindow,
): UniformValues {
  return { windowCenter: center, windowWidth: isInverted ? -width : width };
}

export function getSrgbComponents(colorName: ColorName): Vector3 {
  const { r, g, b } = new Color(PALETTES.dark[colorName]).getRGB(new Color(), SRGBColorSpace);
  return [r, g, b];
}
