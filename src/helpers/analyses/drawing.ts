export interface DrawingPath {
  d: string;
  transform?: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** SVG attributes, for react-native-svg and for the PDF. */
export interface Drawing {
  viewBox: string;
  preserveAspectRatio?: string;
  /** Back to front. */
  paths: DrawingPath[];
}
