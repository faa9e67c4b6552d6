import { concatenateBytes } from '@/domain/media/concatenateBytes';

import {
  buildImage,
  IMAGE_VALUES,
  importImageValues,
  importStudy,
} from '../../../test/builders/studies';

const parseHex = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

describe('headers', () => {
  it.each([
    ['a sequence with invalid content', '2900 1010 5351 0000 04000000 deadbeef'],
    ['an implicit element in an explicit file', '2900 1010 02000000 abcd'],
    ['a private element of 1 MB', `2900 1010 4f42 0000 00001000 ${'ff'.repeat(2 ** 20)}`],
    ['an extended offset table', 'e07f 0100 4f56 0000 08000000 0000000000000000'],
    [
      'an icon with compressed PixelData',
      [
        '8800 0002 5351 0000 ffffffff feff00e0 ffffffff',
        'e07f 1000 4f42 0000 ffffffff feff00e0 02000000 ffd8 feffdde0 00000000',
        'feff0de0 00000000 feffdde0 00000000',
      ].join(''),
    ],
  ])('skips %s', async (_title, hex) => {
    const image = buildImage();
    const pixelDataOffset = buildImage({ PixelData: undefined }).length;
    const file = concatenateBytes([
      image.subarray(0, pixelDataOffset),
      parseHex(hex),
      image.subarray(pixelDataOffset),
    ]);
    expect(await importImageValues(file)).toEqual(IMAGE_VALUES);
  });

  it.each([
    ['no preamble', buildImage().subarray(132)],
    ['data after PixelData', concatenateBytes([buildImage(), [1, 2, 3]])],
  ])('opens a file with %s', async (_title, file) => {
    expect(await importImageValues(file)).toEqual(IMAGE_VALUES);
  });

  it('ignores an impossible date', async () => {
    const [{ details }] = await importStudy([buildImage({ PatientBirthDate: '00000000' })]);
    expect(details.patientBirthDate).toBeNull();
  });

  it("reads the study's labels", async () => {
    const image = buildImage({
      PatientName: 'Muñoz^José',
      StudyDate: '20240229',
      StudyDescription: 'Maxilar',
    });
    const [{ details }] = await importStudy([image]);
    expect(details).toMatchObject({
      patientName: 'Muñoz^José',
      studyDate: '2024-02-29',
      description: 'Maxilar',
      modality: 'CT',
    });
  });
});
