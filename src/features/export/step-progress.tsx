import Captions from 'lucide-react-native/icons/captions';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import type { PreparationStep } from './captioned-video';
import { needsForeground } from './upload-job';

const STAGE_ICONS = {
  queued: Hourglass,
  transcribing: Captions,
  cutting: Scissors,
  joining: Scissors,
  waitingForConnection: CloudOff,
  waitingForPlan: Hourglass,
  uploading: CloudUpload,
  verifying: CloudUpload,
  rendering: Captions,
  downloading: Download,
};

/** Names the current step of an export or upload, and shows how far it is. */
export function StepProgress({ step }: { step: PreparationStep }): ReactElement {
  const { t } = useTranslation('export');
  const colors = useColors();
  const { stage, progress } = step;
  const isWaiting = stage === 'waitingForConnection' || stage === 'waitingForPlan';
  const label = t(`stage.${stage}`, {
    step: 0,
    stepCount: 0,
    ...step,
    percent: Math.round((progress ?? 0) * 100),
  });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <StatusLabel
          icon={STAGE_ICONS[stage]}
          label={label}
          color={isWaiting ? 'warning' : 'text'}
        />
        {progress === null && <ActivityIndicator color={colors.textSecondary} />}
      </View>
      {progress !== null && !isWaiting && <ProgressBar progress={progress} label={label} />}
      {needsForeground(stage) && (
        <Text variant="footnote" color="textSecondary">
          {t('keepOpen')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
