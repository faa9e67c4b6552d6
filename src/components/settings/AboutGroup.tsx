import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';

import { DisclaimerNotices } from '@/components/shell/DisclaimerNotices';
import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/i18n/useLocalizer';

export function AboutGroup(): ReactNode {
  const { t } = useLocalizer();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  return (
    <>
      <RowGroup title={t('settings:about.title')}>
        <GroupRow
          icon={BookOpen}
          label={t('settings:about.methods')}
          description={t('settings:about.methodsDescription')}
          onPress={() => router.navigate('/methods')}
        />
        <GroupRow
          icon={Stethoscope}
          label={t('settings:about.disclaimer')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <GroupRow
          icon={Info}
          label={t('settings:about.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
      {isDisclaimerOpen && (
        <Sheet
          title={t('settings:about.disclaimer')}
          onRequestClose={() => setIsDisclaimerOpen(false)}
        >
          <DisclaimerNotices />
        </Sheet>
      )}
    </>
  );
}
