import { getCrownDistance } from './crownField';
import { getDistalOffset, type Tooth } from './dentition';
import { getNorm, getSmoothMax, getSmoothMin, getSmoothStep, interpolateLinear } from './fieldMath';

interface ToothDistances {
  surface: number;
  dentin: number;
  pulp: number;
}

/** The whole tooth in arch coordinates. Enamel lies between `surface` and `dentin`. */
export function getToothDistances(
  tooth: Tooth,
  arc: number,
  buccal: number,
  height: number,
): ToothDistances {
  const { widthMm } = tooth;
  const { neckDepth, rootLength, rootCount, halfDepth } = tooth.shape;
  const rootFraction = Math.max((-neckDepth - height) / rootLength, 0);
  const distal = getDistalOffset(tooth, arc) - 0.13 * widthMm * rootFraction * rootFraction;
  const rootOffset = rootCount === 2 ? widthMm * (0.15 + 0.11 * Math.sin(2.4 * rootFraction)) : 0;
  const rootRadius = widthMm * (rootCount === 2 ? 0.22 : 0.36);
  const radialFraction = getNorm(
    (Math.abs(distal) - rootOffset) / rootRadius,
    buccal / (0.9 * halfDepth),
  );
  const taper = 1 - 0.5 * rootFraction - 0.5 * rootFraction ** 10;
  const root = (radialFraction - taper) * rootRadius;

  const crownWeight = getSmoothStep(-neckDepth - 1.5, -neckDepth + 1, height);
  const crown = crownWeight > 0 ? getCrownDistance(tooth, arc, buccal, height) : 0;
  const surface = interpolateLinear(root, crown, crownWeight);
  const enamelThickness = 1.25 * getSmoothStep(-neckDepth - 1, -1, height);

  const canal = getSmoothMax(
    (radialFraction - 0.24 * taper) * rootRadius,
    height + neckDepth - 2,
    1,
  );
  const chamber =
    getNorm(
      distal / (0.2 * widthMm - 0.5),
      buccal / (0.4 * halfDepth),
      (height + neckDepth - 1) / 1.7,
    ) - 1;
  return { surface, dentin: surface + enamelThickness, pulp: getSmoothMin(canal, chamber, 1) };
}
