import { Image } from 'expo-image';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { ANIMATION_DURATION_MS, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { getCoverPath } from './take-files';
import { useFileUri } from './use-file-uri';
import { useLocalTake } from './use-takes';

interface TakeCoverProps {
  takeId: string;
  /** The server's cover, shown when the take is not on this phone. */
  coverUrl?: string | null;
  /** Must set a width or a height; the other follows from 9:16. */
  style?: StyleProp<ViewStyle>;
}

export function TakeCover({ takeId, coverUrl, style }: TakeCoverProps): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  const uri = useCoverUri(takeId) ?? coverUrl;

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor }, style]}>
      <Icon icon={Clapperboard} color="textSecondary" />
      {uri ? (
        <Image
          testID="take-cover"
          // A signed URL's query changes with every response, while its image stays the same.
          source={{ uri, cacheKey: uri.split('?')[0] }}
          recyclingKey={takeId}
          transition={ANIMATION_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** Returns the URI of a local take's cover image, once it has one. */
export function useCoverUri(takeId: string): string | undefined {
  const take = useLocalTake(takeId);
  const timeMs = take?.coverImageTimeMs ?? null;
  return useFileUri(take && timeMs !== null ? getCoverPath(take, timeMs) : null);
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 9 / 16,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
  },
});
