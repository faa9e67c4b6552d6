import { StudyError } from './studyError';

/** The supported transfer syntaxes. */
export const TRANSFER_SYNTAX = {
  implicitLittleEndian: '1.2.840.10008.1.2',
  explicitLittleEndian: '1.2.840.10008.1.2.1',
  deflated: '1.2.840.10008.1.2.1.99',
  explicitBigEndian: '1.2.840.10008.1.2.2',
  jpegBaseline: '1.2.840.10008.1.2.4.50',
  jpegLossless: '1.2.840.10008.1.2.4.57',
  jpegLosslessFirstOrder: '1.2.840.10008.1.2.4.70',
  jpegLsLossless: '1.2.840.10008.1.2.4.80',
  jpegLsNearLossless: '1.2.840.10008.1.2.4.81',
  jpeg2000Lossless: '1.2.840.10008.1.2.4.90',
  jpeg2000: '1.2.840.10008.1.2.4.91',
  rle: '1.2.840.10008.1.2.5',
} as const;

const SUPPORTED_UIDS: string[] = Object.values(TRANSFER_SYNTAX);

/** A deflated data set is inflated as a whole, which leaves its frames uncompressed. */
const UNCOMPRESSED_UIDS: string[] = [
  TRANSFER_SYNTAX.implicitLittleEndian,
  TRANSFER_SYNTAX.explicitLittleEndian,
  TRANSFER_SYNTAX.deflated,
  TRANSFER_SYNTAX.explicitBigEndian,
];

export function isCompressed(transferSyntaxUid: string): boolean {
  return !UNCOMPRESSED_UIDS.includes(transferSyntaxUid);
}

export function assertSupportedTransferSyntax(transferSyntaxUid: string): void {
  if (!SUPPORTED_UIDS.includes(transferSyntaxUid)) {
    throw new StudyError(
      'unsupported_compression',
      `Unsupported transferSyntaxUid ${transferSyntaxUid}`,
    );
  }
}
