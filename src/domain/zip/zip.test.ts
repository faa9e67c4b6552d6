import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { extractZipEntry } from './extractZipEntry';
import { listZipEntries } from './listZipEntries';
import { ZipError } from './zipError';
import { corruptBytes } from '../../../test/builders/corruptBytes';
import { createByteSource } from '../../../test/builders/meshes';
import { CENTRAL_FIELD, convertToZip64, setCentralField } from '../../../test/builders/zips';

const TEXT = strToU8('The quick brown fox jumps over the lazy dog. '.repeat(20));

async function extractFiles(
  bytes: Uint8Array,
  { maxEntryCount = 100, chunks = [] as Uint8Array[] } = {},
) {
  const source = createByteSource(bytes);
  const files: Record<string, Uint8Array> = {};
  for (const entry of await listZipEntries(source, maxEntryCount, async () => {})) {
    const firstChunkIndex = chunks.length;
    await extractZipEntry(source, entry, async (chunk) => void chunks.push(chunk));
    files[entry.name] = new Uint8Array(Buffer.concat(chunks.slice(firstChunkIndex)));
  }
  return files;
}

describe('the zip reader', () => {
  it('reads exactly the files of a zip with stored, deflated, empty and directory entries', async () => {
    const zip = zipSync({ a: [TEXT, { level: 0 }], tomografía: { b: TEXT }, c: new Uint8Array(0) });
    expect(await extractFiles(zip)).toEqual({
      a: TEXT,
      'tomografía/b': TEXT,
      c: new Uint8Array(0),
    });
  });

  it('reads sizes and offsets from zip64 records', async () => {
    expect(await extractFiles(convertToZip64(zipSync({ a: TEXT })))).toEqual({ a: TEXT });
  });

  it('reads any content at any compression level', () => {
    const runs = fc.array(fc.tuple(fc.uint8Array({ maxLength: 2000, size: 'max' }), fc.nat(100)));
    return fc.assert(
      fc.asyncProperty(runs, fc.constantFrom(0, 1, 6, 9), async (parts, level) => {
        const content = Buffer.concat(parts.flatMap(([bytes, count]) => Array(count).fill(bytes)));
        expect(
          content.equals(
            (await extractFiles(zipSync({ a: new Uint8Array(content) }, { level }))).a,
          ),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('emits highly compressed content in chunks below 400 KB', async () => {
    const chunks = [];
    await extractFiles(zipSync({ a: new Uint8Array(4e6) }), { chunks });
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(400_000);
  });

  it('stops an entry that expands past its declared size', async () => {
    const zip = setCentralField(zipSync({ a: new Uint8Array(4e6) }), CENTRAL_FIELD.sizeBytes, 1000);
    const chunks = [];
    await expect(extractFiles(zip, { chunks })).rejects.toMatchObject({ code: 'damaged_archive' });
    expect(chunks).toEqual([]);
  });

  it.each([
    ['a wrong CRC-32', CENTRAL_FIELD.crc32, 1, 'damaged_archive'],
    ['fewer bytes than declared', CENTRAL_FIELD.sizeBytes, TEXT.length + 1, 'damaged_archive'],
    ['encryption', CENTRAL_FIELD.flags, 1, 'encrypted_archive'],
    ['LZMA compression', CENTRAL_FIELD.compressionMethod, 14, 'unsupported_archive'],
  ])('rejects an entry with %s', async (_title, field, value, code) => {
    await expect(
      extractFiles(setCentralField(zipSync({ a: TEXT }), field, value)),
    ).rejects.toMatchObject({
      code,
    });
  });

  it('rejects more entries than maxEntryCount', async () => {
    await expect(
      extractFiles(zipSync({ a: TEXT, b: TEXT }), { maxEntryCount: 1 }),
    ).rejects.toMatchObject({
      code: 'too_many_entries',
    });
  });

  it('gives the original content or a ZipError for a corrupted archive', () =>
    fc.assert(
      fc.asyncProperty(corruptBytes(zipSync({ a: TEXT, b: TEXT })), async (zip) => {
        const result = await extractFiles(zip).catch((error) => error);
        if (result instanceof ZipError) return;
        expect(result).not.toHaveProperty('stack');
        for (const content of Object.values(result)) expect(content).toEqual(TEXT);
      }),
      { seed: 1, numRuns: 500 },
    ));
});
