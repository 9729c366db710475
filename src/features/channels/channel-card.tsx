import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import type { Channel } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { useCancelConnection, useConnectChannel } from './channel-queries';
import { DisconnectSheet } from './disconnect-sheet';
import { InstagramAvatar } from './instagram-avatar';

export function ChannelCard({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const connection = useConnectChannel();
  const cancellation = useCancelConnection();
  const [isDisconnectOpen, setIsDisconnectOpen] = useState(false);

  const state = connection.isPending ? 'connecting' : channel.state;
  const isRevoked = state === 'error' && channel.errorCode === 'revoked';
  const onError = (error: Error) => showToast({ message: getErrorMessage(error), tone: 'error' });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <InstagramAvatar size={48} />
        <View style={styles.identity}>
          <Text variant="headline">{t('instagram')}</Text>
          <ChannelStatus state={state} handle={channel.handle} isRevoked={isRevoked} />
        </View>
        {state === 'connecting' && (
          <ActivityIndicator aria-label={t('status.connecting')} color={colors.textSecondary} />
        )}
      </View>
      {state === 'error' && (
        <Text role="alert">
          {isRevoked ? t('revoked', { handle: channel.handle }) : channel.lastError}
        </Text>
      )}
      {(state === 'disconnected' || state === 'error') && (
        <Button
          label={isRevoked ? t('reconnect') : t('connect')}
          disabled={!isOnline}
          onPress={() => connection.mutate(undefined, { onError })}
        />
      )}
      {state === 'connecting' && <Text color="textSecondary">{t('finishInBrowser')}</Text>}
      {state === 'connecting' && !connection.isPending && (
        <Button
          variant="secondary"
          label={t('common:cancel')}
          loading={cancellation.isPending}
          disabled={!isOnline}
          onPress={() => cancellation.mutate(undefined, { onError })}
        />
      )}
      {(state === 'connected' || isRevoked) && (
        <Button
          variant="destructive"
          label={t('disconnect.action')}
          disabled={!isOnline}
          onPress={() => setIsDisconnectOpen(true)}
        />
      )}
      <DisconnectSheet isOpen={isDisconnectOpen} onClose={() => setIsDisconnectOpen(false)} />
    </Card>
  );
}

type ChannelStatusProps = Pick<Channel, 'state' | 'handle'> & { isRevoked: boolean };

function ChannelStatus({ state, handle, isRevoked }: ChannelStatusProps): ReactElement {
  const { t } = useTranslation('channels');
  const label = t(`status.${isRevoked ? 'revoked' : state}`, { handle });

  switch (state) {
    case 'disconnected':
      return <StatusLabel role="status" icon={Unplug} label={label} />;
    case 'connected':
      return <StatusLabel role="status" icon={CircleCheck} label={label} color="success" />;
    case 'error':
      return <StatusLabel role="status" icon={TriangleAlert} label={label} color="danger" />;
    case 'connecting':
      return (
        <Text role="status" variant="footnoteStrong" color="textSecondary">
          {label}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  identity: { flex: 1, gap: 2 },
});
