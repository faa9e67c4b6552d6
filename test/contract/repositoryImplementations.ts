import { openSqliteRepository } from '@/database/openSqliteRepository';

import { createSqlJsConnection } from '../fakes/createSqlJsConnection';
import { FakeRepository } from '../fakes/FakeRepository';

export const REPOSITORY_IMPLEMENTATIONS = [
  {
    name: 'SQLite',
    openRepository: async () => openSqliteRepository(await createSqlJsConnection()),
  },
  { name: 'fake', openRepository: async () => new FakeRepository() },
];
