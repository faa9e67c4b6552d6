import { getMethod } from '@/helpers/analyses/analysisMethods';

import { createArchGuide } from './archGuide';
import { estimateFieldPosition, isSteepLine, sortFieldsAlongArches } from './fieldGeometry';
import { generateArch } from '../../../dev/samples/arch/generateArch';
import { buildLpsOrientation } from '../../../test/builders/scans';
import { createToothField } from '../analysis/analysisField';
import { getDistance, getMidpoint } from '../math/vector3';

describe.each(['upper', 'lower'])('on the generated %s arch', (arch) => {
  const generatedArch = generateArch({ arch, resolutionMm: 1 });
  const guide = createArchGuide(generatedArch, buildLpsOrientation(arch), arch);
  const teeth = generatedArch.teeth.slice(1, -1).map(({ fdi, mesialContact, distalContact }) => ({
    fdi,
    points: [mesialContact, distalContact],
  }));

  it('estimates each tooth within 6 mm before any is measured', () => {
    for (const { fdi, points } of teeth) {
      const estimate = estimateFieldPosition(guide, createToothField(fdi), {
        fields: [],
        fieldPoints: {},
      });
      expect(getDistance(estimate, getMidpoint(...points))).toBeLessThan(6);
    }
  });
});

it('orders the Moyers fields by arch, teeth first', () => {
  expect(sortFieldsAlongArches(getMethod('moyers').fields).map(({ id }) => id)).toEqual([
    ...[42, 41, 31, 32].map((fdi) => `tooth.${fdi}`),
    ...['ll', 'lr', 'ul', 'ur'].map((quadrant) => `moyersSpace.${quadrant}`),
  ]);
});

it.each([
  [2, false],
  [4, true],
])('classifies a rise of %d mm over 7 mm as steep: %s', (riseMm, expected) => {
  const start = [0, 0, 0];
  expect(isSteepLine(buildLpsOrientation('lower'), [start, [7, 0, riseMm]])).toBe(expected);
});
