import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRejectedWrites, useWriteQueue } from '@/api/use-api';
import { Banner } from '@/components/banner';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

/** Shows the oldest queued change that the server refused, with its reason. */
export function RejectedWriteBanner(): ReactElement | null {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  // A write refused for lack of a subscription is sent again once there is one.
  const rejected = useRejectedWrites().find(({ error }) => error.status !== 403);
  if (!rejected) return null;

  const retryAction = { label: t('tryAgain'), onPress: () => writeQueue.retry(rejected) };
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon={TriangleAlert}
        title={t('rejectedWrite', { label: rejected.write.label })}
        message={rejected.error.message}
        action={rejected.error.status >= 500 ? retryAction : undefined}
        onDismiss={() => writeQueue.dismiss(rejected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
