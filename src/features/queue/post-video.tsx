import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsEntitled } from '@/features/subscription/subscription-provider';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/tokens';

interface PostVideoProps {
  videoUrl: string;
  onError(): void;
}

/** Plays the file that is posted, with its cuts and captions. */
export function PostVideo({ videoUrl, onError }: PostVideoProps): ReactElement {
  const { t } = useTranslation('queue');
  // Every refetch signs the URL anew, which would restart playback.
  const [source] = useState(videoUrl);
  const player = useVideoPlayer(source);
  const isFocused = useIsFocused();
  // Without a plan, the screen stays mounted behind the Paywall.
  const isVisible = useIsEntitled() && isFocused;

  useEffect(() => {
    if (isVisible) player.play();
    else player.pause();
  }, [isVisible, player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <View aria-label={t('detail.video')} style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        playsInline
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 236,
    aspectRatio: 9 / 16,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: VIDEO_COLORS.background,
  },
  video: { width: '100%', height: '100%' },
});
