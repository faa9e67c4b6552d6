import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/tokens/layout';
import { MAX_DENSE_FONT_SCALE } from '@/tokens/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';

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

function SegmentHighlight({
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
      <View className="flex-1 rounded-lg bg-primarySoft" />
    </Animated.View>
  );
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const isTabList = segmentRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={mergeClassNames('flex-row rounded-xl border border-border bg-card', className)}
    >
      {selectedIndex >= 0 && (
        <SegmentHighlight index={selectedIndex} segmentCount={segments.length} />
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
            className="min-h-touch flex-1 flex-row items-center justify-center gap-2 p-1 active:opacity-70"
          >
            {segment.icon && <Icon icon={segment.icon} color={color} size={17} />}
            <AppText
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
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
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
});
