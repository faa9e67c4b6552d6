import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';

import { buildImage, importStudy } from '../../../test/builders/studies';

function mockFailingModule(codecName: string) {
  throw new Error(`${codecName} was evaluated`);
}

jest.mock('@cornerstonejs/codec-charls/decode', () => mockFailingModule('charls'));
jest.mock('@cornerstonejs/codec-openjpeg/decode', () => mockFailingModule('openjpeg'));
jest.mock('@cornerstonejs/codec-libjpeg-turbo-8bit/decode', () => mockFailingModule('libjpeg'));

describe('a codec library', () => {
  it('is not evaluated for an uncompressed study', async () => {
    expect(await importStudy([buildImage()])).toHaveLength(1);
  });

  it('is evaluated for the first frame that needs it', async () => {
    const options = { transferSyntaxUid: TRANSFER_SYNTAX.jpeg2000, fragments: [new Uint8Array(2)] };
    await expect(importStudy([buildImage({}, options)])).rejects.toThrow('openjpeg was evaluated');
  });
});
