import { zipSync } from 'fflate';

import { TEXT_FILE, TRIANGLE_STL } from '../../../test/builders/importFiles';
import { buildSlices } from '../../../test/builders/studies';
import { CENTRAL_FIELD, setCentralField } from '../../../test/builders/zips';
import { createImportFixture } from '../../../test/fakes/createImportFixture';

async function importZip(zip: Uint8Array) {
  const { fileStore, importEntries } = await createImportFixture();
  const mediaFiles = await importEntries([fileStore.createPickedFile('export.zip', zip)]);
  return mediaFiles.sort((a, b) => a.displayName.localeCompare(b.displayName));
}

describe('a zip with models', () => {
  it('gives one record per model, named after its entry', async () => {
    const zip = zipSync({
      'Case 12/upper.stl': TRIANGLE_STL,
      'Case 12/lower': TRIANGLE_STL,
      'Case 12/order.xml': TEXT_FILE,
    });

    expect(await importZip(zip)).toMatchObject([
      { displayName: 'lower', status: 'ready', details: { arch: 'lower' } },
      { displayName: 'upper.stl', status: 'ready', details: { arch: 'upper' } },
    ]);
  });

  it('imports a series beside a model', async () => {
    expect(await importZip(zipSync({ ...buildSlices(3), scan: TRIANGLE_STL }))).toMatchObject([
      { displayName: 'export.zip', sliceCount: 3 },
      { displayName: 'scan', kind: 'stl', status: 'ready' },
    ]);
  });

  it('imports a model from a nested zip', async () => {
    const zip = zipSync({ scans: zipSync({ 'upper.stl': TRIANGLE_STL }) });

    expect(await importZip(zip)).toMatchObject([{ displayName: 'upper.stl', status: 'ready' }]);
  });

  it('fails a text entry that is named .stl', async () => {
    expect(await importZip(zipSync({ 'notes.stl': TEXT_FILE }))).toMatchObject([
      { displayName: 'notes.stl', error: 'model_not_stl' },
    ]);
  });

  it('fails only the model whose entry has a wrong CRC-32', async () => {
    const zip = zipSync({ 'a.stl': TRIANGLE_STL, 'b.stl': TRIANGLE_STL });

    expect(await importZip(setCentralField(zip, CENTRAL_FIELD.crc32, 1))).toMatchObject([
      { displayName: 'a.stl', error: 'damaged_archive' },
      { displayName: 'b.stl', status: 'ready' },
    ]);
  });
});
