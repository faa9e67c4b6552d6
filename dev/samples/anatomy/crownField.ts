import { getDistalOffset, type Tooth } from './dentition';
import { getFalloff, getNorm, getSmoothMax, getSmoothStep, interpolateLinear } from './fieldMath';

/** Cusps are cones. Fissures follow the lines where the two highest cones meet. */
function getOcclusalHeight({ shape, widthMm, fdi }: Tooth, distal: number, buccal: number): number {
  let highest = -Infinity;
  let secondHighest = -Infinity;
  for (const cusp of shape.cusps) {
    const deltaDistal = distal - (cusp.distal * widthMm) / 2;
    const deltaBuccal = buccal - cusp.buccal * shape.halfDepth;
    const radius = getNorm(deltaDistal * 0.9, deltaBuccal, 0.9) - 0.9;
    const lobe = Math.abs(Math.sin(3 * Math.atan2(deltaBuccal, deltaDistal) + 0.4 * Math.sin(fdi)));
    const height = cusp.height - radius * (0.86 - 0.12 * lobe);
    secondHighest = Math.max(secondHighest, Math.min(highest, height));
    highest = Math.max(highest, height);
  }
  const fissure = 0.28 * getFalloff(highest - secondHighest, 0.6);
  const ridgeOffset = Math.abs(distal) - (widthMm / 2 - 0.8);
  const marginalRidge = 0.42 - 0.6 * ridgeOffset * ridgeOffset - 0.03 * buccal * buccal;
  return getSmoothMax(highest - fissure, marginalRidge, 0.5);
}

/** The incisal edge, and behind it the lingual fossa with its marginal ridges and cingulum. */
function getIncisalHeight({ shape, widthMm }: Tooth, distal: number, buccal: number): number {
  const widthFraction = Math.abs((2 * distal) / widthMm);
  const edge = shape.tipHeight - shape.cornerDrop * (getNorm(widthFraction, 0.2) - 0.2);
  const lingual = getSmoothMax(-buccal - 0.3, 0, 0.6);
  const fossa = 1.1 * getFalloff(widthFraction, 0.9) * getFalloff(lingual - 1.3, 1.4);
  return edge - 1.75 * lingual - fossa;
}

function getAxialDistance(tooth: Tooth, distal: number, buccal: number, height: number): number {
  const { halfDepth, neckDepth, tipHeight, outlineExponent, cusps } = tooth.shape;
  const isAnterior = cusps.length === 0;
  const contourHeight = -0.62 * neckDepth;
  const contourFraction = (height - contourHeight) / (tipHeight - contourHeight);
  const taper = isAnterior && buccal > 0 ? 0.66 : 0.27;
  const depthRadius = halfDepth * Math.max(1 - taper * contourFraction * contourFraction, 0.2);
  const neckFraction = getSmoothStep(-0.5, -1.2 * neckDepth, height);
  const exponent = interpolateLinear(outlineExponent, isAnterior ? 1.8 : 2.4, neckFraction);
  const lingualTaper = (isAnterior ? 0.05 : 0.02) * getSmoothStep(0, -halfDepth, buccal);
  const widthRadius = (tooth.widthMm / 2 + 0.12) * (1 - 0.27 * neckFraction) * (1 - lingualTaper);
  const outline =
    Math.abs(distal / widthRadius) ** exponent + Math.abs(buccal / depthRadius) ** exponent;
  return (outline ** (1 / exponent) - 1) * Math.min(widthRadius, halfDepth);
}

/** The crown in arch coordinates, open toward the root. */
export function getCrownDistance(
  tooth: Tooth,
  arc: number,
  buccal: number,
  height: number,
): number {
  const distal = getDistalOffset(tooth, arc);
  const rotatedBuccal = buccal + 0.06 * Math.sin(tooth.fdi * 2.3) * distal;
  const topDistance =
    tooth.shape.cusps.length === 0
      ? 0.6 * (height - getIncisalHeight(tooth, distal, rotatedBuccal))
      : 0.8 * (height - getOcclusalHeight(tooth, distal, rotatedBuccal));
  return getSmoothMax(getAxialDistance(tooth, distal, rotatedBuccal, height), topDistance, 0.8);
}
