import { Asset } from 'expo-asset';

import type { Post } from '@/api/generated/types.gen';
import { dayjs } from '@/utils/dayjs';

import { addPost, FAKE_TIMEZONE } from './fake-queue';
import type { FakeState } from './fake-state';

const COVERS = [
  require('../../assets/images/creator-coral.jpg'),
  require('../../assets/images/creator-teal.jpg'),
  require('../../assets/images/creator-indigo.jpg'),
];

const TIMED_OUT: Partial<Post> = {
  errorCode: 'timed_out',
  error: 'Instagram took too long to process this video. Tap Retry.',
};

const SAMPLES: [question: string, status: Post['status'], dayOffset: number, hour: number][] = [
  ['Should you pay off debt or save first?', 'failed', -1, 18],
  ['How big should an emergency fund be?', 'scheduled', 1, 18],
  ['Is it too late to start investing at 35?', 'scheduled', 3, 12],
  ['What did your first underpriced project teach you?', 'cancelled', -1, 9],
  ['Does the 50/30/20 rule still work?', 'posted', -2, 18],
  ['What is an index fund, in one minute?', 'posted', -3, 12],
  ['Is renting really throwing money away?', 'posted', -5, 18],
  ['Which subscription should you cancel today?', 'posted', -7, 9],
  ['How do you budget on an uneven income?', 'posted', -10, 19],
  ['What would you do with your first $1,000?', 'posted', -12, 18],
  ['Are credit card points worth the effort?', 'posted', -16, 18],
  ['How do you ask for a raise?', 'posted', -19, 18],
];

/** Fills the Queue with a few weeks of posts around today. */
export function seedDemoQueue(state: FakeState): void {
  const today = dayjs().tz(FAKE_TIMEZONE).startOf('day');
  SAMPLES.forEach(([question, status, dayOffset, hour], index) => {
    const post = {
      takeId: `demo-take-${index}`,
      status,
      scheduledAt: today.add(dayOffset, 'day').hour(hour).toISOString(),
      caption: `${question} Here’s my honest answer. #personalfinance #moneytips`,
      ...(status === 'failed' && TIMED_OUT),
    };
    const coverUrl = Asset.fromModule(COVERS[index % COVERS.length]).uri;
    addPost(state, post, { question, coverUrl });
  });
}
