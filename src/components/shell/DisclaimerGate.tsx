import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSubmission } from '@/components/ui/useSubmission';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

import { DisclaimerNotices } from './DisclaimerNotices';

/** Shows the disclaimer in place of every route until it is accepted. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const { isShort } = useWindowLayout();
  const { settings, updateSettings } = useSettings();
  const { submit, isSubmitting, hasFailed } = useSubmission(() =>
    updateSettings({ disclaimerAccepted: true }),
  );

  if (settings.disclaimerAccepted) return children;
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow items-center justify-center p-6">
        <View className={clsx('w-full gap-6', isShort ? 'flex-row items-center' : 'max-w-md')}>
          <View className={clsx('items-center gap-1', isShort && 'w-1/3')}>
            <BrandMark size={80} />
            <AppText role="heading" variant="title" className="mt-3">
              {t('common:appName')}
            </AppText>
            <AppText color="textMuted" className="text-center">
              {t('common:tagline')}
            </AppText>
          </View>
          <View className={clsx('gap-4', isShort && 'flex-1')}>
            <DisclaimerNotices />
            {hasFailed && <Banner tone="danger" message={t('common:changeError')} />}
            <Button
              label={t('common:disclaimer.accept')}
              isBusy={isSubmitting}
              onPress={() => submit()}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
