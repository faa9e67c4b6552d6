import {
  Data3DTexture,
  DataTexture,
  RedIntegerFormat,
  RGBIntegerFormat,
  UnsignedByteType,
  UnsignedShortType,
  type WebGLRenderer,
} from 'three';

import type { ReportProgress } from '@/domain/task/progress';
import {
  readSampleChunks,
  type SampleChunk,
  type SampleSelection,
  type SampleSource,
} from '@/domain/volume/readSampleChunks';

import { getExpoContext } from '../getExpoContext';

const TEXTURE_FORMATS = {
  gray16: { internalFormat: 'R16UI', format: RedIntegerFormat, type: UnsignedShortType },
  gray8: { internalFormat: 'R8UI', format: RedIntegerFormat, type: UnsignedByteType },
  rgb8: { internalFormat: 'RGB8UI', format: RGBIntegerFormat, type: UnsignedByteType },
} as const;

/** An integer texture with the stored samples of `selection`: 2D for one slice, 3D for several. */
export class SampleTexture {
  readonly texture: DataTexture | Data3DTexture;

  constructor(
    private readonly series: SampleSource,
    readonly selection: SampleSelection,
  ) {
    const { region, sliceIndices } = selection;
    const { columnCount, rowCount } = region;
    this.texture =
      sliceIndices.length === 1
        ? new DataTexture(null, columnCount, rowCount)
        : new Data3DTexture(null, columnCount, rowCount, sliceIndices.length);
    this.texture.setValues(TEXTURE_FORMATS[series.pixelFormat]);
    // With dataReady false, three allocates the storage and uploads nothing.
    this.texture.source.dataReady = false;
    this.texture.needsUpdate = true;
  }

  async upload(renderer: WebGLRenderer, reportProgress: ReportProgress): Promise<void> {
    await reportProgress(0);
    this.allocateStorage(renderer);
    await readSampleChunks(
      this.series,
      this.selection,
      (chunk) => this.writeChunk(renderer, chunk),
      reportProgress,
    );
  }

  private allocateStorage(renderer: WebGLRenderer): void {
    const gl = getExpoContext(renderer);
    // GL keeps only the first error since the last getError call.
    gl.getError();
    renderer.initTexture(this.texture);
    if (gl.getError() === gl.OUT_OF_MEMORY) {
      throw new Error(
        `GL is out of memory for a texture with ${this.selection.sliceIndices.length} layers`,
      );
    }
  }

  /** three's partial copies need pixelStorei parameters that expo-gl ignores. */
  private writeChunk(
    renderer: WebGLRenderer,
    { samples, layerIndex: z, firstRow: y, rowCount: height }: SampleChunk,
  ): void {
    const gl = getExpoContext(renderer);
    const width = this.selection.region.columnCount;
    const format = this.series.pixelFormat === 'rgb8' ? gl.RGB_INTEGER : gl.RED_INTEGER;
    const type = this.series.pixelFormat === 'gray16' ? gl.UNSIGNED_SHORT : gl.UNSIGNED_BYTE;

    // three calls onUpdate with the texture bound and UNPACK_ALIGNMENT at 1, as odd widths need.
    this.texture.onUpdate = () => {
      if (this.texture instanceof Data3DTexture) {
        gl.texSubImage3D(gl.TEXTURE_3D, 0, 0, y, z, width, height, 1, format, type, samples);
      } else {
        gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, y, width, height, format, type, samples);
      }
    };
    this.texture.needsUpdate = true;
    renderer.initTexture(this.texture);
    this.texture.onUpdate = null;
    gl.flushEXP();
  }
}
