import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Loader from 'lucide-react-native/icons/loader';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Post } from '@/api/generated/types.gen';
import { formatPostDay, formatPostTime, type Clock } from '@/features/posts/format-post-time';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { getRejectionMessage } from '@/features/posts/rejection-message';
import { i18n } from '@/i18n/i18n';
import type { ColorName } from '@/theme/colors';

export interface EntryStatus {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  /** Present when the creator has to act: what went wrong and what to do. */
  problem?: string;
}

export interface StatusContext {
  clock: Clock;
  isOnline: boolean;
  hasUploadJob: boolean;
}

const t = i18n.getFixedT(null, 'queue');

export function getEntryStatus(entry: QueueEntry, context: StatusContext): EntryStatus {
  const { post, pendingChange, rejection, isLocal, isUploaded, createdAt } = entry;

  if (pendingChange && !context.isOnline && !context.hasUploadJob) {
    return { icon: CloudOff, color: 'textSecondary', label: i18n.t('waitingForConnection') };
  }
  if (pendingChange === 'reschedulePost' && !context.hasUploadJob) {
    return { icon: Loader, color: 'textSecondary', label: t('status.scheduling') };
  }
  if (rejection) {
    const label = t(post ? 'status.notRescheduled' : 'status.notScheduled');
    return createProblem(label, getRejectionMessage(rejection));
  }
  if (post) return getPostStatus(post, entry, context);
  if (!isLocal && !isUploaded) {
    return { icon: Smartphone, color: 'textSecondary', label: t('status.otherDevice') };
  }
  const day = formatPostDay(createdAt, context.clock);
  return { icon: PencilLine, color: 'textSecondary', label: t('status.draft', { day }) };
}

function getPostStatus(post: Post, entry: QueueEntry, context: StatusContext): EntryStatus {
  const { clock, hasUploadJob } = context;

  if (post.errorCode && !entry.pendingChange) {
    const reason = t(`failures.${post.errorCode}`);
    const label = t(post.status === 'failed' ? 'status.failed' : 'status.held', { reason });
    const isAccessLost = post.errorCode === 'reconnect_channel';
    return createProblem(label, isAccessLost ? t('problems.accessLost') : (post.error ?? reason));
  }
  if (post.status === 'posted') {
    const time = formatPostTime(post.postedAt ?? post.scheduledAt, clock);
    return { icon: CircleCheck, color: 'success', label: t('status.posted', { time }) };
  }
  if (post.status === 'posting') {
    return { icon: Loader, color: 'warning', label: t('status.posting') };
  }
  if (post.status === 'scheduled') {
    return { icon: ClockIcon, color: 'infoText', label: formatPostTime(post.scheduledAt, clock) };
  }

  if (!entry.isLocal && !entry.isUploaded) {
    return { icon: CloudUpload, color: 'textSecondary', label: t('status.uploadingElsewhere') };
  }
  if (isUploadMissing(entry, hasUploadJob)) {
    return createProblem(t('status.uploadStopped'), t('problems.uploadStopped'));
  }
  const time = formatPostTime(post.scheduledAt, clock, 'inline');
  return { icon: ClockIcon, color: 'textSecondary', label: t('status.planned', { time }) };
}

/** True if a draft post waits for a video that nothing is uploading. */
export function isUploadMissing(entry: QueueEntry, hasUploadJob: boolean): boolean {
  const { post, isLocal, isUploaded, pendingChange } = entry;
  const isWaiting = post?.status === 'draft' && post.errorCode === null && pendingChange === null;
  return isWaiting && isLocal && !isUploaded && !hasUploadJob;
}

function createProblem(label: string, problem: string): EntryStatus {
  return { icon: TriangleAlert, color: 'danger', label, problem };
}
