import type { Arch } from '../dentition/arch';
import type { MediaFile } from '../media/mediaFile';
import { type ModelDetails, modelDetailsSchema } from '../mesh/modelDetails';

/** An imported STL file whose details are valid. */
export interface Scan extends MediaFile {
  details: ModelDetails;
}

export function readScan(mediaFile: MediaFile): Scan | null {
  if (mediaFile.kind !== 'stl' || mediaFile.status !== 'ready') return null;
  const details = modelDetailsSchema.safeParse(mediaFile.details).data;
  return details ? { ...mediaFile, details } : null;
}

export function readScans(mediaFiles: MediaFile[]): Scan[] {
  return mediaFiles.flatMap((mediaFile) => readScan(mediaFile) ?? []);
}

const MS_PER_HOUR = 3_600_000;

function splitWords({ displayName }: Scan): string[] {
  return displayName.toLowerCase().split(/[\s._-]+/);
}

/** Returns the scans of the other arch: nearest to `scan` in import time first, then in name. */
export function listOpposingScans(scan: Scan, scans: Scan[]): Scan[] {
  const { arch } = scan.details;
  const getIntervalHours = ({ importedAt }: Scan): number =>
    Math.round(Math.abs(Date.parse(importedAt) - Date.parse(scan.importedAt)) / MS_PER_HOUR);
  const countSharedWords = (other: Scan): number =>
    splitWords(other).filter((word) => splitWords(scan).includes(word)).length;
  return scans
    .filter(({ id, details }) => id !== scan.id && arch && details.arch && details.arch !== arch)
    .sort(
      (a, b) =>
        getIntervalHours(a) - getIntervalHours(b) || countSharedWords(b) - countSharedWords(a),
    );
}

export type ArchScans = Partial<Record<Arch, Scan>>;

/** Pairs `preferredScan`, or else the first scan with a marked arch, with its opposing scan. */
export function suggestArchScans(scans: Scan[], preferredScan?: Scan): ArchScans {
  const scan = preferredScan ?? scans.find(({ details }) => details.arch);
  const candidates = scan ? [scan, ...listOpposingScans(scan, scans)] : [];
  return {
    upper: candidates.find(({ details }) => details.arch === 'upper'),
    lower: candidates.find(({ details }) => details.arch === 'lower'),
  };
}
