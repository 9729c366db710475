import type { Post, PostTimes, QueueItemDetail, Take } from '@/api/generated/types.gen';
import { dayjs } from '@/utils/dayjs';

import type { FakeState } from './fake-state';

export const FAKE_TIMEZONE = 'America/New_York';

const SECTION_ORDER = ['failed', 'scheduled', 'drafts', 'posted'];
const SECTIONS = {
  failed: 'failed',
  posting: 'scheduled',
  scheduled: 'scheduled',
  draft: 'drafts',
  cancelled: 'drafts',
  posted: 'posted',
} as const;

export function describeQueueItem(state: FakeState, take: Take): QueueItemDetail {
  const { id: takeId, question, durationSec, createdAt, mediaStatus, coverUrl, videoUrl } = take;
  const storedPost = state.posts.get(takeId);
  const isReady = storedPost?.status === 'draft' && mediaStatus === 'rendered';
  const post = isReady ? { ...storedPost, status: 'scheduled' as const } : storedPost;

  return {
    ...{ takeId, question, durationSec, createdAt, mediaStatus, coverUrl, videoUrl },
    mediaError: null,
    section: post ? SECTIONS[post.status] : 'drafts',
    post: post && post.status !== 'cancelled' ? post : null,
    lastCaption: post?.caption ?? null,
    history: post ? [{ ...post, at: post.postedAt ?? createdAt }] : [],
  };
}

export function listQueueItems(state: FakeState): QueueItemDetail[] {
  const getSortTime = ({ section, post, createdAt }: QueueItemDetail) =>
    section === 'scheduled' && post ? Date.parse(post.scheduledAt) : -Date.parse(createdAt);
  return [...state.takes.values()]
    .map((take) => describeQueueItem(state, take))
    .sort(
      (first, second) =>
        SECTION_ORDER.indexOf(first.section) - SECTION_ORDER.indexOf(second.section) ||
        getSortTime(first) - getSortTime(second),
    );
}

export function listPosts(state: FakeState, ...statuses: Post['status'][]): Post[] {
  return listQueueItems(state).flatMap(({ post }) =>
    post && statuses.includes(post.status) ? post : [],
  );
}

export function describePostTimes(state: FakeState): PostTimes {
  const times = listPosts(state, 'posted').map(({ postedAt }) => dayjs(postedAt).tz(FAKE_TIMEZONE));
  const countPosts = (weekday: number, hour: number) =>
    times.filter((time) => time.day() === weekday && time.hour() === hour).length;
  return {
    timezone: FAKE_TIMEZONE,
    publishedCounts: Array.from({ length: 7 }, (_, weekday) =>
      Array.from({ length: 24 }, (_, hour) => countPosts(weekday, hour)),
    ),
    calendarPosts: listPosts(state, 'draft', 'scheduled', 'posting', 'posted'),
  };
}

/** Adds a rendered take with a post, or gives a post to the existing take with that identifier. */
export function addPost(
  state: FakeState,
  postFields: Partial<Post> & Pick<Post, 'takeId' | 'status' | 'scheduledAt'>,
  takeFields: Partial<Take> = {},
): Post {
  const { takeId, status, scheduledAt } = postFields;
  const take: Take = {
    id: takeId,
    promptId: null,
    question: 'How big should an emergency fund be?',
    durationSec: 42,
    status: 'ready',
    createdAt: dayjs(Math.min(Date.parse(scheduledAt), Date.now()))
      .subtract(3, 'hour')
      .toISOString(),
    mediaError: '',
    remoteKey: null,
    coverUrl: null,
    transcript: [],
    cuts: [],
    captionsOn: true,
    captionStyle: 'bold',
    coverTimeMs: 0,
    ...state.takes.get(takeId),
    mediaStatus: 'rendered',
    videoUrl: '/sample-take.mp4',
    ...takeFields,
  };
  const post: Post = {
    id: `post-${takeId}`,
    channelIds: [state.channel.id],
    caption: take.question,
    suggested: false,
    postedAt: status === 'posted' ? scheduledAt : null,
    externalId: null,
    permalink: status === 'posted' ? 'https://www.instagram.com/reels/' : null,
    errorCode: null,
    error: null,
    ...postFields,
  };
  state.takes.set(takeId, take);
  state.posts.set(takeId, post);
  return post;
}
