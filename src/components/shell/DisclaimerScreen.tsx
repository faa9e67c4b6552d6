import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSubmission } from '@/components/ui/useSubmission';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

import { DisclaimerNotices } from './DisclaimerNotices';
import { WelcomePanel } from './WelcomePanel';

export function DisclaimerScreen(): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isExpanded, isShort } = useWindowLayout();
  const { updateSettings } = useSettings();
  const { submit, isSubmitting, hasFailed } = useSubmission(() =>
    updateSettings({ disclaimerAccepted: true }),
  );
  const hasTwoColumns = isExpanded || isShort;
  const hasNoticeRow = isWide && !hasTwoColumns;

  return (
    <Screen className="flex-row">
      {hasTwoColumns && <WelcomePanel className={clsx('my-4 ml-4', isShort ? 'w-2/5' : 'w-1/2')} />}
      <View className="flex-1 items-center justify-center">
        <View className={clsx('w-full shrink', hasTwoColumns ? 'max-w-lg' : 'grow')}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerClassName="grow gap-2 px-4 pt-4"
          >
            {!hasTwoColumns && <WelcomePanel className="grow" />}
            {isExpanded && (
              <AppText role="heading" variant="title" className="mb-2">
                {t('common:disclaimer.heading')}
              </AppText>
            )}
            <DisclaimerNotices isHorizontal={hasNoticeRow} />
          </ScrollView>
          <View className="w-full max-w-lg gap-3 self-center p-4">
            {hasFailed && <Banner tone="danger" message={t('common:changeError')} />}
            <Button
              label={t('common:disclaimer.accept')}
              isBusy={isSubmitting}
              onPress={() => submit()}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}
