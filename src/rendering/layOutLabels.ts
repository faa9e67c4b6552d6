import { clampValue } from '@/domain/math/clampValue';

import type { ScreenPoint, Size } from './camera/camera';

const LABEL_HEIGHT = 24;
const CHARACTER_WIDTH = 7.6;
const LABEL_PADDING = 16;
/** Keeps labels off the orientation marks. */
const SIDE_MARGIN = 32;
/** The gaps from a line at which its label is tried, in order. Negative is the opposite side. */
const CANDIDATE_GAPS = [26, -26, 54, -54];

interface LabeledSegment {
  ends: ScreenPoint[];
  text: string;
}

interface Label<Segment> {
  segment: Segment;
  center: ScreenPoint;
  size: Size;
}

export function getLabelSize(text: string): Size {
  return { width: text.length * CHARACTER_WIDTH + LABEL_PADDING, height: LABEL_HEIGHT };
}

function doLabelsOverlap(a: Label<unknown>, b: Label<unknown>): boolean {
  return (
    Math.abs(a.center.x - b.center.x) < (a.size.width + b.size.width) / 2 &&
    Math.abs(a.center.y - b.center.y) < LABEL_HEIGHT
  );
}

function listCandidates<Segment extends LabeledSegment>(
  segment: Segment,
  bounds: Size,
  origin: ScreenPoint | undefined,
): Label<Segment>[] {
  const [start, end] = segment.ends;
  if (!end) return [];
  const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  if (middle.x < 0 || middle.x > bounds.width || middle.y < 0 || middle.y > bounds.height) {
    return [];
  }

  const size = getLabelSize(segment.text);
  const [halfWidth, halfHeight] = [size.width / 2, size.height / 2];
  const minX = halfWidth + SIDE_MARGIN;
  const normalAngle = Math.atan2(end.y - start.y, end.x - start.x) + Math.PI / 2;
  const normal = { x: Math.cos(normalAngle), y: Math.sin(normalAngle) };
  const outward = origin ? { x: middle.x - origin.x, y: middle.y - origin.y } : { x: 0, y: -1 };
  const side = normal.x * outward.x + normal.y * outward.y < 0 ? -1 : 1;
  const halfExtent = Math.abs(normal.x) * halfWidth + Math.abs(normal.y) * halfHeight;

  return CANDIDATE_GAPS.map((gap) => {
    const offset = side * (gap + Math.sign(gap) * halfExtent);
    const x = clampValue(middle.x + normal.x * offset, minX, bounds.width - minX);
    const y = clampValue(middle.y + normal.y * offset, halfHeight, bounds.height - halfHeight);
    return { segment, size, center: { x, y } };
  });
}

/**
 * Positions a label beside each segment, on the side away from `origin` (by default, above). Later
 * segments have priority, and a label that would overlap another at every position is left out.
 */
export function layOutLabels<Segment extends LabeledSegment>(
  segments: Segment[],
  bounds: Size,
  origin?: ScreenPoint,
): Label<Segment>[] {
  return segments.reduceRight<Label<Segment>[]>((labels, segment) => {
    const label = listCandidates(segment, bounds, origin).find(
      (candidate) => !labels.some((other) => doLabelsOverlap(candidate, other)),
    );
    return label ? [...labels, label] : labels;
  }, []);
}
