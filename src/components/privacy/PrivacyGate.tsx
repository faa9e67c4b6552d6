import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { trackDialogDependencies } from '@/hooks/privacy/trackDialogDependencies';
import { useAppLock } from '@/hooks/privacy/useAppLock';
import { useLocalizer } from '@/i18n/useLocalizer';
import { DependenciesContext, useDependencies } from '@/providers/dependenciesContext';

import { LockScreen } from './LockScreen';

/**
 * Covers `children` in the app switcher and while the app is locked. They stay mounted, so forms
 * keep their input and imports continue.
 */
export function PrivacyGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const { isLocked, isInForeground, isPromptPending, requestUnlock, trackSystemDialog } =
    useAppLock();
  const dependencies = useDependencies();
  const [trackedDependencies] = useState(() =>
    trackDialogDependencies(dependencies, trackSystemDialog),
  );

  return (
    <DependenciesContext value={trackedDependencies}>
      <View collapsable={false} aria-hidden={isLocked} className="flex-1">
        {children}
      </View>
      {isLocked && <LockScreen isPromptPending={isPromptPending} requestUnlock={requestUnlock} />}
      {!isLocked && !isInForeground && (
        <View
          accessible
          role="img"
          aria-label={t('privacy:cover')}
          className="absolute inset-0 items-center justify-center bg-background"
        >
          <BrandMark size={96} />
        </View>
      )}
    </DependenciesContext>
  );
}
