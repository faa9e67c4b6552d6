import { MODEL_SCENES } from './modelScenes';
import type { Scene } from './scene';
import { STUDY_SCENES } from './studyScenes';
import { TOOTH_MEASUREMENT_SCENES } from './toothMeasurementScenes';

export const VIEWER_SCENES: Scene[] = [
  ...MODEL_SCENES,
  ...TOOTH_MEASUREMENT_SCENES,
  ...STUDY_SCENES,
];
