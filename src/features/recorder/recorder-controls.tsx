import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Glass } from '@/components/glass';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';

import { GlassButton } from './glass-button';
import { RecordButton } from './record-button';
import type { Recorder } from './use-recorder';

const SIDE_BUTTON_SIZE = 52;

interface RecorderControlsProps {
  recorder: Recorder;
  isCameraReady: boolean;
  onSwitchCamera(): void;
}

export function RecorderControls({
  recorder,
  isCameraReady,
  onSwitchCamera,
}: RecorderControlsProps): ReactElement {
  const { t } = useTranslation('recorder');
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);
  const { state } = recorder;
  const isRecording = state.phase === 'recording';

  function retake(): void {
    setIsConfirmingRetake(false);
    recorder.stop('retake');
  }

  return (
    <View style={styles.controls}>
      {state.phase === 'idle' && state.problem && (
        <Banner icon={TriangleAlert} tone="warning" message={t(`problems.${state.problem}`)} />
      )}
      {state.phase === 'countdown' && (
        <Glass style={styles.hint}>
          <Text variant="footnoteStrong">{t('countdownHint')}</Text>
        </Glass>
      )}
      <View style={styles.buttons}>
        <View style={styles.side}>
          {isRecording && (
            <GlassButton
              icon={RotateCcw}
              label={t('retake.label')}
              size={SIDE_BUTTON_SIZE}
              onPress={() => setIsConfirmingRetake(true)}
            />
          )}
        </View>
        <RecordButton recorder={recorder} isCameraReady={isCameraReady} />
        <GlassButton
          icon={SwitchCamera}
          label={t('switchCamera')}
          size={SIDE_BUTTON_SIZE}
          disabled={state.phase !== 'idle'}
          onPress={onSwitchCamera}
        />
      </View>
      <ConfirmSheet
        isOpen={isRecording && isConfirmingRetake}
        title={t('retake.title')}
        message={t('discard.message')}
        confirmLabel={t('retake.confirm')}
        cancelLabel={t('keepRecording')}
        onConfirm={retake}
        onClose={() => setIsConfirmingRetake(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
  },
  side: { width: SIDE_BUTTON_SIZE },
});
