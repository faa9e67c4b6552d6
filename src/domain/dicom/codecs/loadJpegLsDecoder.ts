import { type CornerstoneDecoder, instantiateCodec, runDecoder } from './cornerstoneCodec';
import { assertCodestreamSize, type FrameDecoder } from './frameDecoder';
import { readJpegFrameHeader } from './jpegSegments';

interface JpegLsDecoder extends CornerstoneDecoder {
  getInterleaveMode(): number;
}

const INTERLEAVE_MODE_NONE = 0;

function hasPlanarOutput(decoder: JpegLsDecoder): boolean {
  return decoder.getInterleaveMode() === INTERLEAVE_MODE_NONE;
}

export async function loadJpegLsDecoder(): Promise<FrameDecoder> {
  const { JpegLSDecoder } = await instantiateCodec<{ JpegLSDecoder: new () => JpegLsDecoder }>(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
    require('@cornerstonejs/codec-charls/decode'),
  );
  return (bytes, encoding) => {
    assertCodestreamSize(readJpegFrameHeader(bytes), encoding);
    return runDecoder(new JpegLSDecoder(), bytes, encoding, hasPlanarOutput);
  };
}
