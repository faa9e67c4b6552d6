import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatQuantityValue, type Quantity } from '@/helpers/analyses/quantity';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ColorName } from '@/tokens/colors';

const VARIANTS = {
  large: { value: 'result', unit: 'body' },
  small: { value: 'heading', unit: 'micro' },
} as const;

interface QuantityTextProps {
  quantity: Quantity;
  size: keyof typeof VARIANTS;
  color?: ColorName;
}

/** A prominent number with a smaller unit. */
export function QuantityText({ quantity, size, color }: QuantityTextProps): ReactNode {
  const localizer = useLocalizer();
  const hasValue = typeof quantity.value === 'number';
  return (
    <AppText
      isNumeric
      variant={VARIANTS[size].value}
      weight="bold"
      color={hasValue ? color : 'textMuted'}
    >
      {formatQuantityValue(localizer, quantity)}
      <AppText variant={VARIANTS[size].unit} weight="semibold" color={color ?? 'textMuted'}>
        {hasValue && `\u00a0${quantity.unit}`}
      </AppText>
    </AppText>
  );
}
