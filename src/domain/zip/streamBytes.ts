import { Inflate } from 'fflate';

import { ZipError } from './zipError';
import type { ByteSource } from '../media/byteSource';
import { concatenateBytes } from '../media/concatenateBytes';

export interface ByteRange {
  offset: number;
  byteLength: number;
}

export type HandleChunk = (bytes: Uint8Array) => Promise<void>;

/** Checksumming this much takes under 10 ms on Hermes. */
const CHUNK_SIZE_BYTES = 512 * 1024;
const DEFLATED_CHUNK_SIZE_BYTES = 64 * 1024;
/** Inflating and checksumming this much output takes under 10 ms on Hermes. */
const INFLATED_CHUNK_SIZE_BYTES = 32 * 1024;
/** Deflate expands up to 1032 times, so the input size is what bounds the duration of a step. */
const SMALL_STEP_SIZE_BYTES = 256;
/** fflate copies its buffers at each step, so a step that gave little output precedes a larger one. */
const LARGE_STEP_SIZE_BYTES = 1024;
/** Twice the largest stored block. fflate buffers all input after a stream's end without output. */
const MAX_IDLE_INPUT_SIZE_BYTES = 128 * 1024;

/** Passes the bytes of `range` to `onChunk`, in order. */
export async function streamBytes(
  source: ByteSource,
  range: ByteRange,
  onChunk: HandleChunk,
  chunkSizeBytes = CHUNK_SIZE_BYTES,
): Promise<void> {
  const endOffset = Math.min(range.offset + range.byteLength, source.sizeBytes);
  for (let offset = range.offset; offset < endOffset; offset += chunkSizeBytes) {
    await onChunk(await source.readBytes(offset, Math.min(chunkSizeBytes, endOffset - offset)));
  }
}

/** Inflates the raw deflate stream in `range`. A truncated stream gives fewer bytes, not an error. */
export async function streamInflatedBytes(
  source: ByteSource,
  range: ByteRange,
  onChunk: HandleChunk,
): Promise<void> {
  const pendingParts: Uint8Array[] = [];
  let pendingSizeBytes = 0;
  let idleInputSizeBytes = 0;
  let stepSizeBytes = SMALL_STEP_SIZE_BYTES;
  const inflater = new Inflate((bytes) => {
    pendingParts.push(bytes);
    pendingSizeBytes += bytes.length;
    if (bytes.length > 0) idleInputSizeBytes = 0;
    stepSizeBytes =
      bytes.length < INFLATED_CHUNK_SIZE_BYTES ? LARGE_STEP_SIZE_BYTES : SMALL_STEP_SIZE_BYTES;
  });
  const flushOutput = (): Promise<void> => {
    pendingSizeBytes = 0;
    return onChunk(concatenateBytes(pendingParts.splice(0)));
  };

  const inflateChunk: HandleChunk = async (input) => {
    if (idleInputSizeBytes >= MAX_IDLE_INPUT_SIZE_BYTES) {
      throw new ZipError(
        'damaged_archive',
        `The deflate stream at offset ${range.offset} ends early`,
      );
    }
    idleInputSizeBytes += input.length;
    for (let offset = 0; offset < input.length;) {
      const step = input.subarray(offset, offset + stepSizeBytes);
      offset += step.length;
      try {
        inflater.push(step);
      } catch (error) {
        throw new ZipError(
          'damaged_archive',
          `Invalid deflate stream at offset ${range.offset}: ${error}`,
        );
      }
      if (pendingSizeBytes >= INFLATED_CHUNK_SIZE_BYTES) await flushOutput();
    }
    await flushOutput();
  };
  await streamBytes(source, range, inflateChunk, DEFLATED_CHUNK_SIZE_BYTES);
}
