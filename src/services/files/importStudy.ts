import { hasIdentityConflict } from '@/domain/dicom/patientIdentity';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import { joinDetails } from '@/helpers/joinDetails';

import { deleteUnreferencedPaths } from './deleteUnreferencedPaths';
import type { ImportTask, StoredMedia } from './importTask';
import { type StoredSeries, storeStudy } from '../studies/storeStudy';
import { waitUnlessCancelled } from '../task/waitUnlessCancelled';
import type { StagedFile } from '../unpacking/ImportStaging';

/** Asks once about each identity that differs from the patient's, since an export can mix people. */
async function selectAcceptedSeries(
  { patient, callbacks, signal, reportStage }: ImportTask,
  allSeries: StoredSeries[],
): Promise<StoredSeries[]> {
  const getIdentity = ({ details }: StoredSeries): string =>
    `${details.patientName} ${details.patientBirthDate}`;
  const seriesByIdentity = new Map(allSeries.map((series) => [getIdentity(series), series]));
  for (const [identity, { details }] of seriesByIdentity) {
    if (!hasIdentityConflict(details, patient)) continue;
    await reportStage('waiting', 0);
    const isConfirmed = await waitUnlessCancelled(signal, callbacks.confirmIdentity(details));
    if (!isConfirmed) seriesByIdentity.delete(identity);
  }
  return allSeries.filter((series) => seriesByIdentity.has(getIdentity(series)));
}

/** Returns the series in `files` that belong to the patient, and deletes the others. */
export async function importStudy(task: ImportTask, files: StagedFile[]): Promise<StoredMedia[]> {
  const { context, record, staging, reportStage } = task;
  const allSeries = await storeStudy(context, { staging, files }, reportStage);

  let acceptedSeries: StoredSeries[] = [];
  try {
    acceptedSeries = await selectAcceptedSeries(task, allSeries);
  } finally {
    const rejectedSeries = allSeries.filter((series) => !acceptedSeries.includes(series));
    const directories = rejectedSeries.map(({ fileId }) => getMediaDirectory(fileId));
    await deleteUnreferencedPaths(context.fileStore, directories);
  }

  const isNamedAfterSlice = files.length > 1 && files[0].name === record.displayName;
  function getDisplayName(description: string | null, index: number): string {
    if (description && (isNamedAfterSlice || description === record.displayName))
      return description;
    const suffix = acceptedSeries.length > 1 && (description ?? String(index + 1));
    return joinDetails([record.displayName, suffix]);
  }

  return acceptedSeries.map(({ fileId, sliceCount, details }, index) => ({
    id: fileId,
    kind: 'dicom_series',
    displayName: getDisplayName(details.description, index),
    sliceCount,
    details,
  }));
}
