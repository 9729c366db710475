import { VideoView, type VideoPlayer } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glass } from '@/components/glass';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { CaptionOverlay } from '@/features/captions/caption-overlay';
import type { CaptionPage } from '@/features/captions/caption-page';
import type { CaptionStyle } from '@/features/captions/presets';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import type { Playback } from './playback';
import { useIsPlaying, usePlaybackValue } from './use-playback';

interface PlayerStageProps {
  player: VideoPlayer;
  playback: Playback;
  hasFailed: boolean;
  pages: readonly CaptionPage[];
  captionStyle: CaptionStyle;
  /** Controls in the margins beside the video. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The video with its captions, as large as the remaining height allows. */
export function PlayerStage({
  player,
  playback,
  hasFailed,
  pages,
  captionStyle,
  leading,
  trailing,
}: PlayerStageProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <View style={styles.stage}>
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          <VideoView
            player={player}
            nativeControls={false}
            contentFit="cover"
            // Android's default surface ignores rounded corners and screen transitions.
            surfaceType="textureView"
            fullscreenOptions={{ enable: false }}
            allowsVideoFrameAnalysis={false}
            playsInline
            style={styles.video}
          />
          <CaptionOverlay pages={pages} style={captionStyle} clock={playback} />
          {hasFailed ? (
            <View role="alert" style={styles.overlay}>
              <Icon icon={VideoOff} color="onAccent" />
              <Text variant="footnote" color="onAccent" centered>
                {t('player.failed')}
              </Text>
            </View>
          ) : (
            // Screen readers use the timeline's button instead.
            <Pressable aria-hidden onPress={() => playback.togglePlaying()} style={styles.overlay}>
              <PlayHint playback={playback} />
            </Pressable>
          )}
        </View>
      </View>
      <View style={[styles.controls, styles.leading]}>{leading}</View>
      <View style={[styles.controls, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** Shows only before the first play, so that it never hides a frame being inspected. */
function PlayHint({ playback }: { playback: Playback }): ReactElement | null {
  const isPlaying = useIsPlaying(playback);
  const isAtStart = usePlaybackValue(playback, (timeMs) => timeMs === 0);
  if (isPlaying || !isAtStart) return null;
  return (
    <Glass style={styles.playHint}>
      <Icon icon={Play} color="onAccent" filled />
    </Glass>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  frameArea: { position: 'absolute', inset: 0, alignItems: 'center' },
  frame: {
    height: '100%',
    aspectRatio: 9 / 16,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: VIDEO_COLORS.background,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  playHint: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  controls: { position: 'absolute', bottom: 0, gap: SPACING.sm },
  leading: { left: SCREEN_MARGIN },
  trailing: { right: SCREEN_MARGIN },
});
