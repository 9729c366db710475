import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { BrandGuidelinesRequest } from '@/api/generated/types.gen';
import { useRejectedFields } from '@/api/use-api';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { FormTextField } from '@/components/form-text-field';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { UnsavedChangesGuard } from '@/components/unsaved-changes-guard';
import { SaveStatus } from '@/features/profile/save-status';
import { RADIUS, SPACING } from '@/theme/tokens';

import { GUIDELINES_PATH, useGuidelinesQuery, useSaveGuidelines } from './guidelines-queries';
import { guidelinesSchema, MAX_GUIDELINES_LENGTH, normalizeGuidelines } from './guidelines-schema';
import { StarterRules } from './starter-rules';

export function GuidelinesScreen(): ReactElement {
  const { t } = useTranslation(['brandCheck', 'common']);
  const { data, error, isPaused, refetch } = useGuidelinesQuery();

  if (data) return <GuidelinesEditor savedText={data.text} />;
  return (
    <Screen header={<ScreenHeader title={t('editor.title')} />}>
      {error || isPaused ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.skeletons}>
          <Skeleton height={40} />
          <Skeleton height={210} radius={RADIUS.button} />
          <Skeleton height={216} radius={RADIUS.card} />
        </View>
      )}
    </Screen>
  );
}

function GuidelinesEditor({ savedText }: { savedText: string }): ReactElement {
  const { t } = useTranslation(['brandCheck', 'common']);
  const saveGuidelines = useSaveGuidelines();
  // The text to show if the server rejects it, when `savedText` returns to its earlier value.
  const rejectedText = useRejectedFields<BrandGuidelinesRequest>(GUIDELINES_PATH).text;
  const [submittedText, setSubmittedText] = useState(rejectedText);
  const form = useForm({
    resolver: zodResolver(guidelinesSchema),
    // A newer saved text replaces the cached one, unless the creator has typed.
    values: { text: submittedText ?? savedText },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const hasChanges = normalizeGuidelines(text) !== savedText;

  const saveChanges = form.handleSubmit((values) => {
    Keyboard.dismiss();
    saveGuidelines(values.text);
    setSubmittedText(values.text);
  });

  function addRule(rule: string): void {
    const newText = `${text.trimEnd()}\n${rule}`.trimStart();
    form.setValue('text', newText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('editor.title')} />}
      footer={
        <>
          <SaveStatus
            path={GUIDELINES_PATH}
            isSubmitted={submittedText !== undefined && !hasChanges}
          />
          <Button label={t('common:save')} disabled={!hasChanges} onPress={saveChanges} />
        </>
      }>
      <Text color="textSecondary">{t('editor.intro')}</Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('editor.label')}
        hideLabel
        placeholder={t('editor.placeholder')}
        limit={MAX_GUIDELINES_LENGTH}
        multiline
        style={styles.input}
      />
      <StarterRules text={text} onAdd={addRule} />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
  input: { minHeight: 210, maxHeight: 300 },
});
