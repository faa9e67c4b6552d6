import { checkBundleSources } from './checkBundles';

const APP_SOURCES = ['/index.tsx', '/src/AppRoot.tsx'];

describe('checkBundleSources', () => {
  it.each([
    '/dev/index.tsx',
    '/test/fakes/a.ts',
    '/e2e/a.ts',
    '/bench/a.ts',
    '/src/app/a.test.tsx',
  ])('rejects a bundle that contains %s', (source) => {
    expect(() => checkBundleSources([...APP_SOURCES, source])).toThrow(source);
  });

  it('accepts a library directory named dev', () => {
    expect(() => checkBundleSources([...APP_SOURCES, '/node_modules/a/dev/b.js'])).not.toThrow();
  });

  it('rejects sources whose paths do not start at the project root', () => {
    expect(() => checkBundleSources(['/home/arcada/src/AppRoot.tsx'])).toThrow('expected format');
  });
});
