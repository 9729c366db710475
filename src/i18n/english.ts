import account from './en/account.json';
import auth from './en/auth.json';
import brandCheck from './en/brand-check.json';
import captions from './en/captions.json';
import channels from './en/channels.json';
import common from './en/common.json';
import exportTexts from './en/export.json';
import feed from './en/feed.json';
import onboarding from './en/onboarding.json';
import profile from './en/profile.json';
import queue from './en/queue.json';
import recorder from './en/recorder.json';
import reminder from './en/reminder.json';
import review from './en/review.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import subscription from './en/subscription.json';
import takes from './en/takes.json';

export const ENGLISH = {
  account,
  auth,
  brandCheck,
  captions,
  channels,
  common,
  export: exportTexts,
  feed,
  onboarding,
  profile,
  queue,
  recorder,
  reminder,
  review,
  schedule,
  settings,
  subscription,
  takes,
};
