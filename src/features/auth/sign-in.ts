import type { AxiosInstance } from 'axios';

import type {
  CodeVerificationRequest,
  PasskeyChallenge,
  PasskeyVerificationRequest,
  Session,
} from '@/api/generated/types.gen';
import type { Passkeys } from '@/services/passkeys';

export async function requestCode(api: AxiosInstance, email: string): Promise<void> {
  await api.post('/auth/code/request', { email });
}

export async function verifyCode(
  api: AxiosInstance,
  body: CodeVerificationRequest,
): Promise<Session> {
  return (await api.post<Session>('/auth/code/verify', body)).data;
}

/** Resolves to null if the creator cancels the system's prompt. */
export async function verifyPasskey(
  api: AxiosInstance,
  passkeys: Passkeys,
): Promise<Session | null> {
  const { challengeId, options } = (await api.post<PasskeyChallenge>('/auth/passkey/request')).data;
  const credential = await passkeys.getCredential(options);
  if (!credential) return null;
  const body: PasskeyVerificationRequest = { challengeId, credential };
  return (await api.post<Session>('/auth/passkey/verify', body)).data;
}
