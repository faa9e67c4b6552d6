import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FONT_FAMILIES } from '@/tokens/typography';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

/** Keeps the splash screen until the fonts have loaded. If they fail, the system font is used. */
export function FontGate({ children }: { children: ReactNode }): ReactNode {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  const isSettled = isLoaded || error !== null;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return isSettled && children;
}
