import { DuplicateChartNumberError } from '@/domain/patient/chartNumber';

import { REPOSITORY_IMPLEMENTATIONS } from './repositoryImplementations';
import {
  buildAnalysisRecord,
  buildMeasurement,
  buildMediaFile,
  buildPatient,
} from '../builders/records';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2026-12-01T00:00:00.000Z';

describe.each(REPOSITORY_IMPLEMENTATIONS)('$name Repository: patients', ({ openRepository }) => {
  let repository;
  beforeEach(async () => {
    repository = await openRepository();
  });

  const listPatients = (query = {}) =>
    repository.listPatients({ searchText: '', offset: 0, limit: 50, ...query });
  const listNames = async (query = {}) => (await listPatients(query)).map(({ name }) => name);

  it('returns a saved patient unchanged', async () => {
    const patient = buildPatient({
      name: `Zé "O'Neil"'); DROP TABLE patients; --`,
      chartNumber: '0042',
      birthDate: '2012-10-09',
      sex: 'M',
      notes: 'First line\nSecond line',
    });
    await repository.saveRecords({ patients: [patient] });

    expect(await repository.getPatient(patient.id)).toEqual(patient);
  });

  it('returns null for an unknown patientId', async () => {
    expect(await repository.getPatient('unknown')).toBeNull();
  });

  it('rejects a chartNumber that differs only in case and surrounding spaces', async () => {
    await repository.saveRecords({ patients: [buildPatient({ chartNumber: 'Ç-12' })] });

    await expect(
      repository.saveRecords({ patients: [buildPatient({ chartNumber: ' ç-12 ' })] }),
    ).rejects.toThrow(DuplicateChartNumberError);
  });

  it('updates a patient who keeps their chartNumber', async () => {
    const patient = buildPatient({ chartNumber: 'A1' });
    await repository.saveRecords({ patients: [patient] });
    await repository.saveRecords({ patients: [{ ...patient, name: 'Renamed' }] });

    expect(await listNames()).toEqual(['Renamed']);
  });

  it('stores several patients without a chartNumber', async () => {
    await repository.saveRecords({ patients: [buildPatient(), buildPatient()] });

    expect(await repository.countPatients()).toBe(2);
  });

  it('finds a patient by a case-folded chartNumber', async () => {
    const patient = buildPatient({ chartNumber: 'AB-1' });
    await repository.saveRecords({ patients: [patient] });

    expect(await repository.findPatientByChartNumber('ab-1')).toEqual(patient);
  });

  it.each([
    ['JOAO', ['João Conceição']],
    ['conceicao  joão', ['João Conceição']],
    ['b-20', ["Iñaki D'Ávila"]],
    ['#AB', ["Iñaki D'Ávila"]],
    ['d’avila', ["Iñaki D'Ávila"]],
    ['%', []],
  ])('matches searchText %j', async (searchText, expectedNames) => {
    await repository.saveRecords({
      patients: [
        buildPatient({ name: 'João Conceição' }),
        buildPatient({ name: "Iñaki D'Ávila", chartNumber: 'AB-2041' }),
      ],
    });

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });

  it('pages patients by most recent activity', async () => {
    const patients = ['2021', '2024', '2022', '2023'].map((year) =>
      buildPatient({ name: year, updatedAt: `${year}-01-01T00:00:00.000Z` }),
    );
    await repository.saveRecords({ patients });

    expect(await listNames({ offset: 1, limit: 2 })).toEqual(['2023', '2022']);
  });

  describe('lastActivityAt', () => {
    const patient = buildPatient();
    const mediaFile = buildMediaFile(patient.id);
    beforeEach(() => repository.saveRecords({ patients: [patient], mediaFiles: [mediaFile] }));

    it.each([
      ['patients', patient],
      ['analyses', buildAnalysisRecord(patient.id)],
      ['mediaFiles', mediaFile],
      ['measurements', buildMeasurement(mediaFile.id)],
    ])('follows a write to %s', async (tableName, record) => {
      await repository.saveRecords({ [tableName]: [{ ...record, updatedAt: LATER }] });

      expect((await listPatients())[0].lastActivityAt).toBe(LATER);
    });

    it('does not decrease when an older record is saved', async () => {
      await repository.saveRecords({
        analyses: [buildAnalysisRecord(patient.id, { updatedAt: EARLIER })],
      });

      expect((await listPatients())[0].lastActivityAt).toBe(patient.updatedAt);
    });
  });
});
