import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { goBack } from '@/utils/go-back';

interface RecorderNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: ButtonProps;
}

/** Replaces the viewfinder while the camera cannot be used. */
export function RecorderNotice({ action, ...content }: RecorderNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader leading={<IconButton icon={X} label={t('close')} onPress={goBack} />} />
      }
      footer={<Button {...action} />}>
      <EmptyState {...content} />
    </Screen>
  );
}
