import dayjs from 'dayjs';

import type { Arch } from '@/domain/dentition/arch';
import { roundDecimal } from '@/domain/math/rounding';
import type { Patient } from '@/domain/patient/patient';
import type { PickedFile } from '@/interfaces/FilePicker';

import { encodeArchStl } from './arch/encodeArchStl';
import { generateArch } from './arch/generateArch';
import { createJawPhantom, PHANTOM_GRID } from './imaging/jawPhantom';
import {
  generatePanoramicRadiograph,
  RADIOGRAPH_GRID,
  RADIOGRAPH_MAX_VALUE,
} from './imaging/panoramicRadiograph';
import type { DicomAttributes } from '../encoders/encodeDicomDataSet';
import { encodeDicomImage } from '../encoders/encodeDicomImage';
import { createPickedFile } from '../standIns/pickedBlobs';

function toPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return createPickedFile(name, new Blob([bytes.slice()]));
}

function getStudyAttributes({ name, birthDate }: Patient): DicomAttributes {
  return {
    PatientName: name.split(' ').reverse().join('^'),
    PatientBirthDate: birthDate?.replaceAll('-', ''),
    StudyDate: dayjs().subtract(2, 'day').format('YYYYMMDD'),
  };
}

function createScan(name: string, arch: Arch): PickedFile {
  return toPickedFile(name, encodeArchStl(generateArch({ arch })));
}

/** One multi-frame file, because each file costs the browser's file system tens of milliseconds. */
function createCtStudy(patient: Patient): PickedFile {
  const { columnCount, rowCount, sliceCount } = PHANTOM_GRID;
  const [columnSpacingMm, rowSpacingMm, sliceSpacingMm] = PHANTOM_GRID.spacingMm;
  const generateSlice = createJawPhantom();
  const pixels = new Int16Array(columnCount * rowCount * sliceCount);
  for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex++) {
    pixels.set(generateSlice(sliceIndex), sliceIndex * columnCount * rowCount);
  }
  const attributes = {
    ...getStudyAttributes(patient),
    ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
    PixelSpacing: [rowSpacingMm, columnSpacingMm],
    WindowCenter: 800,
    WindowWidth: 3000,
    PerFrameFunctionalGroupsSequence: Array.from({ length: sliceCount }, (_, sliceIndex) => ({
      PlanePositionSequence: [
        { ImagePositionPatient: [0, 0, roundDecimal(sliceIndex * sliceSpacingMm, 3)] },
      ],
    })),
  };
  return toPickedFile(
    'CBCT, both jaws.dcm',
    encodeDicomImage({ columnCount, rowCount, pixels, attributes }),
  );
}

function createRadiograph(patient: Patient): PickedFile {
  const { columnCount, rowCount, spacingMm } = RADIOGRAPH_GRID;
  const attributes = {
    ...getStudyAttributes(patient),
    // Digital X-Ray Image Storage, for presentation.
    SOPClassUID: '1.2.840.10008.5.1.4.1.1.1.1',
    Modality: 'PX',
    BitsStored: 12,
    ImagerPixelSpacing: [spacingMm, spacingMm],
    WindowCenter: RADIOGRAPH_MAX_VALUE / 2,
    WindowWidth: RADIOGRAPH_MAX_VALUE,
  };
  const pixels = generatePanoramicRadiograph();
  return toPickedFile(
    'Panoramic.dcm',
    encodeDicomImage({ columnCount, rowCount, pixels, attributes }),
  );
}

export const SAMPLE_FILE_GENERATORS: ((patient: Patient) => PickedFile)[] = [
  createRadiograph,
  createCtStudy,
  () => createScan('Lower arch.stl', 'lower'),
  () => createScan('Upper arch.stl', 'upper'),
];
