import type { ScreenPoint, Size } from '../camera/camera';

export type Rectangle = ScreenPoint & Size;

const PANE_GAP = 8;
const MAIN_PANE_FRACTION = 0.57;
/** From this aspect ratio, two stacked panes would lack height, so all three are side by side. */
const MIN_ROW_ASPECT_RATIO = 1.9;
const ROW_MAIN_PANE_FRACTION = 0.4;

function splitRectangle(rectangle: Rectangle, side: keyof Size, fraction: number): Rectangle[] {
  const coordinate = side === 'width' ? 'x' : 'y';
  const availableLength = Math.max(rectangle[side] - PANE_GAP, 0);
  const firstLength = Math.round(availableLength * fraction);
  return [
    { ...rectangle, [side]: firstLength },
    {
      ...rectangle,
      [coordinate]: rectangle[coordinate] + firstLength + PANE_GAP,
      [side]: availableLength - firstLength,
    },
  ];
}

/** Divides `size` among one or three panes. The first is the largest. */
export function layOutPanes(size: Size, paneCount: number): Rectangle[] {
  const whole = { x: 0, y: 0, ...size };
  if (paneCount === 1) return [whole];

  const isPortrait = size.height >= size.width;
  const isRow = size.width >= size.height * MIN_ROW_ASPECT_RATIO;
  const mainFraction = isRow ? ROW_MAIN_PANE_FRACTION : MAIN_PANE_FRACTION;
  const [main, remainder] = splitRectangle(whole, isPortrait ? 'height' : 'width', mainFraction);
  return [main, ...splitRectangle(remainder, isPortrait || isRow ? 'width' : 'height', 0.5)];
}
