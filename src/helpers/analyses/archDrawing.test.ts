import { PALETTES } from '@/tokens/colors';

import { getMethod } from './analysisMethods';
import { getArchDrawing } from './archDrawing';

describe('getArchDrawing', () => {
  it.each([
    ['moyers', 6],
    ['archLength', 0],
  ])('dashes the predicted teeth of %s, which are %d per arch', (type, expected) => {
    const { paths } = getArchDrawing(
      'lower',
      getMethod(type).fields,
      () => 'neutral',
      PALETTES.light,
    );
    expect(paths.filter(({ strokeDasharray }) => strokeDasharray)).toHaveLength(expected);
  });
});
