import type { ReactNode } from 'react';
import { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import type { ScreenPoint } from '@/rendering/camera/camera';
import type { Magnifier } from '@/rendering/camera/magnifier';
import { getLabelSize } from '@/rendering/layOutLabels';
import { PALETTES } from '@/tokens/colors';
import { FONT_FAMILIES, TYPE_SCALE } from '@/tokens/typography';

const COLORS = PALETTES.dark;
const { fontSize } = TYPE_SCALE.caption;

interface LineMarkProps {
  ends: ScreenPoint[];
  isActive: boolean;
}

/** A dark outline keeps the line visible on enamel and bone. */
export function LineMark({ ends, isActive }: LineMarkProps): ReactNode {
  const color = isActive ? COLORS.warning : COLORS.primary;
  const [start, end] = ends;
  const line = end && { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
  return (
    <>
      {line && <Line {...line} stroke={COLORS.background} strokeOpacity={0.6} strokeWidth={4.5} />}
      {line && <Line {...line} stroke={color} strokeWidth={2.5} />}
      {ends.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={isActive ? 6 : 4.5}
          fill={color}
          stroke={COLORS.background}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

interface LeaderLineProps {
  ends: ScreenPoint[];
  labelCenter: ScreenPoint;
}

/** Joins a label to the middle of its line, since a crowded label can be nearer to another. */
export function LeaderLine({ ends: [start, end], labelCenter }: LeaderLineProps): ReactNode {
  return (
    <Line
      x1={(start.x + end.x) / 2}
      y1={(start.y + end.y) / 2}
      x2={labelCenter.x}
      y2={labelCenter.y}
      stroke={COLORS.inputBorder}
    />
  );
}

interface DistanceLabelProps {
  text: string;
  center: ScreenPoint;
  isActive: boolean;
}

export function DistanceLabel({ text, center, isActive }: DistanceLabelProps): ReactNode {
  const { width, height } = getLabelSize(text);
  return (
    <>
      <Rect
        x={center.x - width / 2}
        y={center.y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={isActive ? COLORS.warning : COLORS.card}
        stroke={isActive ? COLORS.background : COLORS.inputBorder}
      />
      <Text
        x={center.x}
        y={center.y + fontSize * 0.36}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={fontSize}
        fill={isActive ? COLORS.background : COLORS.text}
      >
        {text}
      </Text>
    </>
  );
}

interface MagnifierFrameProps {
  magnifier: Magnifier;
  /** The distance of the dragged line; empty while it has one point. */
  text: string;
}

/** The canvas draws the magnified image. The wide stroke covers its square corners. */
export function MagnifierFrame({ magnifier, text }: MagnifierFrameProps): ReactNode {
  const { origin, size } = magnifier;
  const frame = { ...origin, ...size, rx: 7, fill: 'none' };
  const x = origin.x + size.width / 2;
  const y = origin.y + size.height / 2;
  const reticle = `M${x - 16} ${y}h12m8 0h12M${x} ${y - 16}v12m0 8v12`;
  return (
    <>
      <Rect {...frame} stroke={COLORS.background} strokeWidth={7} />
      <Rect {...frame} stroke={COLORS.warning} strokeWidth={2} />
      <Path d={reticle} stroke={COLORS.background} strokeWidth={4} strokeLinecap="round" />
      <Path d={reticle} stroke={COLORS.warning} strokeWidth={2} strokeLinecap="round" />
      {text !== '' && (
        <DistanceLabel isActive text={text} center={{ x, y: origin.y + size.height }} />
      )}
    </>
  );
}
