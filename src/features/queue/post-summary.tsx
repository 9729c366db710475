import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/glass';
import { Icon } from '@/components/icon';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { InstagramAvatar } from '@/features/channels/instagram-avatar';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { TakeCover } from '@/features/takes/take-cover';
import { getOutputDurationMs } from '@/features/takes/take-cuts';
import { useLocalTake } from '@/features/takes/use-takes';
import { RADIUS, SPACING } from '@/theme/tokens';
import { formatDuration } from '@/utils/format-duration';

import type { EntryStatus } from './entry-status';
import { getEntryTitle } from './entry-title';
import { PostVideo } from './post-video';

interface PostSummaryProps {
  entry: QueueEntry;
  status: EntryStatus;
  /** Null until the server has rendered the video. */
  videoUrl: string | null;
}

/** The cover beside the question and status. Playing replaces the cover with a larger player. */
export function PostSummary({ entry, status, videoUrl }: PostSummaryProps): ReactElement {
  const { t } = useTranslation('queue');
  const showToast = useShowToast();
  const localTake = useLocalTake(entry.takeId);
  const [hasPressedPlay, setHasPressedPlay] = useState(false);
  const isPlaying = hasPressedPlay && videoUrl !== null;
  const cover = <TakeCover takeId={entry.takeId} coverUrl={entry.coverUrl} style={styles.cover} />;
  const facts = [
    entry.post && t('detail.reel'),
    // The server knows only the length before the cuts.
    localTake && formatDuration(getOutputDurationMs(localTake)),
    entry.isUploaded && !videoUrl && t('detail.preparing'),
  ];

  function handlePlaybackError(): void {
    setHasPressedPlay(false);
    showToast({ message: t('detail.playbackFailed'), tone: 'error' });
  }

  return (
    <View style={isPlaying ? styles.column : styles.row}>
      {isPlaying && <PostVideo videoUrl={videoUrl} onError={handlePlaybackError} />}
      {!isPlaying && videoUrl && (
        <Touchable label={t('detail.play')} onPress={() => setHasPressedPlay(true)}>
          {cover}
          <Glass style={styles.playBadge}>
            <Icon icon={Play} size={16} color="onAccent" filled />
          </Glass>
        </Touchable>
      )}
      {!videoUrl && cover}
      <View style={[styles.text, !isPlaying && styles.besideCover]}>
        <Text role="heading" variant="heading" numberOfLines={6}>
          {getEntryTitle(entry)}
        </Text>
        <StatusLabel role="status" icon={status.icon} color={status.color} label={status.label} />
        <View style={styles.facts}>
          {entry.post && <InstagramAvatar size={18} />}
          <Text variant="footnote" color="textSecondary" style={styles.besideCover}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { gap: SPACING.lg },
  cover: { width: 108, borderRadius: RADIUS.button },
  playBadge: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.pill,
  },
  text: { gap: SPACING.sm },
  besideCover: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
