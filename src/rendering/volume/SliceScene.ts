import type { WebGLRenderer } from 'three';

import type { ValueWindow } from '@/domain/dicom/seriesManifest';
import type { ReportProgress } from '@/domain/task/progress';
import type { SampleSource } from '@/domain/volume/readSampleChunks';

import { ShaderPass } from './ShaderPass';
import { VALUE_WINDOW_GLSL, VIEW_PLANE_GLSL } from './shaders/commonGlsl';
import { VOLUME_GLSL } from './shaders/volumeGlsl';
import {
  getFormatDefines,
  getSrgbComponents,
  getViewUniforms,
  getWindowUniforms,
} from './uniforms';
import { VolumeTexture } from './VolumeTexture';
import type { Viewport } from '../camera/camera';

const FRAGMENT_SHADER = /* glsl */ `
  ${VIEW_PLANE_GLSL}
  ${VALUE_WINDOW_GLSL}
  ${VOLUME_GLSL}
  uniform vec3 hatchColor;
  uniform float hatchPeriod;

  void main() {
    vec3 values = vec3(0.0);
    for (int channel = 0; channel < CHANNEL_COUNT; channel++) {
      values[channel] = sampleVolume(getViewPosition(), channel);
    }

    if (values.r == OUTSIDE_VOLUME) {
      fragmentColor = vec4(0.0, 0.0, 0.0, 1.0);
    } else if (values.r == IN_GAP) {
      // Hatched, because black would look like air.
      float stripe = step(0.5, fract((gl_FragCoord.x + gl_FragCoord.y) / hatchPeriod));
      fragmentColor = vec4(hatchColor * mix(0.12, 0.3, stripe), 1.0);
    } else {
      fragmentColor = applyWindow(values);
    }
  }
`;

const HATCH_PERIOD_POINTS = 12;

/** Draws the plane through a camera's target, cut from a volume. */
export class SliceScene {
  private readonly volume: VolumeTexture;
  private readonly pass: ShaderPass;
  private readonly hatchColor = getSrgbComponents('warning');

  constructor(series: SampleSource, stride: number) {
    this.volume = new VolumeTexture(series, stride);
    this.pass = new ShaderPass(FRAGMENT_SHADER, getFormatDefines(series));
  }

  load(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void> {
    return this.volume.upload(renderer, reportProgress);
  }

  draw(renderer: WebGLRenderer, viewport: Viewport, valueWindow: ValueWindow): void {
    const { series, grid, uniforms } = this.volume;
    this.pass.draw(renderer, {
      ...uniforms,
      ...getViewUniforms(grid, viewport),
      ...getWindowUniforms(series, valueWindow),
      hatchColor: this.hatchColor,
      hatchPeriod: HATCH_PERIOD_POINTS * renderer.getPixelRatio(),
    });
  }

  dispose(): void {
    this.volume.dispose();
    this.pass.dispose();
  }
}
