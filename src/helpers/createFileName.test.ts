import { createFileName } from './createFileName';

describe('createFileName', () => {
  it.each([
    ['João Conceição', 'Bolton-João-Conceição.pdf'],
    ['../../Ana\\Souza: 50%?', 'Bolton-Ana-Souza-50.pdf'],
    ['李 明', 'Bolton-李-明.pdf'],
    ['***', 'Bolton.pdf'],
  ])('keeps only the letters and digits of %s', (name, expected) => {
    expect(createFileName(['Bolton', name], 'pdf')).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createFileName(['𠮷'.repeat(100)], 'pdf'))).toBeLessThanOrEqual(255);
  });
});
