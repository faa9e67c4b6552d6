import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';

import type { OwnerAuthenticator } from '@/interfaces/OwnerAuthenticator';

/** With the passcode fallback enabled, these occur only when no credential can be checked. */
const UNAVAILABLE_ERRORS: LocalAuthenticationError[] = [
  'not_enrolled',
  'passcode_not_set',
  'not_available',
];

export const deviceOwnerAuthenticator: OwnerAuthenticator = {
  async requestAuthentication(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'authenticated';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'rejected';
  },
};
