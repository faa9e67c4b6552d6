import { createArchGuide } from './archGuide';
import { findPlacementConflict } from './placementConflict';
import { generateArch } from '../../../dev/samples/arch/generateArch';
import { buildLpsOrientation } from '../../../test/builders/scans';
import { createToothField, getToothFieldId } from '../analysis/analysisField';
import { ARCH_TEETH, getContralateralTooth, getToothPosition } from '../dentition/tooth';
import { addVectors } from '../math/vector3';

const GENERATED_ARCHES = {
  upper: generateArch({ arch: 'upper', resolutionMm: 1 }),
  lower: generateArch({ arch: 'lower', resolutionMm: 1 }),
};

/** Taps `tappedFdi` for `fdi`. `measured` maps each measured tooth to the tooth that was tapped. */
function findConflict({ arch = 'lower', fdi, tappedFdi = fdi, measured = {}, midlineShiftMm = 0 }) {
  const generatedArch = GENERATED_ARCHES[arch];
  const guide = createArchGuide(generatedArch, buildLpsOrientation(arch), arch);
  const getPoints = (pointsFdi) => {
    const tooth = generatedArch.teeth.find((candidate) => candidate.fdi === pointsFdi);
    return [tooth.mesialContact, tooth.distalContact].map((position) =>
      addVectors(position, [midlineShiftMm, 0, 0]),
    );
  };
  const fieldPoints = Object.fromEntries(
    Object.entries(measured).map(([fieldFdi, pointsFdi]) => [
      getToothFieldId(fieldFdi),
      getPoints(pointsFdi),
    ]),
  );
  return findPlacementConflict(guide, createToothField(fdi), getPoints(tappedFdi), fieldPoints);
}

describe.each(['upper', 'lower'])('on the generated %s arch', (arch) => {
  const teeth = ARCH_TEETH[arch];

  it('accepts each tooth between its measured neighbors', () => {
    const measured = Object.fromEntries(teeth.map((fdi) => [fdi, fdi]));
    expect(teeth.filter((fdi) => findConflict({ arch, fdi, measured }))).toEqual([]);
  });

  it('detects the contralateral tooth by its side, from the lateral incisors back', () => {
    const undetectedTeeth = teeth
      .filter((fdi) => getToothPosition(fdi) > 1)
      .filter((fdi) => !findConflict({ arch, fdi, tappedFdi: getContralateralTooth(fdi) }));
    expect(undetectedTeeth).toEqual([]);
  });
});

describe("with the lower midline 2 mm to the patient's right", () => {
  const midlineShiftMm = -2;

  it('detects 31 tapped for 41 by the gap from 42', () => {
    expect(findConflict({ fdi: 41, tappedFdi: 31, measured: { 42: 42 }, midlineShiftMm })).toEqual({
      kind: 'skippedTooth',
      otherFdi: 42,
    });
  });

  it('detects swapped central incisors by their order', () => {
    expect(findConflict({ fdi: 41, tappedFdi: 31, measured: { 31: 41 }, midlineShiftMm })).toEqual({
      kind: 'reversedOrder',
      otherFdi: 31,
    });
  });
});

it('detects a tooth that is tapped twice', () => {
  expect(findConflict({ fdi: 44, tappedFdi: 45, measured: { 45: 45 } })).toEqual({
    kind: 'sameTooth',
    otherFdi: 45,
  });
});

it('accepts the gap that a skipped tooth leaves', () => {
  expect(findConflict({ fdi: 44, measured: { 46: 46 } })).toBeNull();
});
