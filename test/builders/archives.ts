import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportPatient } from '@/services/backup/exportPatient';
import { restoreArchives } from '@/services/backup/restoreArchives';

import { buildAnalysisRecord, buildMeasurement, buildMediaFile, buildPatient } from './records';
import { createFakeServiceContext } from '../fakes/createFakeServiceContext';

export const RESTORE_CALLBACKS = {
  reportProgress: async () => {},
  resolveConflict: async () => null,
};

/** Stores a patient with an analysis, and a media file of 300 bytes that has a measurement. */
export async function seedPatient(context, patientOverrides = {}) {
  const patient = buildPatient({
    birthDate: '2012-10-01',
    notes: 'Mordida\n“cruzada”',
    ...patientOverrides,
  });
  const analysis = buildAnalysisRecord(patient.id, {
    inputs: { widths: [{ fdi: 11, widthMm: 8.5 }] },
  });
  const mediaFile = buildMediaFile(patient.id, { sizeBytes: 300, details: { arch: 'upper' } });
  const measurement = buildMeasurement(mediaFile.id);
  await context.repository.saveRecords({
    patients: [patient],
    analyses: [analysis],
    mediaFiles: [mediaFile],
    measurements: [measurement],
  });
  context.fileStore.files.set(`${mediaFile.path}/original.stl`, Uint8Array.from(Array(200).keys()));
  context.fileStore.files.set(`${mediaFile.path}/mesh.bin`, new Uint8Array(100).fill(7));
  return { patient, analysis, mediaFile, measurement };
}

export async function exportArchiveBytes(context, patient, { includesFiles = true } = {}) {
  let archiveBytes;
  const deliverArchive = async ({ path }) => {
    archiveBytes = context.fileStore.files.get(path);
  };
  await exportPatient(context, { patient, includesFiles, deliverArchive }, async () => {});
  return archiveBytes;
}

/** Seeds a patient on a new device, `source`, and exports them. */
export async function buildArchive(patientOverrides = {}) {
  const source = createFakeServiceContext();
  const records = await seedPatient(source, patientOverrides);
  return { ...records, source, archiveBytes: await exportArchiveBytes(source, records.patient) };
}

/** Zips the archive again, with deflate, after `edit` has changed its manifest or its entries. */
export function editArchive(archiveBytes, edit) {
  const entries = unzipSync(archiveBytes);
  const manifest = JSON.parse(strFromU8(entries['arcada.json']));
  edit(manifest, entries);
  return zipSync({ ...entries, 'arcada.json': strToU8(JSON.stringify(manifest)) });
}

/** Returns the outcome. */
export async function restoreArchiveBytes(context, archiveBytes, callbacks = {}) {
  const file = context.fileStore.createPickedFile('Archive.zip', archiveBytes);
  const [result] = await restoreArchives(context, [file], { ...RESTORE_CALLBACKS, ...callbacks });
  return result.outcome;
}

/** Returns every record and file of a device, for comparison with another. */
export async function readAllData({ repository, fileStore }) {
  const listChildren = async (parents, methodName) =>
    (await Promise.all(parents.map(({ id }) => repository[methodName](id)))).flat();
  const patients = await repository.listPatients({ searchText: '', offset: 0, limit: 100 });
  const mediaFiles = await listChildren(patients, 'listMediaFiles');
  return {
    patients,
    mediaFiles,
    analyses: await listChildren(patients, 'listAnalyses'),
    measurements: await listChildren(mediaFiles, 'listMeasurements'),
    files: new Map(fileStore.files),
  };
}

export const NO_DATA = {
  patients: [],
  mediaFiles: [],
  analyses: [],
  measurements: [],
  files: new Map(),
};
