import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runCase } from './runCase';
import { TEXT_FILE, TRIANGLE_STL } from '../../test/builders/importFiles';

const RAY = { origin: [1, 1, 5], direction: [0, 0, -1], hitMm: [1, 1, 0] };

describe('runCase', () => {
  let directory;
  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'arcada-cases-'));
    await writeFile(join(directory, 'model.stl'), TRIANGLE_STL);
    await writeFile(join(directory, 'text.stl'), TEXT_FILE);
  });
  afterAll(() => rm(directory, { recursive: true }));

  it.each([
    { path: 'model.stl', triangleCount: 1, boundsMaxMm: [10, 10, 0], rays: [RAY] },
    { path: 'text.stl', error: 'unreadable_model' },
    { path: 'text.stl', allowedError: 'unreadable_model', triangleCount: 1 },
  ])('passes %j', async (testCase) => {
    await expect(runCase(directory, { kind: 'stl', ...testCase })).resolves.toBeUndefined();
  });

  it.each([
    [
      'triangleCount is 1',
      { path: 'model.stl', allowedError: 'unreadable_model', triangleCount: 2 },
    ],
    ['hitMm is undefined', { path: 'model.stl', rays: [{ ...RAY, direction: [0, 0, 1] }] }],
    ['error is null', { path: 'model.stl', error: 'unreadable_model' }],
    ['error is unreadable_model', { path: 'text.stl' }],
  ])('fails when %s', async (message, testCase) => {
    await expect(runCase(directory, { kind: 'stl', ...testCase })).rejects.toThrow(message);
  });
});
