import { gzipSync, zipSync } from 'fflate';

import { identifyContent } from './identifyContent';
import { encodeDicomDataSet } from '../../../dev/encoders/encodeDicomDataSet';
import { buildImage } from '../../../test/builders/studies';

const encodeText = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

describe('identifyContent', () => {
  it.each([
    ['a DICOM file', 'dicom', buildImage()],
    ['a DICOM file without a preamble', 'dicom', buildImage().subarray(132)],
    [
      'a bare data set',
      'dicom',
      encodeDicomDataSet({ Modality: 'CT' }, { isImplicit: true, isBigEndian: false }),
    ],
    ['a zip', 'zip', zipSync({ slice: buildImage() })],
    ['a Java archive', 'unknown', zipSync({ 'META-INF/MANIFEST.MF': encodeText('x') })],
    ['a Word document', 'unknown', zipSync({ '[Content_Types].xml': encodeText('x') })],
    ['a RAR archive', 'unsupported_archive', encodeText('Rar!\x1a\x07\x01\0')],
    ['a 7z archive', 'unsupported_archive', encodeText('7z\xbc\xaf\x27\x1c\0\x04')],
    ['a gzip file', 'unsupported_archive', gzipSync(encodeText('x'))],
    ['an NRRD volume', 'unsupported_volume_format', encodeText('NRRD0004\ntype: short\n')],
    ['text', 'unknown', encodeText('solid model')],
    ['a header of small integers', 'unknown', Uint8Array.of(2, 0, 0, 0, 16, 0, 0, 0)],
    ['zeros', 'unknown', new Uint8Array(400)],
    ['an empty file', 'unknown', new Uint8Array(0)],
  ])('identifies %s as %s', (_title, expected, bytes) => {
    expect(identifyContent(bytes)).toBe(expected);
  });
});
