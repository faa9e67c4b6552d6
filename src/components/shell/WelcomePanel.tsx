import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArchIllustration } from '@/components/ui/ArchIllustration';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { clampValue } from '@/domain/math/clampValue';
import { useLocalizer } from '@/i18n/useLocalizer';
import { PALETTES } from '@/tokens/colors';

/** The height that the disclaimer's text and button take on a phone. */
const PHONE_TEXT_HEIGHT = 550;

/** The app's name and purpose. Like the app icon, it has the same colors in both schemes. */
export function WelcomePanel({ className }: { className: string }): ReactNode {
  const { t } = useLocalizer();
  const { height } = useWindowDimensions();
  const { isWide, isShort, isTextEnlarged } = useWindowLayout();
  const textStyle = { color: PALETTES.light.onPrimary };
  // Enlarged text on a phone needs the room, so that the clinical notice shows without scrolling.
  const hasIllustration = isWide || !isTextEnlarged;
  const illustrationWidth = isWide
    ? Math.min(height * 0.52, 520)
    : clampValue(height - PHONE_TEXT_HEIGHT, 140, 264);

  return (
    <View
      className={clsx('items-center justify-center gap-4 rounded-sheet px-3 py-6', className)}
      style={{ backgroundColor: PALETTES.light.primary }}
    >
      {hasIllustration && (
        <ArchIllustration width={illustrationWidth} lineColor={PALETTES.dark.warning} />
      )}
      <View className="items-center gap-1">
        <AppText role="heading" variant="result" style={textStyle}>
          {t('common:appName')}
        </AppText>
        <AppText
          variant={isWide && !isShort ? 'heading' : 'body'}
          weight="regular"
          className="text-center"
          style={textStyle}
        >
          {t('common:tagline')}
        </AppText>
      </View>
    </View>
  );
}
