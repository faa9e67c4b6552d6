import { splitByMatches } from './patientSearch';

const getMatches = (text, searchText) =>
  splitByMatches(text, searchText)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);

describe('splitByMatches', () => {
  it('marks accented text for an unaccented term', () => {
    expect(splitByMatches('João Conceição', 'CEICAO')).toEqual([
      { text: 'João Con', isMatch: false },
      { text: 'ceição', isMatch: true },
    ]);
  });

  it('marks each term regardless of order', () => {
    expect(getMatches('Ana Maria Souza', 'souza ana')).toEqual(['Ana', 'Souza']);
  });

  it('ignores direction marks in searchText', () => {
    expect(getMatches('Ana Souza', '\u202aSouza\u202c')).toEqual(['Souza']);
  });

  it('marks nothing for a blank searchText', () => {
    expect(getMatches('Ana', '  ')).toEqual([]);
  });
});
