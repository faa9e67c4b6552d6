import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppLockToggle } from '@/hooks/privacy/useAppLockToggle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

export function PrivacyGroup(): ReactNode {
  const { t } = useLocalizer();
  const { isAppLockEnabled } = useSettings().settings;
  const setAppLockEnabled = useAppLockToggle();
  return (
    <RowGroup title={t('privacy:title')} footnote={t('privacy:footnote')}>
      <SwitchRow
        icon={Lock}
        label={t('privacy:setting.label')}
        description={t('privacy:setting.description')}
        isOn={isAppLockEnabled}
        onChange={setAppLockEnabled}
      />
    </RowGroup>
  );
}
