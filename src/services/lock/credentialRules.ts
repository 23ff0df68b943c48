export type CredentialKind = 'pin' | 'password';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
const MIN_PASSWORD_LENGTH = 6;

export function isValidCredential(kind: CredentialKind, credential: string): boolean {
  const { length } = [...credential];
  return kind === 'pin'
    ? /^\d+$/.test(credential) && length >= MIN_PIN_LENGTH && length <= MAX_PIN_LENGTH
    : length >= MIN_PASSWORD_LENGTH;
}
