import type { ToothType } from '@/domain/dentition/tooth';

/** The side of the square, centered on the origin, that each outline fills. */
export const OCCLUSAL_OUTLINE_SIZE = 10;

interface OcclusalOutline {
  crown: string;
  grooves: string;
  /** The buccolingual size at which the crown is drawn. */
  depthMm: number;
}

const INCISOR_PATHS = {
  crown: 'M-4.8-1C-4.8-3.4-2.6-4.4 0-4.4S4.8-3.4 4.8-1C4.8 1.4 2.4 5 0 5S-4.8 1.4-4.8-1Z',
  grooves: 'M-3.4-1.2Q0-2.4 3.4-1.2',
};

const PREMOLAR_PATHS = {
  crown: 'M-4.8-.6C-4.8-3.4-2.6-5 0-5S4.8-3.4 4.8-.6C4.8 2.8 3 5 0 5S-4.8 2.8-4.8-.6Z',
  grooves: 'M-2.8-1.6L-1.8 0L-2.6 1.6M-1.8 0H1.8M2.8-1.6L1.8 0L2.6 1.6',
};

/** SVG paths of each tooth's occlusal view. The contact points are on y = 0; lingual is positive y. */
export const OCCLUSAL_OUTLINES: Record<ToothType, OcclusalOutline> = {
  centralIncisor: { ...INCISOR_PATHS, depthMm: 6.4 },
  lateralIncisor: { ...INCISOR_PATHS, depthMm: 6 },
  canine: {
    crown: 'M-4.8-.4C-4.8-3-2.2-5 0-5S4.8-3 4.8-.4C4.8 2 2.4 5 0 5S-4.8 2-4.8-.4Z',
    grooves: 'M-3.2-.4L0-1.8L3.2-.4M0-1.8V2.4',
    depthMm: 7.5,
  },
  firstPremolar: { ...PREMOLAR_PATHS, depthMm: 8.3 },
  secondPremolar: { ...PREMOLAR_PATHS, depthMm: 8.6 },
  firstMolar: {
    crown:
      'M-4.9 0C-4.9-3.6-3.8-5-2-5Q-.8-5 0-4.6Q.8-5 2-5C3.8-5 4.9-3.4 4.9 0S3.6 5 2 5Q.8 5 0 4.6Q-.8 5-2 5C-3.8 5-4.9 3.6-4.9 0Z',
    grooves: 'M-3.2 0L-1.4 .4L0-.2L1.4 .4L3.2 0M0-4.6V4.6',
    depthMm: 10.5,
  },
};
