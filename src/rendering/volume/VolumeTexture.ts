import { DataTexture, FloatType, RGBAFormat, type WebGLRenderer } from 'three';

import type { ReportProgress } from '@/domain/task/progress';
import { type SampleSource, selectGridSamples } from '@/domain/volume/readSampleChunks';
import { createVolumeGrid, type VolumeGrid } from '@/domain/volume/volumeGrid';

import { SampleTexture } from './SampleTexture';
import type { UniformValues } from './ShaderPass';

/** The layerTable of VOLUME_GLSL, which describes its rows. */
function createLayerTable(
  { slices }: SampleSource,
  { layers }: VolumeGrid,
  binDepth: number,
): DataTexture {
  const transforms = layers.flatMap(({ sliceIndex, offset }) => {
    const { rescaleSlope, rescaleIntercept } = slices[sliceIndex];
    return [offset[0], offset[1], rescaleSlope, rescaleIntercept];
  });

  const depths = layers.map(({ offset }) => offset[2]);
  let binSlabIndex = 0;
  const slabs = layers.flatMap(({ isBeforeGap }, index) => {
    while (depths[binSlabIndex + 1] <= index * binDepth) binSlabIndex++;
    return [depths[index], depths[index + 1] ?? depths[index], Number(isBeforeGap), binSlabIndex];
  });

  const data = Float32Array.from([...transforms, ...slabs]);
  const table = new DataTexture(data, layers.length, 2, RGBAFormat, FloatType);
  table.needsUpdate = true;
  return table;
}

/** A series on the GPU. The slice panes and the reconstruction sample it through VOLUME_GLSL. */
export class VolumeTexture {
  readonly grid: VolumeGrid;
  readonly uniforms: UniformValues;
  private readonly samples: SampleTexture;
  private readonly layerTable: DataTexture;

  constructor(
    readonly series: SampleSource,
    stride: number,
  ) {
    this.grid = createVolumeGrid(series, stride);
    const { columnCount, rowCount, layers, halfThickness } = this.grid;
    const slabCount = layers.length - 1;
    const binDepth = layers[slabCount].offset[2] / slabCount;

    this.samples = new SampleTexture(series, selectGridSamples(this.grid));
    this.layerTable = createLayerTable(series, this.grid, binDepth);
    this.uniforms = {
      samples: this.samples.texture,
      lastTexel: [columnCount - 1, rowCount - 1],
      layerTable: this.layerTable,
      lastSlabIndex: slabCount - 1,
      binDepth,
      halfThickness,
    };
  }

  upload(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void> {
    return this.samples.upload(renderer, reportProgress);
  }

  dispose(): void {
    this.samples.texture.dispose();
    this.layerTable.dispose();
  }
}
