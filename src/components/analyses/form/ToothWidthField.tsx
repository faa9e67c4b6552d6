import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ToothField } from '@/domain/analysis/analysisField';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';

import { LengthInput } from './LengthInput';
import { NumberedTooth, type NumberedToothProps } from '../chart/NumberedTooth';

interface ToothWidthFieldProps {
  field: ToothField;
  toothHeight: number;
  /** A number above the tooth has the input above it. */
  numberPosition: NumberedToothProps['numberPosition'];
}

export function ToothWidthField({
  field,
  toothHeight,
  numberPosition,
}: ToothWidthFieldProps): ReactNode {
  const { selectField } = useAnalysisFormActions();
  const highlight = useAnalysisForm(({ activeField, flaggedTeeth }) => {
    if (activeField === field) return 'active';
    return flaggedTeeth.includes(field.fdi) ? 'flagged' : 'none';
  });

  return (
    <View className={clsx('gap-1 px-0.5', numberPosition === 'above' && 'flex-col-reverse')}>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        tabIndex={-1}
        onPress={() => selectField(field)}
        className="active:opacity-70"
      >
        <NumberedTooth
          fdi={field.fdi}
          highlight={highlight}
          height={toothHeight}
          numberPosition={numberPosition}
        />
      </Pressable>
      <LengthInput field={field} />
    </View>
  );
}
