import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormTextField } from '@/components/form-text-field';

import {
  MAX_EXPERIENCE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NICHE_LENGTH,
  type experienceSchema,
  type identitySchema,
} from './profile-schema';

export type IdentityForm = UseFormReturn<z.infer<typeof identitySchema>>;
export type ExperienceForm = UseFormReturn<z.infer<typeof experienceSchema>>;

export function IdentityFields({
  form,
  onSubmit,
}: {
  form: IdentityForm;
  onSubmit?(): void;
}): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        limit={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('niche')}
      />
      <FormTextField
        control={form.control}
        name="niche"
        label={t('niche')}
        placeholder={t('nichePlaceholder')}
        limit={MAX_NICHE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}

export function ExperienceField({ form }: { form: ExperienceForm }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      control={form.control}
      name="experienceNotes"
      label={t('experience.title')}
      hideLabel
      placeholder={t('experience.placeholder')}
      limit={MAX_EXPERIENCE_LENGTH}
      multiline
    />
  );
}
