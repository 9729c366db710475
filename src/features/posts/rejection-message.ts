import type { RejectedWrite } from '@/api/write-queue';
import { i18n } from '@/i18n/i18n';

/** The server words "too_soon" for a form. Here the time ran out while the post was queued. */
export function getRejectionMessage({ error }: RejectedWrite): string {
  return error.code === 'too_soon' ? i18n.t('queue:rejectedTooSoon') : error.message;
}
