import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ARCHES } from '@/domain/dentition/arch';
import { ARCH_TEETH } from '@/domain/dentition/tooth';

import { ToothSilhouette } from './ToothSilhouette';

export function DentitionPreview({
  highlightedTeeth,
}: {
  highlightedTeeth: readonly number[];
}): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1 rounded-control bg-background px-2 py-4">
      {ARCHES.map((arch) => (
        <View key={arch} className="w-full max-w-[440px] flex-row">
          {ARCH_TEETH[arch].map((fdi) => (
            <View
              key={fdi}
              className={clsx('flex-1', !highlightedTeeth.includes(fdi) && 'opacity-40')}
            >
              <ToothSilhouette
                fdi={fdi}
                highlight={highlightedTeeth.includes(fdi) ? 'active' : 'none'}
                height={72}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
