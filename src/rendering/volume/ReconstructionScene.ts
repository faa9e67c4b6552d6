import type { WebGLRenderer } from 'three';

import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import { summarizeBricks, type VolumeSummary } from '@/domain/volume/brickGrid';
import type { SampleSource } from '@/domain/volume/readSampleChunks';
import { HOUNSFIELD_SCALE, type ThresholdScale } from '@/domain/volume/threshold';

import { BrickMap } from './BrickMap';
import { ProgressiveImage } from './ProgressiveImage';
import { getRayUniforms, type ReconstructionSettings } from './reconstructionView';
import { ShaderPass } from './ShaderPass';
import { ISOSURFACE_SHADER } from './shaders/isosurfaceShader';
import { MAXIMUM_INTENSITY_SHADER } from './shaders/maximumIntensityShader';
import { getFormatDefines, getSrgbComponents, getViewUniforms } from './uniforms';
import { VolumeTexture } from './VolumeTexture';
import type { Viewport } from '../camera/camera';

/** The upload's share of the loading progress. Building the brick map is the rest. */
const UPLOAD_FRACTION = 0.7;

/** Ray-marches a volume. No mesh is built, so a new threshold costs only a new image. */
export class ReconstructionScene {
  /** It is empty until `load` has finished. */
  summary: VolumeSummary = { maximumValue: -Infinity, cornersMm: [] };
  private readonly volume: VolumeTexture;
  private readonly brickMap: BrickMap;
  private readonly passes: Record<ReconstructionSettings['mode'], ShaderPass>;
  private readonly image = new ProgressiveImage();
  private readonly surfaceColor = getSrgbComponents('modelSurface');

  constructor(
    series: SampleSource,
    stride: number,
    private readonly scale: ThresholdScale = HOUNSFIELD_SCALE,
  ) {
    this.volume = new VolumeTexture(series, stride);
    this.brickMap = new BrickMap(this.volume);
    this.passes = {
      isosurface: new ShaderPass(ISOSURFACE_SHADER, getFormatDefines(series)),
      maximumIntensity: new ShaderPass(MAXIMUM_INTENSITY_SHADER, getFormatDefines(series)),
    };
  }

  async load(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void> {
    await this.volume.upload(renderer, scaleProgress(reportProgress, 0, UPLOAD_FRACTION));
    const maxima = await this.brickMap.build(
      renderer,
      scaleProgress(reportProgress, UPLOAD_FRACTION, 1),
    );
    this.summary = summarizeBricks(this.volume.grid, maxima, this.scale.initialThreshold);
  }

  /** Draws one frame, and returns its refined fraction. Below 1, another frame refines it more. */
  draw(
    renderer: WebGLRenderer,
    { camera, size }: Viewport,
    { mode, threshold, cutFraction }: ReconstructionSettings,
    isInteracting: boolean,
  ): number {
    const { series, grid } = this.volume;
    return this.image.draw(renderer, {
      key: JSON.stringify([camera, size, mode, threshold, cutFraction]),
      pass: this.passes[mode],
      size,
      isInteracting,
      uniforms: {
        ...this.volume.uniforms,
        ...this.brickMap.uniforms,
        ...getViewUniforms(grid, { camera, size }),
        ...getRayUniforms(grid, camera, this.summary.cornersMm, cutFraction),
        boundsMin: grid.bounds.min,
        boundsMax: grid.bounds.max,
        threshold,
        valueSpan: this.scale.maximum - this.scale.minimum,
        airValue: series.valueRange.minimum,
        surfaceColor: this.surfaceColor,
      },
    });
  }

  dispose(): void {
    const resources = [this.volume, this.brickMap, this.image, ...Object.values(this.passes)];
    resources.forEach((resource) => resource.dispose());
  }
}
