import { strFromU8, unzipSync } from 'fflate';

import { TaskCancelledError } from '@/domain/task/progress';

import { exportPatient } from './exportPatient';
import { buildArchive, exportArchiveBytes } from '../../../test/builders/archives';
import { buildMediaFile } from '../../../test/builders/records';

const readManifest = (archiveBytes) =>
  JSON.parse(strFromU8(unzipSync(archiveBytes)['arcada.json']));

async function runExport({ source, patient }, reportProgress = async () => {}) {
  const deliverArchive = jest.fn();
  const request = { patient, includesFiles: true, deliverArchive };
  return { deliverArchive, ...(await exportPatient(source, request, reportProgress)) };
}

async function addImportingFile({ source, patient }) {
  const mediaFile = buildMediaFile(patient.id, { status: 'importing' });
  await source.repository.saveRecords({ mediaFiles: [mediaFile] });
  return mediaFile;
}

describe('exportPatient', () => {
  it('writes a zip that another reader unpacks to the stored bytes', async () => {
    const { archiveBytes, mediaFile } = await buildArchive();
    expect(unzipSync(archiveBytes)[`files/${mediaFile.id}/mesh.bin`]).toEqual(
      new Uint8Array(100).fill(7),
    );
  });

  it('writes only the manifest when includesFiles is false', async () => {
    const { source, patient } = await buildArchive();
    const archiveBytes = await exportArchiveBytes(source, patient, { includesFiles: false });
    expect(Object.keys(unzipSync(archiveBytes))).toEqual(['arcada.json']);
  });

  it.each(['importing', 'failed'])('leaves out a media file with status %s', async (status) => {
    const { source, patient, mediaFile } = await buildArchive();
    await source.repository.saveRecords({ mediaFiles: [buildMediaFile(patient.id, { status })] });
    const { mediaFiles } = readManifest(await exportArchiveBytes(source, patient));
    expect(mediaFiles.map(({ id }) => id)).toEqual([mediaFile.id]);
  });

  it('sanitizes the file name', async () => {
    const id = '00000000-0000-4000-8000-00001234abcd';
    const { deliverArchive } = await runExport(await buildArchive({ id, name: '../Zé "Lima"' }));
    expect(deliverArchive.mock.calls[0][0].fileName).toBe('Arcada-Zé-Lima-1234abcd.zip');
  });

  it('deletes its staged copy after delivery', async () => {
    const { source } = await buildArchive();
    expect(source.fileStore.getUsedBytes()).toBe(300);
  });

  it('reports a stored file that is missing', async () => {
    const seeded = await buildArchive();
    await seeded.source.fileStore.deletePath(`${seeded.mediaFile.path}/original.stl`);
    expect((await runExport(seeded)).outcome).toBe('saved_with_missing_files');
  });

  it('reports a file that is still importing', async () => {
    const seeded = await buildArchive();
    await addImportingFile(seeded);
    expect((await runExport(seeded)).outcome).toBe('saved_during_import');
  });

  it('reports a file whose import ends after the export has listed the files', async () => {
    const seeded = await buildArchive();
    const mediaFiles = [{ ...(await addImportingFile(seeded)), status: 'ready' }];
    const finishImport = () => seeded.source.repository.saveRecords({ mediaFiles });
    expect((await runExport(seeded, finishImport)).outcome).toBe('saved_during_import');
  });

  it('reports a full disk', async () => {
    const seeded = await buildArchive();
    seeded.source.fileStore.capacityBytes = 400;
    expect((await runExport(seeded)).outcome).toBe('disk_full');
  });

  it('delivers nothing when it is cancelled', async () => {
    const { deliverArchive } = await runExport(await buildArchive(), async (fraction) => {
      if (fraction > 0.5) throw new TaskCancelledError();
    });
    expect(deliverArchive).not.toHaveBeenCalled();
  });
});
