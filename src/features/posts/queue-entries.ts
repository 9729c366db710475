import type { CreatePostRequest, Post, QueueItem } from '@/api/generated/types.gen';
import type { RejectedWrite } from '@/api/write-queue';
import type { LocalTake } from '@/features/takes/take-record';

import { parseQueueChange, type QueueChange } from './queue-changes';

export type QueueSection = QueueItem['section'];

/** A take with its current post, as the server and this phone know it together. */
export interface QueueEntry extends Omit<QueueItem, 'durationSec' | 'mediaStatus' | 'mediaError'> {
  /** True if the recording is on this phone. */
  isLocal: boolean;
  /** True if the server has a video that it can post. */
  isUploaded: boolean;
  /** The latest change that the server's data does not show yet. */
  pendingChange: QueueChange['kind'] | null;
  /** The latest attempt to schedule the take, if the server refused it. */
  rejection: RejectedWrite | null;
}

export interface QueueSources {
  items: QueueItem[];
  /** A local take recorded after this time cannot be among `items`. */
  fetchedAtMs: number;
  localTakes: LocalTake[];
  /** Changes that `items` predate, oldest first. */
  changes: QueueChange[];
  rejectedWrites: RejectedWrite[];
}

/** Returns the server's items, preceded by the local takes that the server cannot have listed. */
export function mergeQueue(sources: QueueSources): QueueEntry[] {
  const { items, fetchedAtMs, localTakes, changes, rejectedWrites } = sources;
  const localIds = new Set(localTakes.map((take) => take.id));
  // A take that changes section between two requests can appear on both pages.
  const itemsById = new Map(items.map((item) => [item.takeId, item]));
  const rejectedChanges = rejectedWrites.flatMap(({ write }) => parseQueueChange(write) ?? []);
  const unsentIds = [...changes, ...rejectedChanges].flatMap((change) =>
    change.kind === 'createTake' ? change.takeId : [],
  );

  // Any other local take that is missing from `items` is on a later page or under another filter.
  const newTakes = localTakes.filter(
    ({ id, createdAt }) =>
      !itemsById.has(id) && (unsentIds.includes(id) || Date.parse(createdAt) > fetchedAtMs),
  );
  return [...newTakes.map(createLocalItem), ...itemsById.values()].flatMap(
    (item) => createEntry(item, localIds.has(item.takeId), sources) ?? [],
  );
}

/** Returns null if the take is being deleted. */
export function createEntry(
  item: QueueItem,
  isLocal: boolean,
  { changes, rejectedWrites }: Pick<QueueSources, 'changes' | 'rejectedWrites'>,
): QueueEntry | null {
  const { takeId, section, question, createdAt, coverUrl, post, mediaStatus } = item;
  let entry: QueueEntry = {
    takeId,
    section,
    question,
    createdAt,
    coverUrl,
    post,
    isLocal,
    isUploaded: mediaStatus === 'rendering' || mediaStatus === 'rendered',
    pendingChange: null,
    rejection: rejectedWrites.filter((rejected) => isRejectionOf(rejected, item)).at(-1) ?? null,
  };

  for (const change of changes) {
    if (!isChangeOf(change, entry)) continue;
    if (change.kind === 'deleteTake') return null;
    entry = { ...applyChange(entry, change), pendingChange: change.kind };
  }
  return entry;
}

export function createLocalItem({ id, question, createdAt, durationMs }: LocalTake): QueueItem {
  return {
    takeId: id,
    section: 'drafts',
    question,
    createdAt,
    durationSec: durationMs / 1000,
    mediaStatus: 'none',
    mediaError: null,
    coverUrl: null,
    post: null,
  };
}

function isChangeOf(
  change: QueueChange,
  { takeId, post }: Pick<QueueItem, 'takeId' | 'post'>,
): boolean {
  return 'takeId' in change ? change.takeId === takeId : change.postId === post?.id;
}

/** A refusal no longer matters once another post of the take exists, or its post has gone out. */
function isRejectionOf({ write }: RejectedWrite, item: QueueItem): boolean {
  const change = parseQueueChange(write);
  if (!change || !isChangeOf(change, item)) return false;
  if (change.kind === 'createPost') return item.post === null;
  const isPastChanging = item.post?.status === 'posting' || item.post?.status === 'posted';
  return change.kind === 'reschedulePost' && !isPastChanging;
}

function applyChange(entry: QueueEntry, change: QueueChange): QueueEntry {
  switch (change.kind) {
    case 'createPost':
      // The server has the post already if only its answer was lost.
      if (entry.post?.id === change.request.id) return entry;
      return { ...entry, section: 'drafts', post: createDraftPost(change.request) };
    case 'reschedulePost':
      return { ...entry, post: entry.post && { ...entry.post, ...change.request } };
    case 'cancelPost':
      return { ...entry, section: 'drafts', post: null };
    default:
      return entry;
  }
}

function createDraftPost(request: CreatePostRequest): Post {
  return {
    ...request,
    status: 'draft',
    postedAt: null,
    externalId: null,
    permalink: null,
    errorCode: null,
    error: null,
  };
}
