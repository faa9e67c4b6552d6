import {
  buildArchive,
  exportArchiveBytes,
  restoreArchiveBytes,
} from '../../../test/builders/archives';
import { buildMeasurement } from '../../../test/builders/records';
import { buildMultiFrameImage } from '../../../test/builders/studies';
import { attachStudy } from '../../../test/builders/studyFiles';
import { createFakeServiceContext } from '../../../test/fakes/createFakeServiceContext';
import { flipSeries } from '../studies/flipSeries';

describe('restoring a tooth that was cleared and measured again', () => {
  it('keeps only the newer measurement', async () => {
    const { source, patient, mediaFile, measurement } = await buildArchive();
    const { repository } = source;
    await repository.saveRecords({ measurements: [{ ...measurement, fieldId: '11' }] });
    const archiveBytes = await exportArchiveBytes(source, patient);
    const newer = buildMeasurement(mediaFile.id, {
      fieldId: '11',
      updatedAt: '2030-01-01T00:00:00.000Z',
    });
    await repository.deleteMeasurement(measurement.id);
    await repository.saveRecords({ measurements: [newer] });

    await restoreArchiveBytes(source, archiveBytes);

    expect(await repository.listMeasurements(mediaFile.id)).toEqual([newer]);
  });
});

describe('restoring a series from z = 0 to 4 mm with a measurement at z = 1 mm', () => {
  let source, mediaFile, patient, measurement;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2026-05-01') });
    source = createFakeServiceContext();
    mediaFile = await attachStudy(source, [buildMultiFrameImage(5)]);
    patient = await source.repository.getPatient(mediaFile.patientId);
    measurement = buildMeasurement(mediaFile.id, { pointA: [0, 0, 1], pointB: [1, 0, 1] });
    jest.setSystemTime(new Date('2026-05-02'));
  });

  afterEach(() => jest.useRealTimers());

  it('mirrors an archived measurement when the series was flipped after the export', async () => {
    await source.repository.saveRecords({ measurements: [measurement] });
    const archiveBytes = await exportArchiveBytes(source, patient);
    await source.repository.deleteMeasurement(measurement.id);
    await flipSeries(source, mediaFile);

    await restoreArchiveBytes(source, archiveBytes);

    expect(await source.repository.listMeasurements(mediaFile.id)).toMatchObject([
      { pointA: [0, 0, 3] },
    ]);
  });

  it('mirrors an existing measurement when the archive flips the series', async () => {
    const target = createFakeServiceContext();
    await restoreArchiveBytes(target, await exportArchiveBytes(source, patient));
    await target.repository.saveRecords({ measurements: [measurement] });
    await flipSeries(source, mediaFile);

    await restoreArchiveBytes(target, await exportArchiveBytes(source, patient));

    expect(await target.repository.listMeasurements(mediaFile.id)).toMatchObject([
      { pointA: [0, 0, 3] },
    ]);
  });
});
