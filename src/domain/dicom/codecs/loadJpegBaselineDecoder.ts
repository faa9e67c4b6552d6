import { type CornerstoneDecoder, instantiateCodec, runDecoder } from './cornerstoneCodec';
import { assertCodestreamSize, type FrameDecoder } from './frameDecoder';
import { readJpegFrameHeader } from './jpegSegments';

export async function loadJpegBaselineDecoder(): Promise<FrameDecoder> {
  const { JPEGDecoder } = await instantiateCodec<{ JPEGDecoder: new () => CornerstoneDecoder }>(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
    require('@cornerstonejs/codec-libjpeg-turbo-8bit/decode'),
  );
  return (bytes, encoding) => {
    assertCodestreamSize(readJpegFrameHeader(bytes), encoding);
    return { ...runDecoder(new JPEGDecoder(), bytes, encoding), isRgb: true };
  };
}
