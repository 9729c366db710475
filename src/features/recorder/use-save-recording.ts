import { router, useNavigation } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Prompt } from '@/api/generated/types.gen';
import { useShowToast } from '@/components/toast';
import { useMarkTakeRecorded } from '@/features/feed/streak-queries';
import { RecordingError } from '@/features/takes/take-files';
import { useTakeStore } from '@/features/takes/use-takes';
import type { RecordingResult } from '@/services/camera';
import { useServices } from '@/services/services';
import { formatDuration } from '@/utils/format-duration';

import type { RecorderProblem } from './recorder-state';

type SaveRecording = (
  result: RecordingResult,
  wasInterrupted: boolean,
) => Promise<RecorderProblem | undefined>;

/** Returns the function that turns a recording into a draft and opens it in Review. */
export function useSaveRecording(prompt: Prompt | undefined): SaveRecording {
  const { t } = useTranslation('recorder');
  const { crashReporter } = useServices();
  const navigation = useNavigation();
  const takeStore = useTakeStore();
  const markTakeRecorded = useMarkTakeRecorded();
  const showToast = useShowToast();
  const promptId = prompt?.id ?? null;
  const question = prompt?.question ?? '';

  async function saveRecording(
    { uri, extension, endReason }: RecordingResult,
    wasInterrupted: boolean,
  ): Promise<undefined> {
    const take = await takeStore.createTake({ recordingUri: uri, extension, promptId, question });
    markTakeRecorded({ promptId, recordedAt: take.createdAt });

    const isLimitReached = endReason === 'max-duration' || endReason === 'max-size';
    if (isLimitReached || wasInterrupted) {
      const reason = isLimitReached ? endReason : 'interruption';
      showToast({
        icon: Info,
        message: t(`endedEarly.${reason}`, { duration: formatDuration(take.durationMs) }),
        isLong: true,
      });
    }
    if (navigation.isFocused()) router.replace(`/takes/${take.id}`);
  }

  function getProblem(error: unknown): RecorderProblem {
    if (error instanceof RecordingError) return error.reason;
    crashReporter.reportError(error);
    return 'saveFailed';
  }

  return (result, wasInterrupted) => saveRecording(result, wasInterrupted).catch(getProblem);
}
