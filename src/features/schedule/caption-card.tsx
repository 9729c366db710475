import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Card } from '@/components/card';
import { CharacterCounter } from '@/components/character-counter';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { INPUT_TEXT_STYLE } from '@/components/text-field';
import { countTags } from '@/features/posts/caption-tags';
import { CaptionText } from '@/features/posts/caption-text';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { storeTypedCaption } from '@/features/posts/typed-caption';
import { useSession } from '@/features/session/account-provider';
import { TakeCover } from '@/features/takes/take-cover';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

import {
  MAX_CAPTION_LENGTH,
  MAX_HASHTAG_COUNT,
  normalizeCaption,
  type ScheduleValues,
} from './schedule-schema';

const MAX_VISIBLE_LINE_COUNT = 9;

interface CaptionCardProps {
  entry: QueueEntry;
  control: Control<ScheduleValues>;
}

export function CaptionCard({ entry, control }: CaptionCardProps): ReactElement {
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const { userId } = useSession();
  const { crashReporter } = useServices();
  const { field, fieldState } = useController({ control, name: 'caption' });
  const [isFocused, setIsFocused] = useState(false);

  const { value: caption, onChange } = field;
  const error = fieldState.error?.message;
  const hashtagCount = countTags(caption, 'hashtag');
  const focusBorderColor = isFocused ? colors.border : colors.surface;

  function changeCaption(text: string): void {
    onChange(text);
    storeTypedCaption(userId, entry.takeId, text).catch((cause) =>
      crashReporter.reportError(cause),
    );
  }

  return (
    <View style={styles.field}>
      <Card style={[styles.card, { borderColor: error ? colors.danger : focusBorderColor }]}>
        <TakeCover takeId={entry.takeId} coverUrl={entry.coverUrl} style={styles.cover} />
        <View style={styles.column}>
          <View style={styles.editor}>
            <TextInput
              multiline
              aria-label={t('caption.label')}
              placeholder={t('caption.placeholder')}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.accentText}
              maxFontSizeMultiplier={MAX_FONT_SCALE.default}
              value={caption}
              onChangeText={changeCaption}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[INPUT_TEXT_STYLE, styles.input, { color: colors.text }]}
            />
            {/* Sizes the input, and covers it with coloured tags while it is not being edited. */}
            <View
              aria-hidden
              style={[
                styles.preview,
                { backgroundColor: colors.surface, opacity: isFocused || !caption ? 0 : 1 },
              ]}>
              <CaptionText caption={`${caption} `} numberOfLines={MAX_VISIBLE_LINE_COUNT} />
            </View>
          </View>
          <View style={styles.counters}>
            {hashtagCount > 0 && (
              <Text
                variant="footnote"
                color={hashtagCount > MAX_HASHTAG_COUNT ? 'danger' : 'textSecondary'}
                tabular>
                {t('caption.hashtags', { hashtagCount, limit: MAX_HASHTAG_COUNT })}
              </Text>
            )}
            <CharacterCounter text={normalizeCaption(caption)} limit={MAX_CAPTION_LENGTH} />
          </View>
        </View>
      </Card>
      {error && <StatusLabel role="alert" icon={CircleAlert} color="danger" label={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  card: { flexDirection: 'row', gap: SPACING.md, padding: 11, borderWidth: 1.5 },
  cover: { width: 64, alignSelf: 'flex-start' },
  column: { flex: 1, gap: SPACING.xs },
  editor: { flexGrow: 1 },
  input: {
    ...TEXT_STYLES.body,
    position: 'absolute',
    inset: 0,
    padding: 0,
    textAlignVertical: 'top',
  },
  preview: { flexGrow: 1, pointerEvents: 'none' },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
