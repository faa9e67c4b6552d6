import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/tokens/colors';

import { mergeClassNames } from './mergeClassNames';
import { useTheme } from './ThemeScope';

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

const getTextClassName = cva('', {
  variants: {
    variant: {
      result: 'font-bold text-result',
      title: 'font-bold text-title',
      heading: 'font-semibold text-heading',
      body: 'font-regular text-body',
      caption: 'font-regular text-caption',
      micro: 'font-medium text-micro',
    },
    weight: {
      regular: 'font-regular',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface AppTextProps extends TextProps, VariantProps<typeof getTextClassName> {
  color?: ColorName;
  /** Gives all digits the same width, so that numbers align and do not shift as they change. */
  isNumeric?: boolean;
}

export function AppText({
  variant,
  weight,
  color = 'text',
  isNumeric,
  className,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      className={mergeClassNames(getTextClassName({ variant, weight }), className)}
      style={[{ color: colors[color] }, isNumeric && TABULAR_FIGURES, style]}
    />
  );
}
