import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';

import { EditorScreen } from './editor-screen';
import { ExperienceField } from './profile-fields';
import { useEditableProfile } from './profile-queries';
import { experienceSchema } from './profile-schema';

export function ExperienceScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { experienceNotes } = useEditableProfile();
  const form = useForm({
    resolver: zodResolver(experienceSchema),
    defaultValues: { experienceNotes },
    mode: 'onChange',
  });

  return (
    <EditorScreen title={t('experience.title')} form={form}>
      <Text color="textSecondary">{t('experience.intro')}</Text>
      <ExperienceField form={form} />
    </EditorScreen>
  );
}
