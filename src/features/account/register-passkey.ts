import type { AxiosInstance } from 'axios';
import Constants from 'expo-constants';

import { isApiError } from '@/api/api-error';
import type {
  Passkey,
  PasskeyChallenge,
  PasskeyRegistrationRequest,
} from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import type { Passkeys } from '@/services/passkeys';

const MAX_NAME_LENGTH = 60;

/** Resolves to null if the creator cancels the system's prompt. */
export async function registerPasskey(
  api: AxiosInstance,
  passkeys: Passkeys,
): Promise<Passkey | null> {
  const { challengeId, options } = (await api.post<PasskeyChallenge>('/passkeys/challenge')).data;
  const credential = await passkeys.createCredential(options);
  if (!credential) return null;

  const deviceName = Constants.deviceName?.trim() || i18n.t('account:passkeys.defaultName');
  const name = Array.from(deviceName).slice(0, MAX_NAME_LENGTH).join('');
  const body: PasskeyRegistrationRequest = { challengeId, credential, name };
  return (await api.post<Passkey>('/passkeys', body)).data;
}

export function getRegistrationErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t('account:passkeys.addFailed');
}
