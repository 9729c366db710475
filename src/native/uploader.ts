import type { Uploader } from '@/services/uploader';

export function createNativeUploader(): Uploader {
  return {};
}
