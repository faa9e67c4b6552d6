import { readdirSync, readFileSync } from 'node:fs';

import { RESOURCES } from './i18n';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTexts(RESOURCES[language]).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

/** Returns a pattern for each key literal in src/. A `${...}` in the literal matches any one word. */
function listKeyPatterns() {
  return readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .flatMap((source) => [...source.matchAll(/['`](\w+):((?:[\w.]|\$\{[^}]*\})+)['`]/g)])
    .map(([, namespace, key]) => `${namespace}.${key.replace(/\$\{[^}]*\}/g, '\\w+')}`)
    .map((pattern) => new RegExp(`^${pattern}(_zero|_one|_other)?$`));
}

describe('translation resources', () => {
  it.each(['pt', 'es'])('%s has the keys and placeholders of en', (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('contain no unused key', () => {
    const patterns = listKeyPatterns();
    const keys = flattenTexts(RESOURCES.en).map(([key]) => key);
    expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });

  it('contain no empty text', () => {
    expect(flattenTexts(RESOURCES).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
