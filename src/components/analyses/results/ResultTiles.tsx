import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ResultTile } from '@/helpers/analyses/resultSection';

import { FlagDot } from './FlagDot';
import { QuantityText } from './QuantityText';

export function ResultTiles({ tiles }: { tiles: ResultTile[] }): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <View className={clsx('flex-row flex-wrap', isWide ? '-mx-0.5' : '-mx-2.5')}>
      {tiles.map(({ label, quantity, isFlagged }) => (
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
              className="px-1 text-center"
            >
              {label}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-center gap-x-1">
              {isFlagged && <FlagDot />}
              <QuantityText
                quantity={quantity}
                size="inline"
                color={isFlagged ? 'warning' : undefined}
              />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
