import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { useModalLayer } from '@/components/ui/overlay/useModalLayer';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSubmission } from '@/components/ui/useSubmission';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import type { LockState } from '@/stores/appLockStore';

export function LockScreen({
  isPromptPending,
  requestUnlock,
}: Pick<LockState, 'isPromptPending' | 'requestUnlock'>): ReactNode {
  const { t } = useLocalizer();
  const { ownerAuthenticator } = useDependencies();

  async function verifyOwner(): Promise<boolean> {
    const result = await ownerAuthenticator.requestAuthentication(t('privacy:lock.prompt'));
    // "unavailable" unlocks too: removing the device's passcode must not lock the owner out.
    return result !== 'rejected';
  }

  const { submit, isSubmitting, hasFailed } = useSubmission(() => requestUnlock(verifyOwner));
  const showPrompt = useEffectEvent(submit);

  useEffect(() => {
    if (isPromptPending) void showPrompt();
  }, [isPromptPending]);
  useModalLayer(() => BackHandler.exitApp());

  return (
    <View className="absolute inset-0">
      <Screen className="px-4">
        <StatusMessage
          illustration={<BrandMark size={80} />}
          title={t('privacy:lock.title')}
          message={t('privacy:lock.message')}
        >
          {hasFailed && (
            <Banner tone="danger" message={t('privacy:lock.error')} className="w-full max-w-sm" />
          )}
          <Button
            icon={LockOpen}
            label={t('privacy:lock.unlock')}
            isBusy={isSubmitting}
            onPress={() => submit()}
          />
        </StatusMessage>
      </Screen>
    </View>
  );
}
