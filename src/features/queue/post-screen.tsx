import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueItemDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { useChannels } from '@/features/channels/channel-queries';
import { UploadProgress } from '@/features/export/upload-progress';
import { CancelPostSheet } from '@/features/posts/cancel-post-sheet';
import { CaptionText } from '@/features/posts/caption-text';
import { EntryPlaceholder } from '@/features/posts/entry-placeholder';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { useQueueEntry } from '@/features/posts/queue-queries';
import { useClock } from '@/features/posts/use-clock';

import { DeleteTakeSheet } from './delete-take-sheet';
import { getPostActions, type PostAction } from './post-actions';
import { PostSummary } from './post-summary';
import { ShareButton } from './share-button';
import { StatusHistory } from './status-history';
import { useEntryStatus } from './use-entry-status';
import { usePostActionHandlers } from './use-post-action-handlers';

const ACTION_ICONS = {
  openInstagram: ExternalLink,
  reconnect: Link,
  retry: RotateCw,
  retryUpload: CloudUpload,
  schedule: CalendarClock,
  reschedule: CalendarClock,
  edit: Scissors,
  cancel: CalendarX,
  delete: Trash,
};

export function PostScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entry, isLoading, query } = useQueueEntry(id);

  if (entry && !isLoading) return <PostDetail entry={entry} detail={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <EntryPlaceholder query={query} />
    </Screen>
  );
}

interface PostDetailProps {
  entry: QueueEntry;
  /** Undefined while only the Queue's list describes the take, as when offline. */
  detail: QueueItemDetail | undefined;
}

function PostDetail({ entry, detail }: PostDetailProps): ReactElement {
  const { t } = useTranslation('queue');
  const clock = useClock();
  const { status, hasUploadJob } = useEntryStatus(entry, clock);
  const { handlers, isRetrying, openSheet, closeSheet } = usePostActionHandlers(entry);
  const channels = useChannels().data;
  const { takeId, post, isLocal, isUploaded } = entry;

  const isChannelConnected = channels?.some(({ state }) => state === 'connected') ?? true;
  const actions = getPostActions(entry, { isChannelConnected, hasUploadJob });
  const [primaryAction, ...otherActions] = actions.filter((action) => action !== 'delete');
  const isReconnected = post?.errorCode === 'reconnect_channel' && isChannelConnected;
  const caption = post?.caption ?? detail?.lastCaption;

  function openEditor(): void {
    closeSheet();
    router.replace(`/takes/${takeId}`);
  }

  function renderActionRow(action: PostAction): ReactElement {
    return (
      <ListRow
        key={action}
        icon={ACTION_ICONS[action]}
        label={t(`actions.${action}`)}
        destructive={action === 'delete'}
        disabled={isRetrying}
        trailing={null}
        onPress={handlers[action]}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={post ? t('detail.title') : t('detail.draftTitle')}
          trailing={isLocal && <ShareButton takeId={takeId} />}
        />
      }
      footer={
        primaryAction && (
          <Button
            label={t(`actions.${primaryAction}`)}
            icon={ACTION_ICONS[primaryAction]}
            loading={isRetrying}
            onPress={handlers[primaryAction]}
          />
        )
      }>
      <OfflineBanner />
      <PostSummary entry={entry} status={status} videoUrl={detail?.videoUrl ?? null} />
      {status.problem && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={isReconnected ? t('problems.accessRestored') : status.problem}
        />
      )}
      {post?.status === 'posting' && <Banner icon={Send} message={t('detail.posting')} />}
      {entry.section === 'drafts' && !isLocal && !isUploaded && (
        <Banner icon={Smartphone} message={t('detail.otherDevice')} />
      )}
      {hasUploadJob && (
        <Card>
          <UploadProgress takeId={takeId} />
        </Card>
      )}
      {caption ? (
        <>
          <SectionLabel>{t('detail.caption')}</SectionLabel>
          <Card>
            <CaptionText caption={caption} selectable />
          </Card>
        </>
      ) : null}
      {otherActions.length > 0 && <ListGroup>{otherActions.map(renderActionRow)}</ListGroup>}
      <SectionLabel>{t('detail.history')}</SectionLabel>
      <StatusHistory recordedAt={entry.createdAt} history={detail?.history ?? []} clock={clock} />
      {actions.includes('delete') && <ListGroup>{renderActionRow('delete')}</ListGroup>}
      <CancelPostSheet
        post={post}
        purpose="cancel"
        isOpen={openSheet === 'cancel'}
        onCancelled={closeSheet}
        onKept={closeSheet}
      />
      <CancelPostSheet
        post={post}
        purpose="edit"
        isOpen={openSheet === 'edit'}
        onCancelled={openEditor}
        onKept={closeSheet}
      />
      <DeleteTakeSheet entry={entry} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </Screen>
  );
}
