import { ARCHES } from '@/domain/dentition/arch';
import type { ArchScans, Scan } from '@/domain/scan/scan';

import { updateMediaFile } from '../files/updateMediaFile';
import type { ServiceContext } from '../ServiceContext';

/** Saves the arch for which each scan was chosen, and returns the scans with that arch. */
export async function markScanArches(
  context: ServiceContext,
  archScans: ArchScans,
): Promise<Scan[]> {
  const markedScans: Scan[] = [];
  for (const arch of ARCHES) {
    const scan = archScans[arch];
    if (!scan) continue;
    const details = { ...scan.details, arch };
    if (scan.details.arch !== arch) await updateMediaFile(context, scan.id, { details });
    markedScans.push({ ...scan, details });
  }
  return markedScans;
}
