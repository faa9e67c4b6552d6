import { resolveDeviceLanguage, settingsSchema } from './settings';

describe('settingsSchema', () => {
  it('replaces only the invalid field with its default', () => {
    expect(settingsSchema.parse({ language: 'es', defaultProbability: 73 })).toMatchObject({
      language: 'es',
      defaultProbability: 75,
    });
  });
});

describe('resolveDeviceLanguage', () => {
  it('returns the first supported language', () => {
    expect(resolveDeviceLanguage(['fr', null, 'es', 'pt'])).toBe('es');
  });

  it('returns English when no language is supported', () => {
    expect(resolveDeviceLanguage(['de'])).toBe('en');
  });
});
