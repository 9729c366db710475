import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTake } from '@/features/takes/take-record';
import { useServices } from '@/services/services';
import { ANIMATION_DURATION_MS, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const FRAME_COUNT = 9;
const FRAME_PIXEL_HEIGHT = 192;

/** Fills its parent with evenly spaced frames of the recording. */
export function Filmstrip({ take }: { take: LocalTake }): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <View aria-hidden style={[styles.strip, { backgroundColor }]}>
      {Array.from({ length: FRAME_COUNT }, (_, index) => (
        <Frame
          key={index}
          take={take}
          timeMs={Math.round(((index + 0.5) / FRAME_COUNT) * take.durationMs)}
        />
      ))}
    </View>
  );
}

/** A frame is extracted once and kept with the take. One that fails stays blank. */
function Frame({ take, timeMs }: { take: LocalTake; timeMs: number }): ReactElement {
  const { fileStore, videoEditor } = useServices();
  const outputPath = `${take.directory}/filmstrip/${timeMs}.jpg`;

  async function getFrameUri(): Promise<string> {
    if ((await fileStore.getSize(outputPath)) === null) {
      const sourcePath = take.videoPath;
      await videoEditor.getFrame({ sourcePath, outputPath, timeMs, maxHeight: FRAME_PIXEL_HEIGHT });
    }
    return fileStore.getUri(outputPath);
  }

  const { data: uri } = useQuery({
    queryKey: ['filmstrip', outputPath],
    queryFn: getFrameUri,
    networkMode: 'always',
    staleTime: 'static',
    meta: { persist: false },
  });
  return (
    <Image
      source={uri}
      transition={ANIMATION_DURATION_MS}
      accessibilityLabel=""
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.thumbnail },
  frame: { flex: 1 },
});
