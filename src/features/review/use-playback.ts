import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Range } from '@/api/generated/types.gen';
import { useIsEntitled } from '@/features/subscription/subscription-provider';

import { Playback } from './playback';

interface PlaybackOptions {
  uri: string;
  retainedRanges: readonly Range[];
  autoplay: boolean;
}

/** Playback pauses when the screen is covered or the app leaves the foreground. */
export function usePlayback({ uri, retainedRanges, autoplay }: PlaybackOptions): {
  player: VideoPlayer;
  playback: Playback;
  hasFailed: boolean;
} {
  const player = useVideoPlayer(uri);
  const playback = useMemo(() => new Playback(player), [player]);
  const isFocused = useIsFocused();
  // Without a subscription, the screen stays mounted behind the Paywall.
  const isVisible = useIsEntitled() && isFocused;
  const [hasFailed, setHasFailed] = useState(false);
  const isAutoplayPendingRef = useRef(autoplay);

  useEffect(() => playback.setRetainedRanges(retainedRanges), [playback, retainedRanges]);

  useEffect(() => {
    // A player drops `play` while its source loads.
    function startWhenReady({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status !== 'readyToPlay' || !isAutoplayPendingRef.current) return;
      isAutoplayPendingRef.current = false;
      if (AppState.currentState !== 'background') playback.play();
    }
    if (!isVisible) return playback.pause();
    startWhenReady(player);
    const subscription = player.addListener('statusChange', startWhenReady);
    return () => subscription.remove();
  }, [player, playback, isVisible]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') playback.pause();
    });
    return () => {
      subscription.remove();
      playback.dispose();
    };
  }, [playback]);

  useEventListener(player, 'playToEnd', () => playback.finish());
  useEventListener(player, 'statusChange', ({ status }) => setHasFailed(status === 'error'));

  return { player, playback, hasFailed };
}

export function useIsPlaying(playback: Playback): boolean {
  return useSyncExternalStore(playback.subscribe, playback.getIsPlaying);
}

/** Renders the caller again only when the primitive that `select` derives from the time changes. */
export function usePlaybackValue<Value extends string | number | boolean>(
  playback: Playback,
  select: (timeMs: number) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getTimeMs()));
}
