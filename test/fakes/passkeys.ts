import type { Passkeys } from '@/services/passkeys';

export function createFakePasskeys(): jest.Mocked<Passkeys> {
  return {
    isSupported: jest.fn().mockReturnValue(true),
    createCredential: jest.fn().mockResolvedValue({ id: 'credential' }),
    getCredential: jest.fn().mockResolvedValue({ id: 'credential' }),
  };
}
