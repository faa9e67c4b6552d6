/** "unavailable" means that the device has no passcode or biometrics to check. */
type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface OwnerAuthenticator {
  /** Shows the system's biometric prompt, which falls back to the device's passcode. */
  requestAuthentication(promptMessage: string): Promise<AuthenticationResult>;
}
