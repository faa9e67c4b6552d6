import type { Arch } from '@/domain/dentition/arch';
import type { Vector3 } from '@/domain/math/vector3';

import { findRoot, getNorm, getSmoothStep, interpolateLinear } from './fieldMath';

// The jaws are modeled straight and then bent along a catenary. Arch coordinates, in millimeters:
// `arc` runs along the catenary from the midline to the patient's left, `buccal` points outward
// from the line of contact points, and `height` points from that line to the opposing arch.
// Patient coordinates are LPS, with z = 0 on the occlusal plane.

const APEX_RADIUS_MM = 12;

/** The cross-section of one arch at a position along the catenary. */
export interface ArchSection {
  /** The outward distance of the contact line from the catenary. */
  contactOffset: number;
  contactZ: number;
  /** The z component of the `height` axis. */
  occlusalSign: number;
  /** The outward displacement of the tooth axes per millimeter of height. */
  inclination: number;
}

/** Returns 0 at the incisors and 1 at the molars. */
export function getPosteriorFraction(arc: number): number {
  return getSmoothStep(6, 36, Math.abs(arc));
}

export function getArchSection(arch: Arch, arc: number): ArchSection {
  const fraction = getPosteriorFraction(arc);
  const curveOfSpee = 0.0012 * (Math.abs(arc) - 26) ** 2 * fraction;
  if (arch === 'lower') {
    return {
      contactOffset: 0,
      contactZ: interpolateLinear(-0.8, -1.2, fraction) + curveOfSpee,
      occlusalSign: 1,
      inclination: interpolateLinear(0.2, -0.16, fraction),
    };
  }
  return {
    contactOffset: interpolateLinear(2.9, 2.1, fraction),
    contactZ: interpolateLinear(-0.2, 0.8, getSmoothStep(0, 20, Math.abs(arc))) + curveOfSpee,
    occlusalSign: -1,
    inclination: interpolateLinear(0.3, 0.08, fraction),
  };
}

export function toPatientPoint(arch: Arch, arc: number, buccal: number, height: number): Vector3 {
  const { contactOffset, contactZ, occlusalSign, inclination } = getArchSection(arch, arc);
  const offset = contactOffset + buccal + height * inclination;
  const radius = getNorm(APEX_RADIUS_MM, arc);
  return [
    APEX_RADIUS_MM * Math.asinh(arc / APEX_RADIUS_MM) + (offset * arc) / radius,
    radius - APEX_RADIUS_MM - (offset * APEX_RADIUS_MM) / radius,
    contactZ + occlusalSign * height,
  ];
}

/** Returns the catenary's nearest `arc` to (x, y), and the outward `offset` from there. */
export function projectOntoCatenary(x: number, y: number): { arc: number; offset: number } {
  const getDeltaX = (arc: number): number =>
    Math.abs(x) - APEX_RADIUS_MM * Math.asinh(arc / APEX_RADIUS_MM);
  const getDeltaY = (arc: number): number => y + APEX_RADIUS_MM - getNorm(APEX_RADIUS_MM, arc);
  const arc = findRoot(
    0,
    150,
    (value) => getDeltaX(value) * APEX_RADIUS_MM + getDeltaY(value) * value > 0,
  );
  return {
    arc: x < 0 ? -arc : arc,
    offset: (getDeltaX(arc) * arc - getDeltaY(arc) * APEX_RADIUS_MM) / getNorm(APEX_RADIUS_MM, arc),
  };
}
