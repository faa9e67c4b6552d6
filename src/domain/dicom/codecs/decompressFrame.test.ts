import { decompressFrame, releaseDecoders } from './decompressFrame';
import { compressFrame } from '../../../../test/builders/compressedFrames';
import { buildPixelEncoding } from '../../../../test/builders/studies';
import { TRANSFER_SYNTAX } from '../transferSyntax';

const SIZE = { columnCount: 32, rowCount: 32 };
const PIXELS = Uint8Array.from({ length: 1024 }, (_, index) => (index % 32) * 8);

afterEach(releaseDecoders);

describe('decompressFrame', () => {
  it.each(['jpegBaseline', 'jpegLsLossless', 'jpeg2000Lossless'])(
    'rejects a truncated %s frame instead of filling it in',
    async (syntaxName) => {
      const transferSyntaxUid = TRANSFER_SYNTAX[syntaxName];
      const [bytes] = await compressFrame(transferSyntaxUid, { ...SIZE, pixels: PIXELS });
      const encoding = buildPixelEncoding({ ...SIZE, transferSyntaxUid });
      expect((await decompressFrame(bytes, encoding)).bytes).toHaveLength(PIXELS.length);
      await expect(decompressFrame(bytes.subarray(0, -20), encoding)).rejects.toMatchObject({
        code: 'damaged_images',
      });
    },
  );
});
