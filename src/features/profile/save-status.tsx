import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { usePendingWrites, useRejectedWrites } from '@/api/use-api';
import { StatusLabel } from '@/components/status-label';

interface SaveStatusProps {
  /** The writes whose URL starts with this path are reported. */
  path: string;
  /** True if the creator saved on this screen and has changed nothing since. */
  isSubmitted: boolean;
}

export function SaveStatus({ path, isSubmitted }: SaveStatusProps): ReactElement | null {
  const { t } = useTranslation(['common', 'profile']);
  const isOnline = useIsOnline();
  const isPending = usePendingWrites().some(({ url }) => url.startsWith(path));
  const rejection = useRejectedWrites().findLast(({ write }) => write.url.startsWith(path));

  function getStatus(): ComponentProps<typeof StatusLabel> | null {
    if (isPending && isOnline) return { icon: CloudUpload, label: t('profile:saving') };
    if (isPending) return { icon: CloudOff, label: t('waitingForConnection') };
    if (rejection)
      return {
        icon: CircleAlert,
        color: 'danger',
        label: t('profile:notSaved', { reason: rejection.error.message }),
      };
    return isSubmitted ? { icon: CircleCheck, color: 'success', label: t('saved') } : null;
  }

  const status = getStatus();
  return (
    status && (
      <View style={styles.status}>
        <StatusLabel role="status" {...status} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center' },
});
