import { ArchiveError } from './archiveError';
import { parseArchiveManifest } from './archiveManifest';

it('validates no record after the first invalid one', () => {
  const readId = jest.fn();
  const analyses = [{}, Object.defineProperty({}, 'id', { get: readId })];

  expect(() => parseArchiveManifest({ formatVersion: 1, analyses })).toThrow(ArchiveError);
  expect(readId).not.toHaveBeenCalled();
});
