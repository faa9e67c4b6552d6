import { z } from 'zod';

import { MOYERS_PROBABILITIES } from '../analysis/moyersTable';

export const LANGUAGES = ['pt', 'en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Each field has its own default, so one missing or invalid value does not reset the others. */
export const settingsSchema = z.object({
  formatVersion: z.literal(1).catch(1),
  /** Null until the user chooses a language; the app then follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  defaultProbability: z.literal(MOYERS_PROBABILITIES).catch(75),
  disclaimerAccepted: z.boolean().catch(false),
  appearance: z.enum(APPEARANCES).catch('system'),
  isAppLockEnabled: z.boolean().catch(false),
  /** When a backup of all patients last completed. */
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Returns the first supported language of `deviceLanguageCodes`, or English. */
export function resolveDeviceLanguage(deviceLanguageCodes: (string | null)[]): Language {
  const isSupported = (code: string | null): code is Language =>
    LANGUAGES.some((language) => language === code);
  return deviceLanguageCodes.find(isSupported) ?? 'en';
}
