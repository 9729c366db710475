import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { CheckMark } from '@/components/check-mark';
import { Icon } from '@/components/icon';
import { Skeleton } from '@/components/skeleton';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useChannels } from '@/features/channels/channel-queries';
import { InstagramAvatar } from '@/features/channels/instagram-avatar';
import { RADIUS, SPACING } from '@/theme/tokens';

import type { ScheduleValues } from './schedule-schema';

const ROW_HEIGHT = 66;

export function ChannelChecklist({ control }: { control: Control<ScheduleValues> }): ReactElement {
  const { t } = useTranslation(['schedule', 'channels', 'common']);
  const { data: channels, error, isPaused, refetch } = useChannels();
  const { value: selectedIds, onChange } = useController({ control, name: 'channelIds' }).field;

  if (!channels && (error || isPaused)) {
    const action = isPaused ? undefined : { label: t('common:tryAgain'), onPress: refetch };
    return <Banner icon={CloudOff} message={t('channels.unavailable')} action={action} />;
  }
  if (!channels) return <Skeleton height={ROW_HEIGHT} radius={RADIUS.card} />;

  const connectedChannels = channels.filter(({ state }) => state === 'connected');
  if (connectedChannels.length === 0) {
    const isRevoked = channels.some(({ errorCode }) => errorCode === 'revoked');
    const title = isRevoked ? t('channels.reconnect') : t('channels.connect');
    return (
      <Touchable
        role="link"
        label={`${title}. ${t('channels.connectHint')}`}
        pressedScale={0.98}
        onPress={() => router.push('/settings/channels?from=schedule')}>
        <ChannelRow title={title} description={t('channels.connectHint')}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </ChannelRow>
      </Touchable>
    );
  }

  function toggleChannel(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <View style={styles.list}>
      {connectedChannels.map(({ id, platform, handle }) => (
        <Touchable
          key={id}
          role="checkbox"
          label={`${t(`channels:${platform}`)}, @${handle}`}
          aria-checked={selectedIds.includes(id)}
          pressedScale={0.98}
          onPress={() => toggleChannel(id)}>
          <ChannelRow title={t(`channels:${platform}`)} description={`@${handle}`}>
            <CheckMark checked={selectedIds.includes(id)} />
          </ChannelRow>
        </Touchable>
      ))}
      {selectedIds.length === 0 && (
        <StatusLabel role="alert" icon={CircleAlert} color="danger" label={t('errors.noChannel')} />
      )}
    </View>
  );
}

interface ChannelRowProps {
  title: string;
  description: string;
  children: ReactNode;
}

function ChannelRow({ title, description, children }: ChannelRowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <InstagramAvatar />
      <View style={styles.text}>
        <Text variant="headline">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
