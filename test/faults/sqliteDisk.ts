import { readFileSync } from 'node:fs';

// Unlike the default build, this one keeps the names of its system calls.
import initSqlJs from 'sql.js/dist/sql-wasm-debug.js';

import { wrapSqlJsDatabase } from '../fakes/createSqlJsConnection';

const WASI_ENOSPC = 51;

let remainingWriteCount = Infinity;

async function instantiateWasm(imports, onInstance) {
  const systemCalls = imports.wasi_snapshot_preview1;
  const writeUnlessFull = (...args) =>
    remainingWriteCount-- > 0 ? systemCalls.fd_write(...args) : WASI_ENOSPC;
  const { instance } = await WebAssembly.instantiate(
    readFileSync(require.resolve('sql.js/dist/sql-wasm-debug.wasm')),
    { ...imports, wasi_snapshot_preview1: { ...systemCalls, fd_write: writeUnlessFull } },
  );
  onInstance(instance);
}

/** The disk under SQLite. Once it is full, each write to a database or a journal gets ENOSPC. */
export const sqliteDisk = {
  async createConnection() {
    const { Database } = await initSqlJs({ instantiateWasm });
    return wrapSqlJsDatabase(new Database());
  },
  fillAfterWrites(writeCount: number) {
    remainingWriteCount = writeCount;
  },
  hasRefusedWrite: () => remainingWriteCount < 0,
  freeSpace() {
    remainingWriteCount = Infinity;
  },
};
