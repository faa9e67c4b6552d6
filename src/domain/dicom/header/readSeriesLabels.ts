import { TextDecoder } from '@exodus/bytes/encoding.js';

import { type Attributes, MAX_TEXT_SIZE_BYTES } from './Attributes';
import type { Keyword } from './dictionary';
import { formatPersonName } from '../patientIdentity';
import { type SeriesDetails, seriesDetailsSchema } from '../seriesDetails';

export type SeriesLabels = Pick<
  SeriesDetails,
  'patientName' | 'patientBirthDate' | 'studyDate' | 'description' | 'modality'
>;

/** It also covers ASCII, ISO_IR 100, and exporters that write accents with no character set. */
const DEFAULT_ENCODING = 'windows-1252';

const ENCODINGS = new Map([
  ['ISO_IR 13', 'shift_jis'],
  ['ISO_IR 87', 'iso-2022-jp'],
  ['ISO_IR 101', 'iso-8859-2'],
  ['ISO_IR 109', 'iso-8859-3'],
  ['ISO_IR 110', 'iso-8859-4'],
  ['ISO_IR 126', 'iso-8859-7'],
  ['ISO_IR 127', 'iso-8859-6'],
  ['ISO_IR 138', 'iso-8859-8'],
  ['ISO_IR 144', 'iso-8859-5'],
  ['ISO_IR 148', 'iso-8859-9'],
  ['ISO_IR 149', 'euc-kr'],
  ['ISO_IR 166', 'tis-620'],
  ['ISO_IR 192', 'utf-8'],
  ['ISO_IR 203', 'iso-8859-15'],
  ['GB18030', 'gb18030'],
  ['GBK', 'gbk'],
]);

/** NUL padding and ISO 2022 escape sequences. */
const CONTROL_SEQUENCE_PATTERN = /\0|\x1b[ -/]+[0-~]/g;

function createTextDecoder(attributes: Attributes): TextDecoder {
  const characterSet = attributes.getString('SpecificCharacterSet')?.split('\\').pop() ?? '';
  const encoding = ENCODINGS.get(characterSet.replace('ISO 2022 IR', 'ISO_IR'));
  return new TextDecoder(encoding ?? DEFAULT_ENCODING);
}

function readDate(attributes: Attributes, keyword: Keyword): string | null {
  const date = attributes.getString(keyword)?.replace(/^(\d{4})\D?(\d\d)\D?(\d\d)$/, '$1-$2-$3');
  return seriesDetailsSchema.shape.studyDate.safeParse(date ?? null).data ?? null;
}

export function readSeriesLabels(attributes: Attributes): SeriesLabels {
  const decoder = createTextDecoder(attributes);
  const readText = (keyword: Keyword): string | null => {
    const text = decoder.decode(attributes.getBytes(keyword).subarray(0, MAX_TEXT_SIZE_BYTES));
    return text.replace(CONTROL_SEQUENCE_PATTERN, '').trim() || null;
  };

  // Trailing empty representations are optional, so they are removed.
  const patientName = readText('PatientName')?.replace(/=+$/, '');
  return {
    patientName: patientName && formatPersonName(patientName) ? patientName : null,
    patientBirthDate: readDate(attributes, 'PatientBirthDate'),
    studyDate: readDate(attributes, 'StudyDate'),
    description: readText('SeriesDescription') ?? readText('StudyDescription'),
    modality: attributes.getString('Modality'),
  };
}
