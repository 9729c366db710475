import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { StatusLabel } from '@/components/status-label';
import { useShowToast } from '@/components/toast';
import { SPACING } from '@/theme/tokens';

import { getExportErrorMessage } from './export-error';
import { StepProgress } from './step-progress';
import { useUploadJob, useUploadQueue } from './use-export';

/** The progress of a take's export and upload, or its error with Retry. Empty without a job. */
export function UploadProgress({ takeId }: { takeId: string }): ReactElement | null {
  const { t } = useTranslation('export');
  const queue = useUploadQueue();
  const job = useUploadJob(takeId);
  const showToast = useShowToast();

  function retryUpload(): void {
    queue
      .enqueue(takeId)
      .catch((error) => showToast({ message: getExportErrorMessage(error), tone: 'error' }));
  }

  if (!job) return null;
  if (job.stage !== 'failed') return <StepProgress step={job} />;
  return (
    <View style={styles.failure}>
      <StatusLabel role="alert" icon={CircleAlert} label={job.errorMessage} color="danger" />
      <Button
        compact
        variant="secondary"
        icon={RotateCw}
        label={t('retry')}
        accessibilityLabel={t('retryUpload')}
        onPress={retryUpload}
        style={styles.retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.sm },
  retry: { alignSelf: 'flex-start' },
});
