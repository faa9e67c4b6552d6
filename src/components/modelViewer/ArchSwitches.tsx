import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { PaneSwitch } from '@/components/viewer/PaneSwitch';
import { ViewerProgress } from '@/components/viewer/ViewerProgress';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import type { ModelDisplay } from '@/hooks/modelViewer/useModelDisplay';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ArchSwitchesProps {
  ownArch: Arch;
  display: ModelDisplay;
}

/** A visibility switch for each arch. Hiding the only visible arch shows the other. */
export function ArchSwitches({ ownArch, display }: ArchSwitchesProps): ReactNode {
  const { t } = useLocalizer();
  const { shownScans, showScans, opposingLoad } = display;
  const isOpposingShown = shownScans !== 'own';

  return (
    <>
      <View pointerEvents="box-none" className="absolute inset-x-4 top-0 items-start gap-2">
        <View className="flex-row gap-2">
          {ARCHES.map((arch) => {
            const otherScan = arch === ownArch ? 'opposing' : 'own';
            const isShown = shownScans !== otherScan;
            return (
              <PaneSwitch
                key={arch}
                label={t(`modelViewer:arch.${arch}`)}
                icon={isShown ? Eye : EyeOff}
                isOn={isShown}
                onToggle={() => showScans(isShown ? otherScan : 'both')}
              />
            );
          })}
        </View>
        {isOpposingShown && opposingLoad.query.isError && (
          <Banner
            tone="danger"
            message={t('modelViewer:opposing.error')}
            className="w-full max-w-md"
          />
        )}
      </View>
      {isOpposingShown && opposingLoad.query.isLoading && (
        <ViewerProgress
          label={t('modelViewer:loading')}
          fraction={opposingLoad.fraction}
          onCancel={() => showScans('own')}
        />
      )}
    </>
  );
}
