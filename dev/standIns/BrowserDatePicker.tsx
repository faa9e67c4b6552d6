import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/interfaces/NativeComponents';
import { PALETTES } from '@/tokens/colors';
import { RADII } from '@/tokens/layout';
import { FONT_FAMILIES } from '@/tokens/typography';

export function BrowserDatePicker({ label, value, scheme, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max="9999-12-31"
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        padding: 12,
        borderRadius: RADII.control,
        colorScheme: scheme,
        color: PALETTES[scheme].text,
        backgroundColor: PALETTES[scheme].fill,
        fontFamily: FONT_FAMILIES.regular,
      }}
    />
  );
}
