import type { QueueEntry, QueueSection } from '@/features/posts/queue-entries';

export type QueueRow =
  | { type: 'header'; key: string; section: QueueSection }
  | { type: 'entry'; key: string; entry: QueueEntry };

const SECTIONS: QueueSection[] = ['failed', 'scheduled', 'drafts', 'posted'];

/** Returns the list's rows: failed posts first, each section under its header. */
export function createQueueRows(entries: QueueEntry[]): QueueRow[] {
  return SECTIONS.flatMap((section): QueueRow[] => {
    const entryRows = entries
      .filter((entry) => entry.section === section)
      .map((entry): QueueRow => ({ type: 'entry', key: entry.takeId, entry }));
    return entryRows.length > 0 ? [{ type: 'header', key: section, section }, ...entryRows] : [];
  });
}
