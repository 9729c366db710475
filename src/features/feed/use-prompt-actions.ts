import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import type { Prompt } from '@/api/generated/types.gen';
import { useShowToast } from '@/components/toast';
import { playSelectionHaptic } from '@/utils/haptics';

import { useSetPromptStatus, type EditableStatus } from './prompt-queries';

interface PromptActions {
  dismissPrompt(prompt: Prompt): void;
  toggleSaved(prompt: Prompt): void;
}

export function usePromptActions(): PromptActions {
  const { t } = useTranslation(['feed', 'common']);
  const showToast = useShowToast();
  const setPromptStatus = useSetPromptStatus();

  function changeStatus(prompt: Prompt, status: EditableStatus): void {
    const previousStatus = prompt.status === 'saved' ? 'saved' : 'new';
    playSelectionHaptic();
    setPromptStatus(prompt, status);
    showToast({
      message: t(`toasts.${status}`),
      icon: status === 'dismissed' ? EyeOff : Bookmark,
      action:
        status === 'saved'
          ? undefined
          : { label: t('common:undo'), onPress: () => setPromptStatus(prompt, previousStatus) },
    });
  }

  return {
    dismissPrompt: (prompt) => changeStatus(prompt, 'dismissed'),
    toggleSaved: (prompt) => changeStatus(prompt, prompt.status === 'saved' ? 'new' : 'saved'),
  };
}
