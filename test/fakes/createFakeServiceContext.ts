import { FakeFileStore } from './FakeFileStore';
import { FakeRepository } from './FakeRepository';

let idCount = 0;

/** Returns sequential UUIDs. It avoids node:crypto, so that it also runs on Hermes. */
export function createSequentialId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function createFakeServiceContext() {
  return {
    repository: new FakeRepository(),
    fileStore: new FakeFileStore(),
    createId: createSequentialId,
  };
}
