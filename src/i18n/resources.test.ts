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

describe('translation resources', () => {
  it.each(['pt', 'es'])('%s has the keys and placeholders of en', (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('contain no empty text', () => {
    expect(flattenTexts(RESOURCES).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
