/** SVG paths of an occlusal view, in millimeters. Distal is positive x, and buccal is negative y. */
interface CrownPaths {
  outline: string;
  grooves: string;
}

const CENTRAL_INCISOR: CrownPaths = {
  outline: 'M-4.2-.6C-4.2-2.2-2.2-2.9 0-2.9S4.2-2.2 4.2-.6 2.2 3.9 0 3.9-4.2 1-4.2-.6Z',
  grooves: 'M-3-.5Q0-1.4 3-.5M-1.2 1.9Q0 2.7 1.2 1.9',
};
const LATERAL_INCISOR: CrownPaths = {
  outline: 'M-3.2-.4C-3.2-1.9-1.7-2.7 0-2.7S3.2-1.9 3.2-.4 1.7 3.4 0 3.4-3.2 1-3.2-.4Z',
  grooves: 'M-2.1-.4Q0-1.2 2.1-.4M-.9 1.6Q0 2.2 .9 1.6',
};
const CANINE: CrownPaths = {
  outline: 'M-3.7 0C-3.7-2-1.7-3.7 0-3.7S3.7-2 3.7 0 1.8 4.2 0 4.2-3.7 2-3.7 0Z',
  grooves: 'M-2.4-.2L0-1.4 2.4-.2M0-1.4V2',
};
const PREMOLAR: CrownPaths = {
  outline: 'M-3.4-.8C-3.4-3.2-1.7-4.6 0-4.6S3.4-3.2 3.4-.8C3.4 2.4 2.4 4.6 0 4.6S-3.4 2.4-3.4-.8Z',
  grooves: 'M-2.1-1.1L-1.3.1H1.3L2.1-1.1M-1.3.1L-1.9 1.2M1.3.1L1.9 1.2',
};
const MOLAR: CrownPaths = {
  outline:
    'M-5.1-1C-5.1-4-4-5.6-2.2-5.6C-1.2-5.6-.6-5.1.2-5.1S1.6-5.4 2.4-5.4C4.2-5.4 5.1-3.6 5.1-.5S4.4 5.3 2.6 5.3C1.8 5.3 1.5 5 .9 5S-.6 5.6-1.7 5.6C-4.2 5.6-5.1 2.4-5.1-1Z',
  grooves: 'M-3.5-.2Q-1.6.6 0-.4Q1.6.8 3.5 0M0-.4L.2-3.7M1.7.2Q.8 2 .9 3.6',
};

/** One side, from the midline. `angleDegrees` is the direction of the arch at the tooth. */
const TEETH = [
  { paths: CENTRAL_INCISOR, widthMm: 8.6, angleDegrees: 9 },
  { paths: LATERAL_INCISOR, widthMm: 6.7, angleDegrees: 31 },
  { paths: CANINE, widthMm: 7.8, angleDegrees: 51 },
  { paths: PREMOLAR, widthMm: 7.1, angleDegrees: 66 },
  { paths: PREMOLAR, widthMm: 7.1, angleDegrees: 71 },
  { paths: MOLAR, widthMm: 10.5, angleDegrees: 76 },
  { paths: MOLAR, widthMm: 10.5, angleDegrees: 83 },
];

/** Starts each tooth at the distal contact point of the one before it. */
function arrangeTeeth(): (CrownPaths & { transform: string })[] {
  let x = 0;
  let y = 0;
  return TEETH.map(({ paths, widthMm, angleDegrees }) => {
    const transform = `translate(${x} ${y}) rotate(${angleDegrees}) translate(${widthMm / 2} 0)`;
    x += widthMm * Math.cos((angleDegrees * Math.PI) / 180);
    y += widthMm * Math.sin((angleDegrees * Math.PI) / 180);
    return { ...paths, transform };
  });
}

/** A decorative upper arch, symmetric about x = 0. */
export const ARCH_ARTWORK = {
  viewBox: '-37 -6 74 55',
  aspectRatio: 74 / 55,
  teeth: arrangeTeeth(),
  /** The ends of two measurement lines: on the canine and on the first molar. */
  measurementPoints: [
    { x: 16.7, y: 7.8 },
    { x: 25.6, y: 29.2 },
  ],
};
