import Percent from 'lucide-react-native/icons/percent';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { GroupRow } from '@/components/ui/GroupRow';
import { Sheet } from '@/components/ui/Sheet';
import { MOYERS_PROBABILITIES } from '@/domain/analysis/moyersTable';
import type { Settings } from '@/domain/settings/settings';
import { useSettingsUpdate } from '@/hooks/settings/useSettingsUpdate';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

export function DefaultProbabilityRow(): ReactNode {
  const { t, formatPercent } = useLocalizer();
  const { settings } = useSettings();
  const updateSettings = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('settings:probability.label');

  function handleChange(defaultProbability: Settings['defaultProbability']): void {
    updateSettings({ defaultProbability });
    setIsSheetOpen(false);
  }

  return (
    <>
      <GroupRow
        icon={Percent}
        label={label}
        value={formatPercent(settings.defaultProbability, 0)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onRequestClose={() => setIsSheetOpen(false)}>
          <AppText color="textMuted">{t('settings:probability.message')}</AppText>
          <ChipGroup
            label={label}
            options={MOYERS_PROBABILITIES.map((value) => ({
              value,
              label: formatPercent(value, 0),
            }))}
            value={settings.defaultProbability}
            onChange={handleChange}
            chipClassName="min-w-[17%] px-1"
          />
        </Sheet>
      )}
    </>
  );
}
