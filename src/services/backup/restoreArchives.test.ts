import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { restoreArchives } from './restoreArchives';
import {
  buildArchive,
  editArchive,
  NO_DATA,
  readAllData,
  RESTORE_CALLBACKS,
  restoreArchiveBytes,
} from '../../../test/builders/archives';
import { buildPickedDirectory } from '../../../test/builders/importFiles';
import {
  createFakeServiceContext,
  createSequentialId,
} from '../../../test/fakes/createFakeServiceContext';

const PROPERTY_OPTIONS = { seed: 20260302, numRuns: 400 };

let seeded;

beforeAll(async () => {
  seeded = await buildArchive();
});

async function restoreOnEmptyDevice(archiveBytes) {
  const target = createFakeServiceContext();
  const outcome = await restoreArchiveBytes(target, archiveBytes);
  return { outcome, data: await readAllData(target) };
}

const setStoredFile = (name, sizeBytes) => (manifest, entries) => {
  const [{ id, storedFiles }] = manifest.mediaFiles;
  storedFiles[name] = sizeBytes;
  entries[`files/${id}/${name}`] = new Uint8Array(1);
};

describe('archive validation', () => {
  it.each([
    [
      'a later formatVersion',
      'newer_version',
      (manifest) => Object.assign(manifest, { formatVersion: 2, patient: 0 }),
    ],
    ['files above 32 GB', 'too_large', setStoredFile('large.bin', 32_000_000_000)],
    ['an entry of another size than listed', 'damaged', setStoredFile('mesh.bin', 100)],
    ['a file name that is a path', 'damaged', setStoredFile('../../arcada.db', 1)],
    [
      'an id that is a path',
      'damaged',
      (manifest) => Object.assign(manifest.mediaFiles[0], { id: '..', storedFiles: {} }),
    ],
    [
      'an impossible birthDate',
      'damaged',
      (manifest) => (manifest.patient.birthDate = '2012-02-30'),
    ],
    [
      'a repeated record',
      'damaged',
      (manifest) => manifest.mediaFiles.push(manifest.mediaFiles[0]),
    ],
    [
      'a manifest that expands past 16 MB',
      'too_large',
      (manifest) => (manifest.patient.notes = ' '.repeat(16_000_000)),
    ],
  ])('refuses %s as %s', async (_description, outcome, edit) => {
    expect(await restoreOnEmptyDevice(editArchive(seeded.archiveBytes, edit))).toEqual({
      outcome,
      data: NO_DATA,
    });
  });

  it.each([
    ['a text file', strToU8('Ana Souza')],
    ['a zip without a manifest', zipSync({ 'slice.dcm': new Uint8Array(8) })],
  ])('refuses %s as not_archive', async (_description, bytes) => {
    expect((await restoreOnEmptyDevice(bytes)).outcome).toBe('not_archive');
  });

  it('refuses records that belong to another patient on this device', async () => {
    const archiveBytes = editArchive(
      seeded.archiveBytes,
      ({ patient }) => (patient.id = createSequentialId()),
    );
    expect(await restoreArchiveBytes(seeded.source, archiveBytes)).toBe('damaged');
  });

  it('refuses an oversized file by name without copying it', async () => {
    const file = { kind: 'file', name: 'Large.zip', sizeBytes: 40e9, uri: 'picked://unreadable' };
    expect(await restoreArchives(createFakeServiceContext(), [file], RESTORE_CALLBACKS)).toEqual([
      { name: 'Large.zip', outcome: 'too_large' },
    ]);
  });

  it('reports an archive in a directory whose content is all zeros', async () => {
    const target = createFakeServiceContext();
    const file = target.fileStore.createPickedFile('Arcada-Ana-1234abcd.zip', new Uint8Array(900));
    const entries = [buildPickedDirectory('Backup', [file])];
    expect(await restoreArchives(target, entries, RESTORE_CALLBACKS)).toEqual([
      { name: file.name, outcome: 'not_archive' },
    ]);
  });

  it('ignores an entry that the manifest does not list', async () => {
    const archiveBytes = editArchive(seeded.archiveBytes, (_manifest, entries) => {
      entries['../SQLite/arcada.db'] = new Uint8Array(8);
    });
    expect((await restoreOnEmptyDevice(archiveBytes)).data).toEqual(
      await readAllData(seeded.source),
    );
  });

  it('accepts an archive that was unpacked and zipped again in a directory', async () => {
    const archiveBytes = zipSync({ 'Ana Souza': unzipSync(seeded.archiveBytes) });
    expect((await restoreOnEmptyDevice(archiveBytes)).data).toEqual(
      await readAllData(seeded.source),
    );
  });
});

describe.each(['stored', 'deflated'])('a corrupted archive with %s entries', (compression) => {
  const copyArchive = () =>
    compression === 'stored'
      ? seeded.archiveBytes.slice()
      : editArchive(seeded.archiveBytes, () => {});

  async function expectWholeOrRefused(archiveBytes) {
    const { outcome, data } = await restoreOnEmptyDevice(archiveBytes);
    expect(['restored', 'damaged', 'not_archive', 'too_large']).toContain(outcome);
    expect(data).toEqual(outcome === 'restored' ? await readAllData(seeded.source) : NO_DATA);
  }

  it('is restored exactly or refused by cause when bytes are overwritten', async () => {
    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      (offset, bytes) => {
        const archiveBytes = copyArchive();
        archiveBytes.set(bytes, offset % (archiveBytes.length - bytes.length + 1));
        return expectWholeOrRefused(archiveBytes);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is refused as damaged when it is truncated after its signature', async () => {
    const archiveBytes = copyArchive();
    const property = fc.asyncProperty(
      fc.integer({ min: 4, max: archiveBytes.length - 1 }),
      async (byteLength) => {
        const result = await restoreOnEmptyDevice(archiveBytes.subarray(0, byteLength));
        expect(result).toEqual({ outcome: 'damaged', data: NO_DATA });
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
