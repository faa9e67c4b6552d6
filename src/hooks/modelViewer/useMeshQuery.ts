import type { Mesh } from '@/domain/mesh/mesh';
import type { Scan } from '@/domain/scan/scan';
import { useServiceContext } from '@/providers/servicesContext';
import { loadModel } from '@/services/models/loadModel';

import { type ProgressQuery, useProgressQuery } from '../viewer/useProgressQuery';

/** Loads nothing while `scan` is undefined. */
export function useMeshQuery(scan: Scan | undefined): ProgressQuery<Mesh> {
  const { fileStore } = useServiceContext();
  return useProgressQuery(
    ['mesh', scan?.id],
    scan ? (reportProgress) => loadModel(fileStore, scan, reportProgress) : null,
  );
}
