import { encodeDicomImage } from '../../../dev/encoders/encodeDicomImage';
import {
  buildPickedDirectory,
  buildPickedSlices,
  TEXT_FILE,
  TRIANGLE_STL,
} from '../../../test/builders/importFiles';
import { createImportFixture } from '../../../test/fakes/createImportFixture';

let fileStore;
let importEntries;
beforeEach(async () => {
  ({ fileStore, importEntries } = await createImportFixture());
});

const pickModel = (name = 'upper.stl') => fileStore.createPickedFile(name, TRIANGLE_STL);
const pickText = (name) => fileStore.createPickedFile(name, TEXT_FILE);
const describeRows = (mediaFiles) =>
  mediaFiles.map(({ displayName, kind, error }) => `${displayName}: ${error ?? kind}`).sort();

describe('classification', () => {
  it('creates one record per model and one for all slices of a selection', async () => {
    const entries = [pickModel('a.stl'), ...buildPickedSlices(fileStore, 3), pickModel('b.STL')];

    expect(describeRows(await importEntries(entries))).toEqual([
      'IM0: dicom_series',
      'a.stl: stl',
      'b.STL: stl',
    ]);
  });

  it('imports the models in nested directories, whatever their extension', async () => {
    const scans = buildPickedDirectory('Scans', [pickModel('a.stl'), pickModel('b.dat')]);
    const disc = buildPickedDirectory('Disc', [scans, ...buildPickedSlices(fileStore, 3)]);

    expect(describeRows(await importEntries([disc]))).toEqual([
      'Disc: dicom_series',
      'a.stl: stl',
      'b.dat: stl',
    ]);
  });

  it('imports a DICOM file that is named .stl as a series', async () => {
    const bytes = encodeDicomImage({ columnCount: 2, rowCount: 2, pixels: new Int16Array(4) });
    const mediaFiles = await importEntries([fileStore.createPickedFile('image.stl', bytes)]);

    expect(describeRows(mediaFiles)).toEqual(['image.stl: dicom_series']);
  });

  it('imports a model that is named .dcm as a model', async () => {
    expect(describeRows(await importEntries([pickModel('scan.dcm')]))).toEqual(['scan.dcm: stl']);
  });

  it('joins the slices of a directory that are named .stl', async () => {
    const slices = buildPickedSlices(fileStore, 3).map((file) => ({
      ...file,
      name: `${file.name}.stl`,
    }));

    expect(await importEntries([buildPickedDirectory('Disc', slices)])).toMatchObject([
      { sliceCount: 3 },
    ]);
  });

  it('imports a padded model with no extension from a directory', async () => {
    const padded = fileStore.createPickedFile('lower', Uint8Array.of(...TRIANGLE_STL, 0, 0));
    const mediaFiles = await importEntries([buildPickedDirectory('Scans', [padded, pickModel()])]);

    expect(describeRows(mediaFiles)).toEqual(['lower: stl', 'upper.stl: stl']);
  });

  it('reports a proprietary volume beside a model', async () => {
    const volume = fileStore.createPickedFile('CT_0.vol', new Uint8Array(2000));
    const mediaFiles = await importEntries([buildPickedDirectory('Disc', [volume, pickModel()])]);

    expect(describeRows(mediaFiles)).toEqual(['Disc: unsupported_volume_format', 'upper.stl: stl']);
  });

  it('ignores the documents and macOS metadata beside a model in a directory', async () => {
    const entries = [pickModel(), pickText('._upper.stl'), pickText('order.xml')];
    const mediaFiles = await importEntries([buildPickedDirectory('Export', entries)]);

    expect(describeRows(mediaFiles)).toEqual(['upper.stl: stl']);
  });

  it('fails a renamed text file without affecting the other model', async () => {
    const mediaFiles = await importEntries([pickText('notes.stl'), pickModel()]);

    expect(describeRows(mediaFiles)).toEqual(['notes.stl: model_not_stl', 'upper.stl: stl']);
  });

  it('fails an empty directory with no_images', async () => {
    const mediaFiles = await importEntries([buildPickedDirectory('Empty', [])]);

    expect(describeRows(mediaFiles)).toEqual(['Empty: no_images']);
  });

  it('names each series of a study by its description, largest first', async () => {
    const disc = buildPickedDirectory('Disc', [
      ...buildPickedSlices(fileStore, 1, {
        SeriesInstanceUID: '2.25.7',
        SeriesDescription: 'Scout',
      }),
      ...buildPickedSlices(fileStore, 3, { SeriesDescription: 'Axial' }),
    ]);

    expect(await importEntries([disc])).toMatchObject([
      { displayName: 'Disc · Axial', sliceCount: 3 },
      { displayName: 'Disc · Scout', sliceCount: 1 },
    ]);
  });

  it('fails a file that cannot be copied with source_unavailable', async () => {
    const mediaFiles = await importEntries([{ ...pickModel(), uri: 'picked://removed' }]);

    expect(describeRows(mediaFiles)).toEqual(['upper.stl: source_unavailable']);
  });
});

describe('limits', () => {
  const nestDirectory = (depth) =>
    buildPickedDirectory('Level', [depth === 0 ? pickModel() : nestDirectory(depth - 1)]);

  it.each([
    ['model_too_large', () => ({ ...pickModel(), sizeBytes: 200 * 2 ** 20 + 1 })],
    ['study_too_large', () => ({ ...pickText('study.zip'), sizeBytes: 2 ** 32 + 1 })],
    ['too_many_entries', () => buildPickedDirectory('Disc', Array(20_001).fill(pickText('a')))],
    ['directory_too_deep', () => nestDirectory(17)],
    ['disk_full', () => ({ ...pickModel(), sizeBytes: 60_000_000 })],
  ])('fails with %s before copying', async (error, createEntry) => {
    fileStore.capacityBytes = 50_000_000;
    jest.spyOn(fileStore, 'copyPickedFile');

    expect(await importEntries([createEntry()])).toMatchObject([{ status: 'failed', error }]);
    expect(fileStore.copyPickedFile).not.toHaveBeenCalled();
  });

  it('accepts 16 directory levels', async () => {
    expect(describeRows(await importEntries([nestDirectory(16)]))).toEqual(['upper.stl: stl']);
  });

  it('keeps nothing of a model above 100 MB that the user declines', async () => {
    const file = fileStore.createPickedFile('large.stl', new Uint8Array(100_000_001));

    expect(await importEntries([file], { confirmLargeModel: async () => false })).toEqual([]);
    expect(fileStore.files.size).toBe(0);
  });
});

describe('patient identity', () => {
  it.each([undefined, 'SOUZA^ANA'])('asks nothing for PatientName %s', async (PatientName) => {
    const confirmIdentity = jest.fn();
    await importEntries(buildPickedSlices(fileStore, 2, { PatientName }), { confirmIdentity });

    expect(confirmIdentity).not.toHaveBeenCalled();
  });

  it('deletes only the declined series of an export that mixes two people', async () => {
    const entries = [
      ...buildPickedSlices(fileStore, 3, { PatientName: 'Souza^Ana' }),
      ...buildPickedSlices(fileStore, 2, { PatientName: 'Lima^Rui', SeriesInstanceUID: '2.25.7' }),
    ];
    const mediaFiles = await importEntries(entries, { confirmIdentity: async () => false });

    expect(mediaFiles).toMatchObject([{ sliceCount: 3, sizeBytes: fileStore.getUsedBytes() }]);
  });
});
