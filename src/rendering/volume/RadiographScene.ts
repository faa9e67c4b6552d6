import type { WebGLRenderer } from 'three';

import type { ValueWindow } from '@/domain/dicom/seriesManifest';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { SampleSource } from '@/domain/volume/readSampleChunks';
import { listTiles } from '@/domain/volume/sampleRegion';
import { createVolumeGrid, type VolumeGrid } from '@/domain/volume/volumeGrid';

import { SampleTexture } from './SampleTexture';
import { ShaderPass } from './ShaderPass';
import { STORED_VALUE_GLSL, VALUE_WINDOW_GLSL, VIEW_PLANE_GLSL } from './shaders/commonGlsl';
import { getFormatDefines, getViewUniforms, getWindowUniforms } from './uniforms';
import type { Viewport } from '../camera/camera';

const FRAGMENT_SHADER = /* glsl */ `
  uniform usampler2D samples;
  uniform vec2 tileOrigin;
  uniform float rescaleSlope;
  uniform float rescaleIntercept;

  uvec4 fetchTexel(ivec2 texel, int layerIndex) {
    return texelFetch(samples, texel, 0);
  }

  ${STORED_VALUE_GLSL}
  ${VIEW_PLANE_GLSL}
  ${VALUE_WINDOW_GLSL}

  void main() {
    vec2 texel = getViewPosition().xy - tileOrigin;
    vec2 fragmentSize = fwidth(texel);
    vec2 edgeDistances = max(-texel, texel - lastTexel);
    if (max(edgeDistances.x, edgeDistances.y) > 0.5) discard;

    // Four samples per fragment, because a radiograph usually has more pixels than the screen.
    vec3 values = vec3(0.0);
    for (int index = 0; index < 4; index++) {
      vec2 offset = (vec2(index & 1, index >> 1) - 0.5) * 0.5 * fragmentSize;
      for (int channel = 0; channel < CHANNEL_COUNT; channel++) {
        values[channel] += interpolateStoredValue(texel + offset, 0, channel) / 4.0;
      }
    }
    fragmentColor = applyWindow(values * rescaleSlope + rescaleIntercept);
  }
`;

/** Draws one image at full resolution, in several tiles if it exceeds `maxTextureSide`. */
export class RadiographScene {
  private readonly grid: VolumeGrid;
  private readonly tiles: SampleTexture[];
  private readonly pass: ShaderPass;

  constructor(
    private readonly series: SampleSource,
    private readonly sliceIndex: number,
    maxTextureSide: number,
  ) {
    this.grid = createVolumeGrid(series);
    this.tiles = listTiles(series, maxTextureSide).map(
      (region) => new SampleTexture(series, { region, sliceIndices: [sliceIndex] }),
    );
    this.pass = new ShaderPass(FRAGMENT_SHADER, getFormatDefines(series));
  }

  async load(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void> {
    const tileCount = this.tiles.length;
    for (const [index, tile] of this.tiles.entries()) {
      await tile.upload(
        renderer,
        scaleProgress(reportProgress, index / tileCount, (index + 1) / tileCount),
      );
    }
  }

  draw(renderer: WebGLRenderer, viewport: Viewport, valueWindow: ValueWindow): void {
    const { rescaleSlope, rescaleIntercept } = this.series.slices[this.sliceIndex];
    const { offset } = this.grid.layers[this.sliceIndex];
    for (const { texture, selection } of this.tiles) {
      const { region } = selection;
      this.pass.draw(renderer, {
        ...getViewUniforms(this.grid, viewport),
        ...getWindowUniforms(this.series, valueWindow),
        samples: texture,
        tileOrigin: [offset[0] + region.firstColumn, offset[1] + region.firstRow],
        lastTexel: [region.columnCount - 1, region.rowCount - 1],
        rescaleSlope,
        rescaleIntercept,
      });
    }
  }

  dispose(): void {
    this.tiles.forEach((tile) => tile.texture.dispose());
    this.pass.dispose();
  }
}
