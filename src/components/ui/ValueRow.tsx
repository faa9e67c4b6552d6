import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/tokens/colors';

import { AppText } from './AppText';
import { DashedRule } from './DashedRule';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A label and its value, below a dashed divider. */
export function ValueRow({ label, value, valueColor }: ValueRowProps): ReactNode {
  return (
    <View accessible>
      <DashedRule />
      <View className="flex-row items-center justify-between gap-3 py-2.5">
        <AppText color="textMuted" className="flex-1">
          {label}
        </AppText>
        <AppText isNumeric weight="semibold" color={valueColor} className="max-w-[60%] text-right">
          {value}
        </AppText>
      </View>
    </View>
  );
}
