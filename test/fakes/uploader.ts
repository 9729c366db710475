import type { Uploader } from '@/services/uploader';

export function createFakeUploader(): Uploader {
  return {};
}
