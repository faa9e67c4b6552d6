import type { OwnerAuthenticator } from '@/interfaces/OwnerAuthenticator';

export const browserOwnerAuthenticator: OwnerAuthenticator = {
  requestAuthentication: async (promptMessage) =>
    window.confirm(promptMessage) ? 'authenticated' : 'rejected',
};
