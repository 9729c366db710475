import type { Uploader } from '@/services/uploader';

export function createFakeUploader(): jest.Mocked<Uploader> {
  return { uploadFile: jest.fn().mockResolvedValue(200) };
}
