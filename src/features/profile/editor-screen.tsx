import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { UnsavedChangesGuard } from '@/components/unsaved-changes-guard';

import { useProfile, useUpdateProfile } from './profile-queries';
import { SaveStatus } from './save-status';

interface EditorScreenProps<Values extends Partial<Profile>> {
  title: string;
  form: UseFormReturn<Values>;
}

/** The frame of a form that edits fields of the profile: Save, its status, and a guard on Back. */
export function EditorScreen<Values extends Partial<Profile>>({
  title,
  form,
  children,
}: PropsWithChildren<EditorScreenProps<Values>>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const values = useWatch({ control: form.control });
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Unlike the form's isDirty, this becomes true again if the server rejects the change.
  const hasChanges = Object.entries(values).some(
    ([name, value]) => value !== profile[name as keyof Profile],
  );

  const saveChanges = form.handleSubmit((changes) => {
    Keyboard.dismiss();
    updateProfile(changes);
    form.reset(changes);
    setIsSubmitted(true);
  });

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <SaveStatus path="/profile" isSubmitted={isSubmitted && !hasChanges} />
          <Button label={t('save')} disabled={!hasChanges} onPress={saveChanges} />
        </>
      }>
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
