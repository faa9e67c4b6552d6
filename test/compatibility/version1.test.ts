import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openSqliteRepository } from '@/database/openSqliteRepository';
import { getVoxelPositionMm } from '@/domain/dicom/seriesGeometry';
import { intersectMesh } from '@/domain/mesh/intersectMesh';
import { modelDetailsSchema } from '@/domain/mesh/modelDetails';
import { readAnalysis } from '@/helpers/analyses/analysis';
import { recoverStorage } from '@/services/files/recoverStorage';
import { loadModel } from '@/services/models/loadModel';
import { openSeries } from '@/services/studies/openSeries';

import { readAllData, restoreArchiveBytes } from '../builders/archives';
import { createSequentialId } from '../fakes/createFakeServiceContext';
import { createSqlJsConnection } from '../fakes/createSqlJsConnection';
import { FakeFileStore } from '../fakes/FakeFileStore';

const resolveFixture = (relativePath) => path.join(__dirname, 'v1', relativePath);
const readFixture = (relativePath) => new Uint8Array(readFileSync(resolveFixture(relativePath)));
const listFixtures = (directory) =>
  readdirSync(resolveFixture(directory)).map((name) => `${directory}/${name}`);

async function launchApp(fileStore, databaseBytes?) {
  const repository = await openSqliteRepository(await createSqlJsConnection(databaseBytes));
  const context = { repository, fileStore, createId: createSequentialId };
  await recoverStorage(context);
  return context;
}

function openInstallation() {
  const fileStore = new FakeFileStore();
  for (const filePath of listFixtures('media').flatMap(listFixtures)) {
    fileStore.files.set(filePath, readFixture(filePath));
  }
  return launchApp(fileStore, readFixture('arcada.db'));
}

async function restoreArchive() {
  const context = await launchApp(new FakeFileStore());
  await restoreArchiveBytes(context, readFixture('archive.zip'));
  return context;
}

describe.each([
  ['database and stored files', openInstallation],
  ['archive', restoreArchive],
])('the version 1 %s', (_description, openContext) => {
  let context;
  let data;
  const getMediaFile = (kind) => data.mediaFiles.find((mediaFile) => mediaFile.kind === kind);

  beforeAll(async () => {
    context = await openContext();
    data = await readAllData(context);
  });

  it('gives the patient', () => {
    expect(data.patients).toMatchObject([
      {
        name: 'Inês Araújo',
        chartNumber: 'A-2041',
        birthDate: '2012-10-01',
        sex: 'F',
        notes: 'Generated patient.\nSecond line.',
      },
    ]);
  });

  it.each([
    ['moyers', { incisorSum: 22.7, predictedUpper: 22.3, predictedLower: 21.9 }],
    ['archLength', { upper: { available: 74, required: 77.9, discrepancy: -3.9 }, lower: null }],
    ['bolton', { anteriorRatio: 77.92, overallRatio: 91.27 }],
    [
      'wolford',
      { rows: expect.arrayContaining([expect.objectContaining({ fdi: 11, measured: 8.4 })]) },
    ],
  ])('gives the inputs and results of the %s analysis', (type, results) => {
    const analysis = readAnalysis(data.analyses.find((record) => record.type === type));
    expect(analysis).toMatchObject({ results, values: { lengthsMm: { 'tooth.41': 5.1 } } });
  });

  it('gives the surface of the model', async () => {
    const mesh = await loadModel(context.fileStore, getMediaFile('stl'), async () => {});
    expect(intersectMesh(mesh, [10, 15, 20], [0, 0, -1]).point[2]).toBeCloseTo(5);
  });

  it('gives the details of the model', () => {
    expect(modelDetailsSchema.parse(getMediaFile('stl').details)).toMatchObject({
      arch: 'upper',
      triangleCount: 4,
    });
  });

  it('gives every voxel of the series', async () => {
    const series = await openSeries(context.fileStore, getMediaFile('dicom_series'));
    for (let sliceIndex = 0; sliceIndex < 12; sliceIndex++) {
      for (let index = 0; index < 64; index++) {
        const voxel = { sliceIndex, row: Math.floor(index / 8), column: index % 8 };
        expect(await series.readVoxel(voxel)).toBeCloseTo(100 * sliceIndex + index - 500);
      }
    }
  });

  it('gives the geometry of the series', async () => {
    const series = await openSeries(context.fileStore, getMediaFile('dicom_series'));
    expect(getVoxelPositionMm(series, { sliceIndex: 11, row: 2, column: 7 })).toEqual([3.5, 1, 22]);
  });

  it.each([
    ['stl', { label: 'Diagonal', pointB: [40, 30, 0], distanceMm: 50, plane: 'model' }],
    ['dicom_series', { label: 'Root', pointB: [1.5, 2, 0], distanceMm: 2.5, plane: 'axial' }],
  ])('gives the measurement on the %s', async (kind, expected) => {
    expect(await context.repository.listMeasurements(getMediaFile(kind).id)).toMatchObject([
      expected,
    ]);
  });

  it('reports the bytes on disk as storage used', async () => {
    expect(await context.repository.getStorageUsedBytes()).toBe(context.fileStore.getUsedBytes());
  });
});
