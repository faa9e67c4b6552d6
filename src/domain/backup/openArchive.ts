import { ArchiveError } from './archiveError';
import { ARCHIVE_LIMITS, assertArchiveLimit } from './archiveLimits';
import {
  type ArchiveManifest,
  getEntryName,
  listStoredFiles,
  MANIFEST_ENTRY_NAME,
  parseArchiveManifest,
  type StoredFile,
} from './archiveManifest';
import { CONTENT_PREFIX_SIZE_BYTES, identifyContent } from '../dicom/identifyContent';
import type { ByteSource } from '../media/byteSource';
import { concatenateBytes } from '../media/concatenateBytes';
import type { ReportProgress } from '../task/progress';
import { extractZipEntry } from '../zip/extractZipEntry';
import { listZipEntries } from '../zip/listZipEntries';
import type { HandleChunk } from '../zip/streamBytes';
import type { ZipEntry } from '../zip/zipEntry';

export interface Archive {
  manifest: ArchiveManifest;
  /** Rejects after the last chunk if the file's checksum is wrong. */
  extractFile(file: StoredFile, onChunk: HandleChunk): Promise<void>;
  readJsonFile(file: StoredFile): Promise<unknown>;
}

async function readJsonEntry(
  source: ByteSource,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<unknown> {
  assertArchiveLimit('manifestSizeBytes', entry.sizeBytes);
  const chunks: Uint8Array[] = [];
  await extractZipEntry(source, entry, (bytes) => {
    chunks.push(bytes);
    return reportProgress(1);
  });
  try {
    return JSON.parse(new TextDecoder().decode(concatenateBytes(chunks)));
  } catch {
    throw new ArchiveError('damaged', `Entry name ${entry.name} is not JSON`);
  }
}

/** Validates the manifest, and checks that the zip holds each file that it lists. */
export async function openArchive(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<Archive> {
  const firstBytes = await source.readBytes(0, CONTENT_PREFIX_SIZE_BYTES);
  // An interrupted copy leaves an empty file, which listZipEntries reports as damaged.
  if (firstBytes.length > 0 && identifyContent(firstBytes) !== 'zip') {
    throw new ArchiveError('not_archive', 'The file has no zip signature');
  }
  const entries = await listZipEntries(source, ARCHIVE_LIMITS.entryCount, reportProgress);
  const manifestEntries = entries.filter(
    ({ name }) => name.split('/').pop() === MANIFEST_ENTRY_NAME,
  );
  if (manifestEntries.length !== 1) {
    throw new ArchiveError(
      'not_archive',
      `The zip has ${manifestEntries.length} manifests, expected 1`,
    );
  }
  const manifest = parseArchiveManifest(
    await readJsonEntry(source, manifestEntries[0], reportProgress),
  );
  // An archive that was unpacked and zipped again has its entries in a directory.
  const namePrefix = manifestEntries[0].name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(file: StoredFile): ZipEntry {
    const entry = entriesByName.get(namePrefix + getEntryName(file));
    if (entry?.sizeBytes === file.sizeBytes) return entry;
    throw new ArchiveError(
      'damaged',
      `No entry ${getEntryName(file)} of sizeBytes ${file.sizeBytes}`,
    );
  }

  listStoredFiles(manifest.mediaFiles).forEach(getEntry);
  return {
    manifest,
    extractFile: (file, onChunk) => extractZipEntry(source, getEntry(file), onChunk),
    readJsonFile: (file) => readJsonEntry(source, getEntry(file), reportProgress),
  };
}
