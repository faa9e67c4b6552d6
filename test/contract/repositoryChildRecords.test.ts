import { REPOSITORY_IMPLEMENTATIONS } from './repositoryImplementations';
import {
  buildAnalysisRecord,
  buildMeasurement,
  buildMediaFile,
  buildPatient,
} from '../builders/records';

const LATER = '2026-12-01T00:00:00.000Z';

const patient = buildPatient();
const analysis = buildAnalysisRecord(patient.id, {
  inputs: { widths: [{ fdi: 11, widthMm: 8.5 }] },
});
const mediaFile = buildMediaFile(patient.id, {
  sizeBytes: 3_000_000_000,
  details: { arch: 'upper' },
});
const measurement = buildMeasurement(mediaFile.id, { pointA: [0.1, -2.25, 1e-7] });
const CHILD_RECORDS = {
  analyses: [analysis],
  mediaFiles: [mediaFile],
  measurements: [measurement],
};
const NO_CHILD_RECORDS = { analyses: [], mediaFiles: [], measurements: [] };

describe.each(REPOSITORY_IMPLEMENTATIONS)(
  '$name Repository: child records',
  ({ openRepository }) => {
    let repository;
    beforeEach(async () => {
      repository = await openRepository();
      await repository.saveRecords({ patients: [patient], ...CHILD_RECORDS });
    });

    const listChildRecords = async () => ({
      analyses: await repository.listAnalyses(patient.id),
      mediaFiles: await repository.listMediaFiles(patient.id),
      measurements: await repository.listMeasurements(mediaFile.id),
    });

    it('lists saved records unchanged', async () => {
      expect(await listChildRecords()).toEqual(CHILD_RECORDS);
    });

    it.each([
      ['getAnalysis', analysis],
      ['getMediaFile', mediaFile],
    ])('returns a record from %s', async (methodName, record) => {
      expect(await repository[methodName](record.id)).toEqual(record);
    });

    it('keeps child records when their parents are updated', async () => {
      await repository.saveRecords({ patients: [patient], mediaFiles: [mediaFile] });

      expect(await listChildRecords()).toEqual(CHILD_RECORDS);
    });

    it('lists the newest analysis first', async () => {
      const newerAnalysis = buildAnalysisRecord(patient.id, { createdAt: LATER });
      await repository.saveRecords({ analyses: [newerAnalysis] });

      expect(await repository.listAnalyses(patient.id)).toEqual([newerAnalysis, analysis]);
    });

    it('lists the largest series of the newest import first', async () => {
      const scout = buildMediaFile(patient.id, { importedAt: LATER, sliceCount: 1 });
      const volume = buildMediaFile(patient.id, { importedAt: LATER, sliceCount: 120 });
      await repository.saveRecords({ mediaFiles: [scout, volume] });

      expect(await repository.listMediaFiles(patient.id)).toEqual([volume, scout, mediaFile]);
    });

    it('lists the files that have one status', async () => {
      const importingFile = buildMediaFile(patient.id, { status: 'importing' });
      await repository.saveRecords({ mediaFiles: [importingFile] });

      expect(await repository.listAllMediaFiles('importing')).toEqual([importingFile]);
    });

    it('excludes only the ids of ready files', async () => {
      const failedFile = buildMediaFile(patient.id, { status: 'failed' });
      await repository.saveRecords({ mediaFiles: [failedFile] });

      const fileIds = await repository.excludeReadyFileIds([
        mediaFile.id,
        failedFile.id,
        'unknown',
      ]);

      expect(fileIds).toEqual([failedFile.id, 'unknown']);
    });

    it('sums sizeBytes past 32 bits', async () => {
      await repository.saveRecords({
        mediaFiles: [buildMediaFile(patient.id, { sizeBytes: 2_000_000_001 })],
      });

      expect(await repository.getStorageUsedBytes()).toBe(5_000_000_001);
    });

    it.each([
      ['deletePatient', patient.id, NO_CHILD_RECORDS],
      ['deleteAllRecords', undefined, NO_CHILD_RECORDS],
      ['deleteAnalysis', analysis.id, { ...CHILD_RECORDS, analyses: [] }],
      ['deleteMediaFile', mediaFile.id, { ...NO_CHILD_RECORDS, analyses: [analysis] }],
      ['deleteMeasurement', measurement.id, { ...CHILD_RECORDS, measurements: [] }],
    ])('cascades %s to dependent records only', async (methodName, id, expected) => {
      await repository[methodName](id);

      expect(await listChildRecords()).toEqual(expected);
    });

    it("keeps another patient's files when a patient is deleted", async () => {
      const otherPatient = buildPatient();
      await repository.saveRecords({
        patients: [otherPatient],
        mediaFiles: [buildMediaFile(otherPatient.id)],
      });
      await repository.deletePatient(otherPatient.id);

      expect(await repository.listAllMediaFiles()).toEqual([mediaFile]);
    });

    it('rolls back a batch that contains a record without a parent', async () => {
      const batch = { patients: [buildPatient()], measurements: [buildMeasurement('unknown')] };

      await expect(repository.saveRecords(batch)).rejects.toThrow();
      expect(await repository.countPatients()).toBe(1);
    });

    it('commits a batch that runs concurrently with a failing batch', async () => {
      await Promise.allSettled([
        repository.saveRecords({ analyses: [buildAnalysisRecord('unknown')] }),
        repository.saveRecords({ patients: [buildPatient()] }),
      ]);

      expect(await repository.countPatients()).toBe(2);
    });
  },
);
