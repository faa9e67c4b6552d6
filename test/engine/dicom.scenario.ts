import { importStudy, readSliceValues } from '../builders/studies';

/** Imports each file as its own study. One call covers all, because compiling the codecs is slow. */
export async function importEachFile(...files: Uint8Array[]) {
  const results = [];
  for (const file of files) {
    const [series] = await importStudy([file]);
    results.push({ series, values: await readSliceValues(series, series.slices.length - 1) });
  }
  return results;
}
