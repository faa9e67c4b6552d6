import { zipSync } from 'fflate';

import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';

import { importEachFile } from './dicom.scenario';
import { encodeDicomImage } from '../../dev/encoders/encodeDicomImage';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { compressFrame } from '../builders/compressedFrames';
import { buildImage, buildSlices } from '../builders/studies';

const SIDE = 32;
const SIGNED_PIXELS = Int16Array.from({ length: SIDE * SIDE }, (_, index) =>
  index < 64 ? -1000 : ((index * 397) % 4096) - 1024,
);
const RAMP_PIXELS = Uint8Array.from({ length: SIDE * SIDE }, (_, index) => (index % SIDE) * 8);
const LOSSLESS_NAMES = [
  'implicitLittleEndian',
  'explicitBigEndian',
  'deflated',
  'rle',
  'jpegLosslessFirstOrder',
  'jpegLsLossless',
  'jpeg2000Lossless',
];

async function encodeFile(name, pixels) {
  const frame = { columnCount: SIDE, rowCount: SIDE, pixels };
  const transferSyntaxUid = TRANSFER_SYNTAX[name];
  return encodeDicomImage({
    ...frame,
    transferSyntaxUid,
    fragments: await compressFrame(transferSyntaxUid, frame),
  });
}

describe('DICOM import on Hermes', () => {
  let files;
  let resultsByName;

  beforeAll(async () => {
    files = {
      jpegBaseline: await encodeFile('jpegBaseline', RAMP_PIXELS),
      zip: zipSync({ ...buildSlices(3).reverse() }),
      latin1: buildImage({
        SpecificCharacterSet: 'ISO_IR 100',
        PatientName: Uint8Array.of(0x4a, 0x6f, 0xe3, 0x6f),
      }),
      utf8: buildImage({ PatientName: 'Muñoz^José' }),
      gb18030: buildImage({
        SpecificCharacterSet: 'GB18030',
        PatientName: Uint8Array.of(0xcd, 0xf5),
      }),
    };
    for (const name of LOSSLESS_NAMES) files[name] = await encodeFile(name, SIGNED_PIXELS);
    const scenarioPath = require.resolve('./dicom.scenario');
    const result = await runOnHermes(scenarioPath, 'importEachFile', ...Object.values(files));
    resultsByName = Object.fromEntries(
      Object.keys(files).map((name, index) => [name, result[index]]),
    );
  }, 400_000);

  it('stores the same series as on Node', async () => {
    const nodeResults = await importEachFile(...Object.values(files));
    expect(Object.values(resultsByName)).toEqual(JSON.parse(JSON.stringify(nodeResults)));
  });

  it.each(LOSSLESS_NAMES)('decodes %s to the encoded pixels', (name) => {
    expect(resultsByName[name].values).toEqual([...SIGNED_PIXELS]);
  });

  it('decodes jpegBaseline to within 2 of the encoded pixels', () => {
    const errors = Array.from(RAMP_PIXELS, (pixel, index) =>
      Math.abs(resultsByName.jpegBaseline.values[index] - pixel),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  });

  it('unpacks and sorts a zipped series', () => {
    expect(resultsByName.zip.values).toEqual([2, 2, 2, 2]);
  });

  it.each([
    ['latin1', 'João'],
    ['utf8', 'Muñoz^José'],
    ['gb18030', '王'],
  ])('decodes a %s PatientName', (name, expected) => {
    expect(resultsByName[name].series.details.patientName).toBe(expected);
  });
});
