import { type FieldLengths, toFieldLengths } from '@/domain/analysis/analysisField';
import { ALL_TEETH, QUADRANTS } from '@/domain/dentition/tooth';
import type { PatientFields } from '@/domain/patient/patient';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';

import { TEETH } from './anatomy/dentition';

interface SampleAnalysis {
  type: AnalysisType;
  daysAgo: number;
  lengthsMm: FieldLengths;
}

interface SamplePatient extends Omit<PatientFields, 'birthDate'> {
  age: { years: number; months: number };
  analyses: SampleAnalysis[];
}

/** Each arch runs from the patient's right first molar to the left one. */
function createDentition(upperWidthsMm: number[], lowerWidthsMm: number[]): FieldLengths {
  const widthsMm = [...upperWidthsMm, ...lowerWidthsMm];
  return toFieldLengths(ALL_TEETH.map((fdi, index) => ({ fdi, widthMm: widthsMm[index] })));
}

/** `spacesMm` is in the order of QUADRANTS. */
function addMoyersSpaces(widths: FieldLengths, spacesMm: number[]): FieldLengths {
  const spaces = QUADRANTS.map((quadrant, index) => [`moyersSpace.${quadrant}`, spacesMm[index]]);
  return { ...widths, ...Object.fromEntries(spaces) };
}

const SCANNED_TEETH = toFieldLengths([...TEETH.upper, ...TEETH.lower]);
const CALIPER_TEETH = createDentition(
  [10.3, 6.7, 7.1, 7.9, 6.3, 8.7, 8.9, 6.5, 8.1, 7.0, 6.8, 10.5],
  [10.8, 7.0, 7.1, 6.7, 6.0, 5.3, 5.5, 5.8, 6.9, 6.9, 7.2, 11.0],
);
const LARGE_TEETH = createDentition(
  [11.0, 7.2, 7.6, 8.3, 7.3, 9.3, 9.2, 7.2, 8.4, 7.5, 7.2, 11.1],
  [11.7, 7.7, 7.6, 7.3, 6.3, 5.7, 5.7, 6.3, 7.2, 7.6, 7.8, 11.6],
);
const SMALL_TEETH = createDentition(
  [10.0, 6.4, 6.7, 7.6, 6.6, 8.4, 8.4, 6.5, 7.6, 6.8, 6.4, 9.9],
  [10.6, 6.8, 6.7, 6.3, 5.4, 4.9, 4.9, 5.5, 6.4, 6.6, 6.8, 10.5],
);
const AVERAGE_TEETH = createDentition(
  [10.4, 6.8, 7.1, 7.9, 6.8, 8.7, 8.7, 6.7, 7.8, 7.1, 6.7, 10.4],
  [11.0, 7.2, 7.1, 6.8, 5.9, 5.3, 5.3, 5.9, 6.8, 7.1, 7.2, 11.1],
);

/** The first patient also receives the generated files. */
export const SAMPLE_PATIENTS: SamplePatient[] = [
  {
    name: 'Sample Adolescent',
    chartNumber: '2041',
    age: { years: 14, months: 3 },
    sex: 'F',
    notes: 'Small upper laterals. Check the anterior ratio before planning stripping.',
    analyses: [
      { type: 'bolton', daysAgo: 0, lengthsMm: SCANNED_TEETH },
      { type: 'wolford', daysAgo: 0, lengthsMm: SCANNED_TEETH },
      { type: 'bolton', daysAgo: 313, lengthsMm: CALIPER_TEETH },
      {
        type: 'moyers',
        daysAgo: 1974,
        lengthsMm: addMoyersSpaces(SCANNED_TEETH, [23.1, 22.8, 21.7, 20.8]),
      },
    ],
  },
  {
    name: 'Sample Mixed Dentition',
    chartNumber: '2038',
    age: { years: 8, months: 11 },
    sex: 'M',
    notes: 'Early loss of 75. Consider a lingual arch.',
    analyses: [
      {
        type: 'moyers',
        daysAgo: 1,
        lengthsMm: addMoyersSpaces(AVERAGE_TEETH, [23.4, 22.6, 22.1, 19.8]),
      },
    ],
  },
  {
    name: 'Sample Crowding',
    chartNumber: '1987',
    age: { years: 16, months: 0 },
    sex: 'M',
    notes: 'Large teeth in both arches.',
    analyses: [
      { type: 'bolton', daysAgo: 3, lengthsMm: LARGE_TEETH },
      {
        type: 'moyers',
        daysAgo: 2560,
        lengthsMm: addMoyersSpaces(LARGE_TEETH, [21.2, 21.5, 20.4, 20.1]),
      },
    ],
  },
  {
    name: 'Sample Surgical',
    chartNumber: '1902',
    age: { years: 27, months: 5 },
    sex: 'F',
    notes: 'Class III. Presurgical work-up.',
    analyses: [{ type: 'wolford', daysAgo: 5, lengthsMm: CALIPER_TEETH }],
  },
  {
    name: 'Sample Spacing',
    chartNumber: '1876',
    age: { years: 12, months: 7 },
    sex: 'F',
    notes: null,
    analyses: [{ type: 'bolton', daysAgo: 22, lengthsMm: SMALL_TEETH }],
  },
  {
    name: 'Sample Retention',
    chartNumber: '1733',
    age: { years: 19, months: 2 },
    sex: 'M',
    notes: 'Bonded lower retainer.',
    analyses: [{ type: 'bolton', daysAgo: 29, lengthsMm: AVERAGE_TEETH }],
  },
  {
    name: 'Sample Adult',
    chartNumber: '1690',
    age: { years: 41, months: 9 },
    sex: 'unspecified',
    notes: null,
    analyses: [],
  },
];
