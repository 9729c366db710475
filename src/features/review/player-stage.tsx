import { VideoView, type VideoPlayer } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { CaptionOverlay } from '@/features/captions/caption-overlay';
import type { CaptionPage } from '@/features/captions/caption-page';
import type { CaptionStyle } from '@/features/captions/presets';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useLayoutSize } from '@/utils/use-layout-size';

import type { Playback } from './playback';

const ASPECT_RATIO = 9 / 16;
const CONTROLS_WIDTH = SCREEN_MARGIN + TOUCH_TARGET + SPACING.sm;

interface PlayerStageProps {
  player: VideoPlayer;
  playback: Playback;
  hasFailed: boolean;
  pages: readonly CaptionPage[];
  captionStyle: CaptionStyle;
  onPress?(): void;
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
  onPress,
  leading,
  trailing,
}: PlayerStageProps): ReactElement {
  const { t } = useTranslation('review');
  const backgroundColor = useColors().surface;
  const [size, handleLayout] = useLayoutSize();
  const maxWidth = size.width - 2 * (leading ? CONTROLS_WIDTH : SCREEN_MARGIN);
  const maxHeight = maxWidth > 0 ? maxWidth / ASPECT_RATIO : undefined;

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      <View style={styles.frameArea}>
        <View style={[styles.frame, { maxHeight, backgroundColor }]}>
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
            <View role="alert" style={[styles.overlay, styles.failure]}>
              <Icon icon={VideoOff} color="onAccent" />
              <Text variant="footnote" color="onAccent" centered>
                {t('player.failed')}
              </Text>
            </View>
          ) : (
            // Screen readers use the timeline's button instead.
            <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.overlay} />
          )}
        </View>
      </View>
      <View style={[styles.controls, styles.leading]}>{leading}</View>
      <View style={[styles.controls, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  frameArea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: {
    height: '100%',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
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
  failure: { backgroundColor: VIDEO_COLORS.background },
  controls: { position: 'absolute', bottom: 0, gap: SPACING.sm },
  leading: { left: SCREEN_MARGIN },
  trailing: { right: SCREEN_MARGIN },
});
