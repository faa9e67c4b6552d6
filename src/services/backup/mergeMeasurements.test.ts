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

describe('restoring a series from z = 0 to 4 mm that one of two devices has flipped', () => {
  const ARCHIVE_NAMES = ['original', 'originalWithoutFiles', 'flipped', 'flippedWithoutFiles'];
  const EXPECTED_Z_MM = { shared: 3, originalOnly: 4, flippedOnly: 0.5 };
  const archives = {};
  let mediaFile, patient;

  function addMeasurement({ repository }, label, zMm) {
    const fields = { label, pointA: [0, 0, zMm], pointB: [1, 0, zMm] };
    return repository.saveRecords({ measurements: [buildMeasurement(mediaFile.id, fields)] });
  }

  async function addArchives(context, name) {
    archives[name] = await exportArchiveBytes(context, patient);
    archives[`${name}WithoutFiles`] = await exportArchiveBytes(context, patient, {
      includesFiles: false,
    });
  }

  async function restoreInOrder(names, target = createFakeServiceContext()) {
    for (const name of names) await restoreArchiveBytes(target, archives[name]);
    return target;
  }

  async function readZMmByLabel({ repository }) {
    const measurements = await repository.listMeasurements(mediaFile.id);
    return Object.fromEntries(measurements.map(({ label, pointA }) => [label, pointA[2]]));
  }

  beforeAll(async () => {
    jest.useFakeTimers({ now: new Date('2026-05-01') });
    const source = createFakeServiceContext();
    mediaFile = await attachStudy(source, [buildMultiFrameImage(5)]);
    patient = await source.repository.getPatient(mediaFile.patientId);
    await addMeasurement(source, 'shared', 1);

    const other = createFakeServiceContext();
    await restoreArchiveBytes(other, await exportArchiveBytes(source, patient));
    await addMeasurement(other, 'originalOnly', 0);
    await addArchives(other, 'original');

    jest.setSystemTime(new Date('2026-05-02'));
    await flipSeries(source, mediaFile);
    await addMeasurement(source, 'flippedOnly', 0.5);
    await addArchives(source, 'flipped');
  });

  afterAll(() => jest.useRealTimers());

  const orders = ARCHIVE_NAMES.flatMap((first) =>
    ARCHIVE_NAMES.flatMap((second) => ARCHIVE_NAMES.map((third) => [first, second, third])),
  ).filter((names) => new Set(names).size === 3);

  it.each(orders)('mirrors the unflipped measurements after %s, %s and %s', async (...names) => {
    expect(await readZMmByLabel(await restoreInOrder(names))).toEqual(EXPECTED_Z_MM);
  });

  it('mirrors them when a device without the files has merged and exported them', async () => {
    const relay = await restoreInOrder(['originalWithoutFiles', 'flippedWithoutFiles']);
    const target = await restoreInOrder(['flipped']);

    await restoreArchiveBytes(target, await exportArchiveBytes(relay, patient));

    expect(await readZMmByLabel(target)).toEqual(EXPECTED_Z_MM);
  });

  it('mirrors them when files that had gone missing are restored', async () => {
    const target = await restoreInOrder(['original']);
    await target.fileStore.deletePath(mediaFile.path);

    await restoreInOrder(['flippedWithoutFiles', 'original'], target);

    expect(await readZMmByLabel(target)).toEqual(EXPECTED_Z_MM);
  });

  it.each([
    [['originalWithoutFiles', 'flippedWithoutFiles']],
    [['originalWithoutFiles', 'flippedWithoutFiles', 'original']],
  ])('changes nothing when %j is restored again', async (names) => {
    const target = await restoreInOrder(names);

    for (const name of names) {
      expect(await restoreArchiveBytes(target, archives[name])).toBe('unchanged');
    }
  });
});
