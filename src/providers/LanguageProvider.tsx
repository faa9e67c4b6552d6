import { type ReactNode, useEffect, useState } from 'react';

import { resolveDeviceLanguage } from '@/domain/settings/settings';
import { i18n } from '@/i18n/i18n';

import { useDependencies } from './dependenciesContext';
import { useSettings } from './SettingsProvider';

/** Applies the language setting. `children` first render once it is applied. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { getDeviceLanguageCodes } = useDependencies();
  const { settings } = useSettings();
  const language = settings.language ?? resolveDeviceLanguage(getDeviceLanguageCodes());
  const [isApplied, setIsApplied] = useState(false);

  useEffect(() => {
    void i18n.changeLanguage(language, () => setIsApplied(true));
  }, [language]);

  return isApplied && children;
}
