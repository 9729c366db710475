import { router, type Href } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRejectedWrites, useWriteQueue } from '@/api/use-api';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

/** Shows the oldest queued change that the server refused, with its reason. */
export function RejectedWriteBanner(): ReactElement | null {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  // A write refused for lack of a subscription is sent again once there is one.
  const rejected = useRejectedWrites().find(({ error }) => error.status !== 403);
  if (!rejected) return null;

  const { write, error } = rejected;
  const isRepeatable = error.status >= 500 || write.isSingleAttempt;
  const retryAction = { label: t('tryAgain'), onPress: () => writeQueue.retry(rejected) };
  const editAction = write.editorPath
    ? { label: t('edit'), onPress: () => router.push(write.editorPath as Href) }
    : undefined;
  const discardWrite = () => {
    setIsDiscardOpen(false);
    writeQueue.dismiss(rejected);
  };

  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon={TriangleAlert}
        title={t('rejectedWrite', { label: write.label })}
        message={error.message}
        action={isRepeatable ? retryAction : editAction}
        onDismiss={editAction ? () => setIsDiscardOpen(true) : discardWrite}
      />
      <ConfirmSheet
        isOpen={isDiscardOpen}
        title={t('discardRejected.title')}
        message={t('discardRejected.message')}
        confirmLabel={t('unsavedChanges.confirm')}
        onConfirm={discardWrite}
        onClose={() => setIsDiscardOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
