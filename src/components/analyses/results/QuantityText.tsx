import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatQuantityValue, NO_VALUE_TEXT, type Quantity } from '@/helpers/analyses/quantity';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ColorName } from '@/tokens/colors';
import { TYPE_SCALE } from '@/tokens/typography';

const VARIANTS = {
  large: { value: 'result', unit: 'body' },
  small: { value: 'heading', unit: 'micro' },
  inline: { value: 'body', unit: 'micro' },
} as const;

interface FigureStyle {
  size: keyof typeof VARIANTS;
  color?: ColorName;
}

interface FigureTextProps extends FigureStyle {
  text: string;
  unit: Quantity['unit'];
}

/** A prominent number with a smaller unit. */
export function FigureText({ text, unit, size, color }: FigureTextProps): ReactNode {
  const variants = VARIANTS[size];
  const hasValue = text !== NO_VALUE_TEXT;
  // On Android, a nested text's lineHeight applies to the whole line and would clip the number.
  const { lineHeight } = TYPE_SCALE[variants.value];
  return (
    <AppText
      isNumeric
      variant={variants.value}
      weight="bold"
      color={hasValue ? color : 'textMuted'}
    >
      {text}
      <AppText
        variant={variants.unit}
        weight="semibold"
        color={color ?? 'textMuted'}
        style={{ lineHeight }}
      >
        {hasValue && `\u00a0${unit}`}
      </AppText>
    </AppText>
  );
}

export function QuantityText({
  quantity,
  ...figureStyle
}: FigureStyle & { quantity: Quantity }): ReactNode {
  const text = formatQuantityValue(useLocalizer(), quantity);
  return <FigureText text={text} unit={quantity.unit} {...figureStyle} />;
}
