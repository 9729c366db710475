import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Skeleton } from '@/components/skeleton';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { UploadProgress } from '@/features/export/upload-progress';
import type { Clock } from '@/features/posts/format-post-time';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { TakeCover } from '@/features/takes/take-cover';
import { RADIUS, SPACING } from '@/theme/tokens';

import { getEntryTitle } from './entry-title';
import { useEntryStatus } from './use-entry-status';

const COVER_WIDTH = 50;

interface QueueCardProps {
  entry: QueueEntry;
  clock: Clock;
  isChannelConnected: boolean;
}

export function QueueCard({ entry, clock, isChannelConnected }: QueueCardProps): ReactElement {
  const { t } = useTranslation('queue');
  const { status, hasUploadJob } = useEntryStatus(entry, clock);
  const { takeId, post, isLocal, rejection, coverUrl } = entry;
  const title = getEntryTitle(entry);

  function openEntry(): void {
    const isEditableDraft = isLocal && !post && !rejection;
    router.push(isEditableDraft ? `/takes/${takeId}` : `/takes/${takeId}/post`);
  }

  function openFix(): void {
    if (post?.errorCode === 'reconnect_channel' && !isChannelConnected) {
      router.push('/settings/channels');
    } else if (rejection || post?.errorCode === 'time_passed') {
      router.push(`/takes/${takeId}/schedule`);
    } else {
      openEntry();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={`${title}, ${status.label}`}
          pressedScale={0.98}
          onPress={openEntry}
          style={[styles.row, styles.content]}>
          <TakeCover takeId={takeId} coverUrl={coverUrl} style={styles.cover} />
          <View style={styles.text}>
            <Text variant="headline" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <StatusLabel icon={status.icon} color={status.color} label={status.label} />
          </View>
          {!status.problem && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
        </Touchable>
        {status.problem && (
          <Button
            compact
            variant="secondary"
            label={t('fix')}
            accessibilityLabel={t('fixPost', { title })}
            onPress={openFix}
          />
        )}
      </View>
      {hasUploadJob && (
        <View style={styles.progress}>
          <UploadProgress takeId={takeId} />
        </View>
      )}
    </Card>
  );
}

export function QueueCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.row]}>
      <Skeleton width={COVER_WIDTH} height={76} radius={RADIUS.thumbnail} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton width="90%" height={16} />
        <Skeleton width="45%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  cover: { width: COVER_WIDTH, aspectRatio: 2 / 3 },
  text: { flex: 1, gap: SPACING.xs },
  title: { fontSize: 16, lineHeight: 21 },
  progress: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  skeletonText: { gap: SPACING.md },
});
