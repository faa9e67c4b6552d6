import { TaskCancelledError } from '@/domain/task/progress';

import {
  buildArchive,
  exportArchiveBytes,
  NO_DATA,
  readAllData,
  restoreArchiveBytes,
} from '../../../test/builders/archives';
import { buildPatient } from '../../../test/builders/records';
import { createFakeServiceContext } from '../../../test/fakes/createFakeServiceContext';

function editAllRecords({ source, patient, analysis, mediaFile, measurement }) {
  const updatedAt = '2026-06-01T08:00:00.000Z';
  return source.repository.saveRecords({
    patients: [{ ...patient, name: 'Ana Lima', updatedAt }],
    analyses: [{ ...analysis, inputs: { widths: [] }, updatedAt }],
    mediaFiles: [{ ...mediaFile, displayName: 'Initial', updatedAt }],
    measurements: [{ ...measurement, label: 'Intermolar', updatedAt }],
  });
}

let target;

beforeEach(() => {
  target = createFakeServiceContext();
});

describe('restoring a patient', () => {
  it('reproduces every record and file on an empty device', async () => {
    const { source, archiveBytes } = await buildArchive();
    await restoreArchiveBytes(target, archiveBytes);
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('changes nothing when it is repeated', async () => {
    const { source, archiveBytes } = await buildArchive({ chartNumber: '7' });
    await restoreArchiveBytes(target, archiveBytes);
    expect(await restoreArchiveBytes(target, archiveBytes)).toBe('unchanged');
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('keeps records that are newer than the archive', async () => {
    const seeded = await buildArchive();
    await editAllRecords(seeded);
    const expected = await readAllData(seeded.source);
    await restoreArchiveBytes(seeded.source, seeded.archiveBytes);
    expect(await readAllData(seeded.source)).toEqual(expected);
  });

  it('updates records that are older than the archive', async () => {
    const seeded = await buildArchive({ chartNumber: '7' });
    await restoreArchiveBytes(target, seeded.archiveBytes);
    await editAllRecords(seeded);
    await restoreArchiveBytes(target, await exportArchiveBytes(seeded.source, seeded.patient));
    expect(await readAllData(target)).toEqual(await readAllData(seeded.source));
  });

  it('replaces a stored file that has gone missing', async () => {
    const { source, mediaFile, archiveBytes } = await buildArchive();
    const expected = await readAllData(source);
    await source.fileStore.deletePath(`${mediaFile.path}/original.stl`);
    await restoreArchiveBytes(source, archiveBytes);
    expect(await readAllData(source)).toEqual(expected);
  });

  it('leaves nothing when it is cancelled during the last file', async () => {
    const { archiveBytes } = await buildArchive();
    const reportProgress = async (fraction) => {
      if (fraction > 0.9) throw new TaskCancelledError();
    };
    expect(await restoreArchiveBytes(target, archiveBytes, { reportProgress })).toBe('cancelled');
    expect(await readAllData(target)).toEqual(NO_DATA);
  });
});

describe('restoring an archive without files', () => {
  it('marks each media file as not in the archive', async () => {
    const { source, patient, mediaFile } = await buildArchive();
    const archiveBytes = await exportArchiveBytes(source, patient, { includesFiles: false });
    expect(await restoreArchiveBytes(target, archiveBytes)).toBe('restored_without_files');
    expect(await target.repository.getMediaFile(mediaFile.id)).toMatchObject({
      status: 'failed',
      error: 'not_in_archive',
      sizeBytes: 0,
    });
  });

  it.each(['before', 'after'])('loses nothing %s an older archive with files', async (order) => {
    const seeded = await buildArchive();
    await editAllRecords(seeded);
    const newerBytes = await exportArchiveBytes(seeded.source, seeded.patient, {
      includesFiles: false,
    });
    const archives =
      order === 'before' ? [newerBytes, seeded.archiveBytes] : [seeded.archiveBytes, newerBytes];
    for (const archiveBytes of archives) await restoreArchiveBytes(target, archiveBytes);
    expect(await readAllData(target)).toEqual(await readAllData(seeded.source));
  });
});

describe('a chart number conflict', () => {
  /** Restores chart "A-1" on a device that has charts "a-1" and "B-2". */
  async function restoreWithResolutions(...resolutions) {
    const { patient, archiveBytes } = await buildArchive({ chartNumber: 'A-1' });
    const patients = ['a-1', 'B-2'].map((chartNumber) => buildPatient({ chartNumber }));
    await target.repository.saveRecords({ patients });
    const resolveConflict = async () => resolutions.shift();
    const outcome = await restoreArchiveBytes(target, archiveBytes, { resolveConflict });
    return { outcome, archiveBytes, patient: await target.repository.getPatient(patient.id) };
  }

  it.each(['C-3', null])('restores the patient with chartNumber %s', async (chartNumber) => {
    const { patient } = await restoreWithResolutions({ chartNumber });
    expect(patient.chartNumber).toBe(chartNumber);
  });

  it('asks again when the new chart number is in use too', async () => {
    const { patient } = await restoreWithResolutions(
      { chartNumber: 'B-2' },
      { chartNumber: 'C-3' },
    );
    expect(patient.chartNumber).toBe('C-3');
  });

  it('skips the patient on request', async () => {
    expect(await restoreWithResolutions(null)).toMatchObject({ outcome: 'skipped', patient: null });
  });

  it('does not recur when the archive is restored again', async () => {
    const { archiveBytes } = await restoreWithResolutions({ chartNumber: 'C-3' });
    expect(await restoreArchiveBytes(target, archiveBytes)).toBe('unchanged');
  });
});
