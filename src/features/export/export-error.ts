import { getErrorMessage } from '@/api/api-error';

/** A failure whose `message` is written for the creator. */
export class ExportError extends Error {
  override name = 'ExportError';
}

export function getExportErrorMessage(error: unknown): string {
  return error instanceof ExportError ? error.message : getErrorMessage(error);
}
