import { type CornerstoneDecoder, instantiateCodec, runDecoder } from './cornerstoneCodec';
import {
  assertCodestreamSize,
  type CodestreamSize,
  type FrameDecoder,
  viewData,
} from './frameDecoder';

/** The SOC marker, followed by the marker of the SIZ segment. */
const CODESTREAM_START = 0xff4fff51;

/** Some exporters wrap the codestream in the boxes of a JP2 file. */
function findCodestream(bytes: Uint8Array): Uint8Array {
  const data = viewData(bytes);
  let offset = 0;
  while (data.getUint32(offset) !== CODESTREAM_START) offset++;
  return bytes.subarray(offset);
}

function readCodestreamSize(codestream: Uint8Array): CodestreamSize {
  const data = viewData(codestream);
  return {
    columnCount: data.getUint32(8),
    rowCount: data.getUint32(12),
    channelCount: data.getUint16(40),
  };
}

export async function loadJpeg2000Decoder(): Promise<FrameDecoder> {
  const { J2KDecoder } = await instantiateCodec<{ J2KDecoder: new () => CornerstoneDecoder }>(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
    require('@cornerstonejs/codec-openjpeg/decode'),
  );
  return (bytes, encoding) => {
    const codestream = findCodestream(bytes);
    assertCodestreamSize(readCodestreamSize(codestream), encoding);
    return runDecoder(new J2KDecoder(), codestream, encoding);
  };
}
