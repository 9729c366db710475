import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Post } from '@/api/generated/types.gen';
import { useChannels } from '@/features/channels/channel-queries';
import type { Clock } from '@/features/posts/format-post-time';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { useClock } from '@/features/posts/use-clock';

import { getLocalTime, type LocalTime } from './local-time';
import { createScheduleSchema, isSchedulable, type ScheduleValues } from './schedule-schema';
import { suggestTime, type Suggestion } from './suggested-time';
import { usePostHistory, type PostHistoryState } from './use-post-history';

const CLOCK_INTERVAL_MS = 10_000;

/** The first two name a field of `Suggestion`, which the form's time follows as it moves. */
type TimeSource = 'startTime' | 'localTime' | 'creator';

interface ScheduleForm {
  form: UseFormReturn<ScheduleValues>;
  clock: Clock;
  history: PostHistoryState;
  suggestion: Suggestion;
  localTime: LocalTime;
  isSuggested: boolean;
  selectSuggestion(): void;
  selectTime(localTime: LocalTime): void;
}

export function useScheduleForm({ takeId, post }: QueueEntry, caption: string): ScheduleForm {
  const clock = useClock(CLOCK_INTERVAL_MS);
  const { nowMs, timezone } = clock;
  const history = usePostHistory(takeId, clock);
  // Computed for the end of the interval, so that it is 15 minutes ahead throughout.
  const suggestion = suggestTime(history, { nowMs: nowMs + CLOCK_INTERVAL_MS, timezone });
  const connectedChannelId = useChannels().data?.find(({ state }) => state === 'connected')?.id;

  const currentTime = getCurrentTime(post, clock);
  const [timeSource, setTimeSource] = useState<TimeSource>(currentTime ? 'creator' : 'startTime');
  const form = useForm<ScheduleValues>({
    mode: 'onChange',
    resolver: zodResolver(createScheduleSchema(timezone, Date.now)),
    defaultValues: {
      caption,
      channelIds: connectedChannelId ? [connectedChannelId] : [],
      localTime: currentTime ?? suggestion.startTime,
    },
  });
  const { control, setValue, trigger } = form;
  const localTime = useWatch({ control, name: 'localTime' });

  const followedTime = timeSource === 'creator' ? undefined : suggestion[timeSource];
  const followedDate = followedTime?.date;
  const followedTimeOfDay = followedTime?.time;
  useEffect(() => {
    if (!followedDate || !followedTimeOfDay) return;
    setValue(
      'localTime',
      { date: followedDate, time: followedTimeOfDay },
      { shouldValidate: true },
    );
  }, [followedDate, followedTimeOfDay, setValue]);

  // A chosen time becomes too soon as the clock runs, and a restored caption may be too long.
  useEffect(() => void trigger(['localTime', 'caption']), [nowMs, trigger]);

  useEffect(() => {
    setValue('channelIds', connectedChannelId ? [connectedChannelId] : []);
  }, [connectedChannelId, setValue]);

  function selectTime(selectedTime: LocalTime): void {
    setTimeSource('creator');
    setValue('localTime', selectedTime, { shouldValidate: true });
  }

  const { date, time } = suggestion.localTime;
  return {
    form,
    clock,
    history,
    suggestion,
    localTime,
    selectTime,
    isSuggested: localTime.date === date && localTime.time === time,
    selectSuggestion: () => setTimeSource('localTime'),
  };
}

/** Returns the time of a post that is being rescheduled, if it can still be used. */
function getCurrentTime(post: Post | null, { nowMs, timezone }: Clock): LocalTime | undefined {
  if (!post || !isSchedulable(Date.parse(post.scheduledAt), nowMs)) return undefined;
  return getLocalTime(post.scheduledAt, timezone);
}
