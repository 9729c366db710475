import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { FixedAreaText } from '@/components/text';
import { usePrompt } from '@/features/feed/prompt-queries';
import { ForcedDarkContext } from '@/theme/use-colors';

import { RecorderNotice } from './recorder-notice';
import { useCameraPermissions } from './use-camera-permissions';
import { Viewfinder } from './viewfinder';

export function RecorderScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ForcedDarkContext value>
      {isFocused && <StatusBar style="light" />}
      <RecorderContent />
    </ForcedDarkContext>
  );
}

function RecorderContent(): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const { promptId } = useLocalSearchParams<{ promptId?: string }>();
  const prompt = usePrompt(promptId);
  const { permissions, wasRequested, requestPermissions, openSettings } = useCameraPermissions();

  if (!permissions) return <Screen>{null}</Screen>;

  const { camera, microphone } = permissions;
  if (camera === 'granted' && microphone === 'granted') {
    // A prompt's Record button starts the countdown, unless a permission dialog came between.
    return (
      <FixedAreaText>
        <Viewfinder prompt={prompt} startsAutomatically={prompt !== undefined && !wasRequested} />
      </FixedAreaText>
    );
  }
  if (camera === 'denied' || microphone === 'denied') {
    const deniedName =
      camera === microphone ? 'both' : camera === 'denied' ? 'camera' : 'microphone';
    return (
      <RecorderNotice
        icon={deniedName === 'microphone' ? MicOff : CameraOff}
        title={t(`denied.${deniedName}.title`)}
        message={t(`denied.${deniedName}.message`)}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <RecorderNotice
      icon={Camera}
      title={t('permission.title')}
      message={t('permission.message')}
      action={{ label: t('permission.action'), onPress: requestPermissions }}
    />
  );
}
