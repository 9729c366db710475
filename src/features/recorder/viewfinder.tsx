import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Prompt } from '@/api/generated/types.gen';
import { usePaywallDeferral } from '@/features/subscription/entitlement-gate';
import type { CameraHandle, CameraPosition } from '@/services/camera';
import { useServices } from '@/services/services';
import { VIDEO_COLORS } from '@/theme/colors';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';
import { useIsForeground } from '@/utils/use-is-foreground';
import { useKeepAwake } from '@/utils/use-keep-awake';

import { Countdown } from './countdown';
import { DiscardGuard } from './discard-guard';
import { GlassButton } from './glass-button';
import { QuestionCard } from './question-card';
import { RecorderControls } from './recorder-controls';
import { RecorderNotice } from './recorder-notice';
import { RecordingTimer } from './recording-timer';
import { useRecorder } from './use-recorder';
import { useSaveRecording } from './use-save-recording';

interface ViewfinderProps {
  prompt: Prompt | undefined;
  startsAutomatically: boolean;
}

export function Viewfinder({ prompt, startsAutomatically }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const { camera, crashReporter } = useServices();
  const insets = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [position, setPosition] = useState<CameraPosition>('front');
  const [cameraStatus, setCameraStatus] = useState<'opening' | 'ready' | 'failed' | 'reopening'>(
    'opening',
  );
  const recorder = useRecorder({ cameraRef, saveRecording: useSaveRecording(prompt) });
  const { state } = recorder;
  const isVisible = isForeground && isFocused;
  const isBusy = state.phase !== 'idle';

  useKeepAwake(isFocused);
  usePaywallDeferral(isBusy);

  const interruptRecording = useEffectEvent(() => recorder.stop('interruption'));
  useEffect(() => {
    if (!isVisible) interruptRecording();
  }, [isVisible]);

  function handleCameraReady(): void {
    if (cameraStatus === 'opening' && startsAutomatically) recorder.startCountdown();
    setCameraStatus('ready');
  }

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    recorder.stop('interruption');
    setCameraStatus('failed');
  }

  if (cameraStatus === 'failed' && !isBusy) {
    return (
      <RecorderNotice
        icon={CameraOff}
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        action={{ label: t('common:tryAgain'), onPress: () => setCameraStatus('reopening') }}
      />
    );
  }

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, SPACING.sm) + SPACING.xs,
          paddingBottom: insets.bottom + SPACING.xl,
        },
      ]}>
      <View style={StyleSheet.absoluteFill}>
        <camera.Preview
          ref={cameraRef}
          position={position}
          // The session stays on until an interrupted recording has been finalised.
          isActive={isVisible || isBusy}
          onReady={handleCameraReady}
          onInterruption={() => recorder.stop('interruption')}
          onError={handleCameraError}
        />
      </View>
      <View style={styles.header}>
        <GlassButton icon={X} label={t('common:close')} onPress={goBack} />
        <RecordingTimer state={state} />
        <View style={styles.headerSpacer} />
      </View>
      {prompt && <QuestionCard prompt={prompt} />}
      <View style={styles.center}>
        {state.phase === 'countdown' && <Countdown secondsLeft={state.secondsLeft} />}
      </View>
      <RecorderControls
        recorder={recorder}
        isCameraReady={cameraStatus === 'ready'}
        onSwitchCamera={() => setPosition(position === 'front' ? 'back' : 'front')}
      />
      <DiscardGuard recorder={recorder} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: VIDEO_COLORS.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  headerSpacer: { width: TOUCH_TARGET },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
