import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MicOff from 'lucide-react-native/icons/mic-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import type { LocalTake } from '@/features/takes/take-record';
import { useTakeStore } from '@/features/takes/use-takes';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

const ICONS = {
  transcribing: AudioLines,
  offline: CloudOff,
  delayed: Hourglass,
  failed: TriangleAlert,
  noSpeech: MicOff,
} satisfies Record<string, LucideIcon>;

const SKELETON_WIDTHS = ['22%', '34%', '14%', '20%'] as const;

function getState({ status }: LocalTake, isOnline: boolean): keyof typeof ICONS {
  if (status === 'ready') return 'noSpeech';
  if (status === 'failed') return 'failed';
  if (!isOnline) return 'offline';
  return status === 'processing' ? 'delayed' : 'transcribing';
}

/** Says why a take has no words, in place of a panel that needs them. */
export function TranscriptStatus({ take }: { take: LocalTake }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const store = useTakeStore();
  const state = getState(take, useIsOnline());

  return (
    <View style={styles.status}>
      <View role="status" aria-live="polite" style={styles.row}>
        <IconTile icon={ICONS[state]} size={TOUCH_TARGET} />
        <View style={styles.text}>
          <Text variant="headline">{t(`status.${state}.title`)}</Text>
          <Text variant="footnote" color="textSecondary">
            {t(`status.${state}.message`)}
          </Text>
        </View>
      </View>
      {state === 'transcribing' && (
        <View style={styles.skeletons}>
          {SKELETON_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={SPACING.xl} radius={RADIUS.thumbnail} />
          ))}
        </View>
      )}
      {(state === 'failed' || state === 'delayed') && (
        <Button
          compact
          variant="secondary"
          label={t('common:tryAgain')}
          onPress={() => store.retryTranscription(take.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  skeletons: { flexDirection: 'row', justifyContent: 'space-between' },
});
