import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  chipClassName?: string;
}

/** A single choice among options that wrap onto several lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  chipClassName,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-touch grow items-center justify-center rounded-control border px-3 active:opacity-70',
              isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-card',
              chipClassName,
            )}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primary' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
