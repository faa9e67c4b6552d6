import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { PALETTES } from '@/tokens/colors';

import { useDependencies } from './dependenciesContext';
import { useSettings } from './SettingsProvider';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useDependencies();
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: PALETTES[scheme].background },
  };

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  // The root view is visible during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeScope>
  );
}
