import { SAMPLE_PATIENTS } from '../../dev/samples/samplePatients';

/** 100 characters, the maximum. */
export const LONG_PATIENT_NAME =
  'Maria Aparecida da Conceição Albuquerque de Vasconcelos Figueiredo Cavalcanti Bittencourt dos Santos';

export const LONG_FILE_NAME =
  'Periapical radiograph of the upper right central incisor, before treatment.dcm';

/** The only texts that a screen may shorten with an ellipsis. */
export const LONG_USER_TEXTS = [
  LONG_PATIENT_NAME,
  LONG_FILE_NAME,
  ...SAMPLE_PATIENTS.flatMap(({ notes }) => notes || []),
];
