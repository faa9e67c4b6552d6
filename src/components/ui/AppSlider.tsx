import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/tokens/colors';
import { TOUCH_TARGET_SIZE } from '@/tokens/layout';

import { useTheme } from './ThemeScope';

interface AppSliderProps {
  label: string;
  value: number;
  /** What a screen reader announces for `value`. */
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  color?: ColorName;
  onChange: (value: number) => void;
  onSlidingChange?: (isSliding: boolean) => void;
}

/** It fills the free width of a row. */
export function AppSlider({ step = 1, color = 'primary', ...props }: AppSliderProps): ReactNode {
  const { colors } = useTheme();
  // While a finger is down the value prop stays constant: a late update would move the thumb back.
  const [slidingStartValue, setSlidingStartValue] = useState<number | null>(null);
  return (
    <Slider
      tapToSeek
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueText }}
      aria-valuemin={props.minimum}
      aria-valuemax={props.maximum}
      aria-valuenow={props.value}
      value={slidingStartValue ?? props.value}
      minimumValue={props.minimum}
      maximumValue={props.maximum}
      step={step}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.inputBorder}
      thumbTintColor={colors.text}
      onValueChange={props.onChange}
      onSlidingStart={() => {
        setSlidingStartValue(props.value);
        props.onSlidingChange?.(true);
      }}
      onSlidingComplete={(value) => {
        props.onChange(value);
        setSlidingStartValue(null);
        props.onSlidingChange?.(false);
      }}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET_SIZE } });
