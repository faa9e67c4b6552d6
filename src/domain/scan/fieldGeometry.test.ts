import { getMethod } from '@/helpers/analyses/analysisMethods';

import { createArchGuide } from './archGuide';
import {
  estimateFieldPosition,
  isOnOppositeSide,
  isSteepLine,
  sortFieldsAlongArches,
} from './fieldGeometry';
import { generateArch } from '../../../dev/samples/arch/generateArch';
import { createToothField } from '../analysis/analysisField';
import { getContralateralTooth } from '../dentition/tooth';
import { getDistance, getMidpoint } from '../math/vector3';

const createLpsOrientation = (arch) => ({
  occlusalDirection: [0, 0, arch === 'upper' ? -1 : 1],
  anteriorDirection: [0, -1, 0],
});

describe.each(['upper', 'lower'])('on the generated %s arch', (arch) => {
  const generatedArch = generateArch({ arch, resolutionMm: 1 });
  const guide = createArchGuide(generatedArch, createLpsOrientation(arch), arch);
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

  it('accepts the points of each tooth for that tooth', () => {
    expect(
      teeth.filter(({ fdi, points }) => isOnOppositeSide(guide, createToothField(fdi), points)),
    ).toEqual([]);
  });

  it('detects the points of the contralateral tooth, from the lateral incisors back', () => {
    for (const { fdi, points } of teeth.filter((tooth) => tooth.fdi % 10 > 1)) {
      expect(isOnOppositeSide(guide, createToothField(getContralateralTooth(fdi)), points)).toBe(
        true,
      );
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
  expect(isSteepLine(createLpsOrientation('lower'), [start, [7, 0, riseMm]])).toBe(expected);
});
