import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import type { Word } from '@/api/generated/types.gen';
import { CheckMark } from '@/components/check-mark';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { UnsavedChangesGuard } from '@/components/unsaved-changes-guard';
import {
  findOccurrences,
  removePunctuation,
  replaceOccurrences,
  replaceWord,
  splitText,
} from '@/features/editing/word-edits';
import { i18n } from '@/i18n/i18n';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { countCharacters } from '@/utils/count-characters';
import { useAndroidBack } from '@/utils/use-android-back';

const MAX_TEXT_LENGTH = 60;
const MAX_PART_COUNT = 8;
/** The server's limit for one take. */
const MAX_WORD_COUNT = 2000;
const CONTEXT_WORD_COUNT = 2;

const formSchema = z.object({
  text: z
    .string()
    .refine((text) => countCharacters(splitText(text).join(' ')) <= MAX_TEXT_LENGTH, {
      error: () => i18n.t('review:editor.tooLong', { limit: MAX_TEXT_LENGTH }),
    })
    .refine((text) => splitText(text).length <= MAX_PART_COUNT, {
      error: () => i18n.t('review:editor.tooManyParts', { limit: MAX_PART_COUNT }),
    }),
});

interface WordEditorProps {
  words: readonly Word[];
  index: number;
  onListen(): void;
  onSave(words: Word[]): void;
  onClose(): void;
}

/** Takes the place of the panels and rises with the keyboard, while the player above it shrinks. */
export function WordEditor({
  words,
  index,
  onListen,
  onSave,
  onClose,
}: WordEditorProps): ReactElement {
  const { t } = useTranslation('review');
  const originalText = words[index]?.text ?? '';
  const occurrenceCount = findOccurrences(words, index).length;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: originalText },
  });

  useAndroidBack(!formState.isDirty, onClose);

  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardOffset.get(), bottomInset) + SPACING.sm,
  }));

  const saveText = handleSubmit(({ text }) => {
    const nextWords = (appliesToAll ? replaceOccurrences : replaceWord)(words, index, text);
    if (nextWords.length > MAX_WORD_COUNT) {
      return setError('text', { message: t('editor.tooManyWords') });
    }
    if (text !== originalText || appliesToAll) onSave(nextWords);
    onClose();
  });

  const joinWords = (startIndex: number, endIndex: number) =>
    words
      .slice(Math.max(startIndex, 0), endIndex)
      .map((word) => word.text)
      .join(' ');
  const applyToAllLabel = t('editor.applyToAll', {
    count: occurrenceCount,
    text: removePunctuation(originalText),
  });

  return (
    <Animated.View style={[styles.editor, keyboardStyle]}>
      <Text color="textSecondary" centered numberOfLines={1}>
        {joinWords(index - CONTEXT_WORD_COUNT, index)}{' '}
        <Text variant="bodyStrong">{originalText || '···'}</Text>{' '}
        {joinWords(index + 1, index + 1 + CONTEXT_WORD_COUNT)}
      </Text>
      <FormTextField
        control={control}
        name="text"
        label={t('editor.field')}
        hideLabel
        hint={t('editor.hint')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void saveText()}
        trailing={
          <View style={styles.fieldActions}>
            <IconButton
              icon={Volume2}
              label={t('editor.listen')}
              background={null}
              onPress={onListen}
            />
            <IconButton
              icon={Check}
              label={t('editor.save')}
              background="accent"
              color="onAccent"
              onPress={saveText}
            />
          </View>
        }
      />
      {occurrenceCount > 1 && (
        <Touchable
          role="checkbox"
          label={applyToAllLabel}
          aria-checked={appliesToAll}
          pressedScale={0.99}
          onPress={() => setAppliesToAll(!appliesToAll)}
          style={styles.option}>
          <CheckMark checked={appliesToAll} />
          <Text variant="bodyMedium" numberOfLines={1} style={styles.optionLabel}>
            {applyToAllLabel}
          </Text>
        </Touchable>
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  fieldActions: { flexDirection: 'row' },
  option: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  optionLabel: { flexShrink: 1 },
});
