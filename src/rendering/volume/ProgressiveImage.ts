import { type WebGLRenderer, WebGLRenderTarget } from 'three';

import { ShaderPass, type UniformValues } from './ShaderPass';
import type { Size } from '../camera/camera';
import { getExpoContext } from '../getExpoContext';

/** No draw call shades more pixels: it is the size of the preview and of each tile. */
const MAX_DRAW_PIXEL_COUNT = 120_000;
const MAX_IMAGE_PIXEL_COUNT = 1_500_000;
const MAX_PREVIEW_SCALE = 1 / 3;

const COMPOSITE_SHADER = /* glsl */ `
  uniform sampler2D preview;
  uniform sampler2D image;
  uniform float refinedFraction;

  void main() {
    vec2 uv = clipPosition * 0.5 + 0.5;
    fragmentColor = uv.y < refinedFraction ? textureLod(image, uv, 0.0) : textureLod(preview, uv, 0.0);
  }
`;

interface ImageRequest {
  /** Requests with equal keys give the same image. */
  key: string;
  pass: ShaderPass;
  uniforms: UniformValues;
  size: Size;
  /** While it is true, only the preview is drawn. */
  isInteracting: boolean;
}

function resizeTarget(
  target: WebGLRenderTarget,
  { width, height }: Size,
  maxScale: number,
  maxPixelCount: number,
): void {
  const scale = Math.min(maxScale, Math.sqrt(maxPixelCount / (width * height)));
  target.setSize(Math.ceil(width * scale), Math.ceil(height * scale));
}

/** Draws an expensive shader first at a low resolution, and then one full-quality tile per frame. */
export class ProgressiveImage {
  private readonly preview = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  private readonly image = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  private readonly compositePass = new ShaderPass(COMPOSITE_SHADER);
  private key = '';
  private refinedRowCount = 0;

  /** Does the next step, draws the result so far, and returns its refined fraction from 0 to 1. */
  draw(renderer: WebGLRenderer, request: ImageRequest): number {
    const { preview, image } = this;
    if (request.key !== this.key) this.drawPreview(renderer, request);
    else if (!request.isInteracting && this.refinedRowCount < image.height)
      this.drawNextTile(renderer, request);

    const refinedFraction = this.refinedRowCount / image.height;
    this.compositePass.draw(renderer, {
      preview: preview.texture,
      image: image.texture,
      refinedFraction,
    });
    // Without it, a GPU that is slower than the display would accumulate a queue of stale frames.
    getExpoContext(renderer).flushEXP();
    return refinedFraction;
  }

  dispose(): void {
    this.preview.dispose();
    this.image.dispose();
    this.compositePass.dispose();
  }

  private drawPreview(renderer: WebGLRenderer, { key, pass, uniforms, size }: ImageRequest): void {
    const { preview, image } = this;
    resizeTarget(image, size, renderer.getPixelRatio(), MAX_IMAGE_PIXEL_COUNT);
    resizeTarget(preview, image, MAX_PREVIEW_SCALE, MAX_DRAW_PIXEL_COUNT);
    pass.drawRows(renderer, uniforms, preview, { firstRow: 0, rowCount: preview.height });
    this.key = key;
    this.refinedRowCount = 0;
  }

  private drawNextTile(renderer: WebGLRenderer, { pass, uniforms }: ImageRequest): void {
    const { image, refinedRowCount: firstRow } = this;
    const rowCount = Math.min(
      Math.floor(MAX_DRAW_PIXEL_COUNT / image.width),
      image.height - firstRow,
    );
    pass.drawRows(renderer, uniforms, image, { firstRow, rowCount });
    this.refinedRowCount += rowCount;
  }
}
