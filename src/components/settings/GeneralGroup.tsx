import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { APPEARANCES, type Language, LANGUAGES } from '@/domain/settings/settings';
import { useSettingsUpdate } from '@/hooks/settings/useSettingsUpdate';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

import { DefaultProbabilityRow } from './DefaultProbabilityRow';

/** Not translated, so that users recognize their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { pt: 'Português', en: 'English', es: 'Español' };

interface SegmentedRowProps<Value> {
  icon: LucideIcon;
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactNode {
  return (
    <View>
      <GroupRow icon={icon} label={controlProps.label} />
      <SegmentedControl {...controlProps} className="mx-4 mb-3" />
    </View>
  );
}

export function GeneralGroup(): ReactNode {
  const { t, language } = useLocalizer();
  const { appearance } = useSettings().settings;
  const updateSettings = useSettingsUpdate();
  return (
    <RowGroup title={t('settings:general')}>
      <SegmentedRow
        icon={Languages}
        label={t('settings:language')}
        segments={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
      />
      <SegmentedRow
        icon={SunMoon}
        label={t('settings:appearance.label')}
        segments={APPEARANCES.map((value) => ({ value, label: t(`settings:appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <DefaultProbabilityRow />
    </RowGroup>
  );
}
