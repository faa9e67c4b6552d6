import { selectUsedSources } from './scanSource';

const FIRST = { displayName: 'first.stl', lengthsMm: { 'tooth.11': 8.5, 'tooth.12': 6.5 } };
const SECOND = { ...FIRST, displayName: 'second.stl' };

describe('selectUsedSources', () => {
  it('does not credit an edited length to its scan', () => {
    expect(selectUsedSources([FIRST], { 'tooth.11': 8.5, 'tooth.12': 6.7 })).toEqual([
      { displayName: 'first.stl', lengthsMm: { 'tooth.11': 8.5 } },
    ]);
  });

  it('drops a scan whose lengths were all measured again on another', () => {
    expect(selectUsedSources([FIRST, SECOND], FIRST.lengthsMm)).toEqual([SECOND]);
  });
});
