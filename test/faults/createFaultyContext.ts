import { DiskFullError, type FileStore } from '@/interfaces/FileStore';
import type { Repository } from '@/interfaces/Repository';
import type { ServiceContext } from '@/services/ServiceContext';

import { sqliteDisk } from './sqliteDisk';

/** "diskFull" fails a write to a file, and "sqliteFull" the writes inside SQLite. */
export type FaultKind = 'diskFull' | 'sqliteFull' | 'databaseError' | 'kill';

const FILE_WRITE_PATTERN = /^(openWriter|writeBytes|copyPickedFile|moveFile)$/;
const DATABASE_WRITE_PATTERN = /^(save|delete(?!Path))/;

function isFaultPoint(faultKind: FaultKind, methodName: string) {
  const isFileWrite = FILE_WRITE_PATTERN.test(methodName);
  const isDatabaseWrite = DATABASE_WRITE_PATTERN.test(methodName);
  if (faultKind === 'kill') return isFileWrite || isDatabaseWrite || methodName === 'deletePath';
  return faultKind === 'diskFull' ? isFileWrite : isDatabaseWrite;
}

/**
 * Wraps `context` so that the write at `faultIndex` fails. After a kill every later call fails too,
 * so that no clean-up code has any effect.
 */
export function createFaultyContext(
  context: ServiceContext,
  faultKind: FaultKind,
  faultIndex: number,
) {
  if (faultKind === 'sqliteFull') {
    sqliteDisk.fillAfterWrites(faultIndex);
    return { faultyContext: context, hasFaulted: sqliteDisk.hasRefusedWrite };
  }

  let writeCount = 0;
  const hasFaulted = () => writeCount > faultIndex;

  function wrapMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_target, methodName: string) {
        const method = Reflect.get(target, methodName);
        if (typeof method !== 'function') return method;
        return async (...args: unknown[]) => {
          if (faultKind === 'kill' && hasFaulted()) throw new Error('The process was killed');
          if (isFaultPoint(faultKind, methodName) && writeCount++ === faultIndex) {
            const message = `Injected ${faultKind} in ${methodName}`;
            throw faultKind === 'diskFull' ? new DiskFullError(message) : new Error(message);
          }
          const result = await method.apply(target, args);
          return methodName === 'openWriter' ? wrapMethods(result) : result;
        };
      },
    });
  }

  const faultyContext: ServiceContext = {
    ...context,
    repository: wrapMethods<Repository>(context.repository),
    fileStore: wrapMethods<FileStore>(context.fileStore),
  };
  return { faultyContext, hasFaulted };
}
