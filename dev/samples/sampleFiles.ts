import dayjs from 'dayjs';

import type { Arch } from '@/domain/dentition/arch';
import type { Patient } from '@/domain/patient/patient';
import type { PickedEntry, PickedFile } from '@/interfaces/FilePicker';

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
import { encodeDicomSeries } from '../encoders/encodeDicomSeries';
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

function createScan(name: string, arch: Arch): PickedEntry {
  return toPickedFile(name, encodeArchStl(generateArch({ arch })));
}

function createCtStudy(patient: Patient): PickedEntry {
  const files = encodeDicomSeries({
    ...PHANTOM_GRID,
    getPixels: createJawPhantom(),
    getAttributes: () => ({ ...getStudyAttributes(patient), WindowCenter: 800, WindowWidth: 3000 }),
  }).map((bytes, sliceIndex) => toPickedFile(`${sliceIndex}.dcm`, bytes));
  return { kind: 'directory', name: 'CBCT, both jaws', listEntries: async () => files };
}

function createRadiograph(patient: Patient): PickedEntry {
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

export const SAMPLE_FILE_GENERATORS: ((patient: Patient) => PickedEntry)[] = [
  createRadiograph,
  createCtStudy,
  () => createScan('Lower arch.stl', 'lower'),
  () => createScan('Upper arch.stl', 'upper'),
];
