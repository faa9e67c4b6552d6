import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ResultTile } from '@/helpers/analyses/resultSection';
import { MAX_DENSE_FONT_SCALE } from '@/tokens/typography';

import { FlagDot } from './FlagDot';

export function ResultTiles({ tiles }: { tiles: ResultTile[] }): ReactNode {
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {tiles.map(({ label, value, isFlagged }) => (
        <View key={label} accessible className="w-[33.3%] p-0.5">
          <View
            className={clsx(
              'grow items-center justify-between rounded-control px-1 py-1.5',
              isFlagged ? 'bg-warningSoft' : 'bg-fill',
            )}
          >
            <AppText
              variant="micro"
              color={isFlagged ? 'warning' : 'textMuted'}
              className="text-center"
            >
              {label}
            </AppText>
            <View className="flex-row items-center gap-1">
              {isFlagged && <FlagDot />}
              <AppText
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
                isNumeric
                weight="semibold"
                color={isFlagged ? 'warning' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {value}
              </AppText>
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
