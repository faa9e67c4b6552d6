import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/tokens/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { useWindowLayout } from './useWindowLayout';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  /** No segment is selected when it is null. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** "tab" when the control switches pages, "radio" when it sets a value. */
  segmentRole?: 'tab' | 'radio';
  /** Segments have equal widths, so in a row the control needs a width or `flex-1`. */
  className?: string;
}

function SegmentHighlight(): ReactNode {
  return <View className="absolute inset-[3px] rounded-lg bg-primarySoft" />;
}

function SlidingHighlight({
  index,
  segmentCount,
}: {
  index: number;
  segmentCount: number;
}): ReactNode {
  const animatedIndex = useDerivedValue(() => withTiming(index, { duration: MOTION_DURATION_MS }));
  const positionStyle = useAnimatedStyle(() => ({
    left: `${(animatedIndex.value * 100) / segmentCount}%`,
  }));
  return (
    <Animated.View style={[styles.indicator, { width: `${100 / segmentCount}%` }, positionStyle]}>
      <SegmentHighlight />
    </Animated.View>
  );
}

/** With enlarged text, segments take the width of their labels, drop their icons and can wrap. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const { isTextEnlarged } = useWindowLayout();
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const isTabList = segmentRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={mergeClassNames(
        'flex-row rounded-xl border border-border bg-card',
        isTextEnlarged && 'flex-wrap',
        className,
      )}
    >
      {selectedIndex >= 0 && !isTextEnlarged && (
        <SlidingHighlight index={selectedIndex} segmentCount={segments.length} />
      )}
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Pressable
            key={segment.value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            className={clsx(
              'min-h-touch flex-row items-center justify-center gap-2 py-1 active:opacity-70',
              isTextEnlarged ? 'grow px-2' : 'flex-1 px-1',
            )}
          >
            {isSelected && isTextEnlarged && <SegmentHighlight />}
            {segment.icon && !isTextEnlarged && (
              <Icon icon={segment.icon} color={color} size={17} />
            )}
            <AppText
              variant={segments.length > 3 ? 'caption' : 'body'}
              weight="semibold"
              color={color}
              className="shrink text-center"
            >
              {segment.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0 },
});
