import type { QueueEntry } from '@/features/posts/queue-entries';
import { i18n } from '@/i18n/i18n';

/** A take without a prompt is named by the first line of its caption, once it has one. */
export function getEntryTitle({ question, post }: QueueEntry): string {
  return question || post?.caption.split('\n')[0] || i18n.t('queue:untitled');
}
