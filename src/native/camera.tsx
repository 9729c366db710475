import type { Camera } from '@/services/camera';

export function createNativeCamera(): Camera {
  const getPermissions = async () => ({ camera: 'denied', microphone: 'denied' }) as const;
  return { getPermissions, requestPermissions: getPermissions, Preview: () => null };
}
