import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import {
  COLOR_NAMES,
  type ColorScheme,
  getColorVariable,
  type Palette,
  PALETTES,
} from '@/tokens/colors';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(COLOR_NAMES.map((name) => [getColorVariable(name), palette[name]])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  scheme: ColorScheme;
}

/** Sets the palette for the color classes and for useTheme in its subtree. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...viewProps} style={COLOR_VARIABLES[scheme]} />
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
