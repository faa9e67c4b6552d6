import { NearestFilter, type WebGLRenderer, WebGLRenderTarget } from 'three';

import type { ReportProgress } from '@/domain/task/progress';
import { createBrickGrid } from '@/domain/volume/brickGrid';

import { ShaderPass, type UniformValues } from './ShaderPass';
import { BRICK_MAP_WIDTH, BRICK_MAXIMUM_SHADER } from './shaders/brickGlsl';
import { getFormatDefines } from './uniforms';
import type { VolumeTexture } from './VolumeTexture';

const ROWS_PER_DRAW = 32;
const ROW_SIZE_BYTES = BRICK_MAP_WIDTH * Float32Array.BYTES_PER_ELEMENT;

/** The greatest value in each brick of a volume. It lets rays skip empty space at any threshold. */
export class BrickMap {
  readonly uniforms: UniformValues;
  private readonly target: WebGLRenderTarget;
  private readonly pass: ShaderPass;

  constructor(private readonly volume: VolumeTexture) {
    const { origin, brickSize, counts } = createBrickGrid(volume.grid);
    const rowCount = Math.ceil((counts[0] * counts[1] * counts[2]) / BRICK_MAP_WIDTH);
    this.target = new WebGLRenderTarget(BRICK_MAP_WIDTH, rowCount, {
      depthBuffer: false,
      minFilter: NearestFilter,
      magFilter: NearestFilter,
    });
    this.pass = new ShaderPass(BRICK_MAXIMUM_SHADER, getFormatDefines(volume.series));
    this.uniforms = {
      brickMap: this.target.texture,
      brickOrigin: origin,
      brickSize,
      brickCounts: counts,
    };
  }

  /** Calculates the maxima from the uploaded volume, and returns a copy of them. */
  async build(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<Float32Array> {
    const { target } = this;
    const uniforms = { ...this.volume.uniforms, ...this.uniforms };
    const maxima = new Uint8Array(target.height * ROW_SIZE_BYTES);
    for (let firstRow = 0; firstRow < target.height; firstRow += ROWS_PER_DRAW) {
      await reportProgress(firstRow / target.height);
      const rowCount = Math.min(ROWS_PER_DRAW, target.height - firstRow);
      const rows = new Uint8Array(rowCount * ROW_SIZE_BYTES);
      this.pass.drawRows(renderer, uniforms, target, { firstRow, rowCount });
      renderer.readRenderTargetPixels(target, 0, firstRow, target.width, rowCount, rows);
      maxima.set(rows, firstRow * ROW_SIZE_BYTES);
    }
    return new Float32Array(maxima.buffer);
  }

  dispose(): void {
    this.target.dispose();
    this.pass.dispose();
  }
}
