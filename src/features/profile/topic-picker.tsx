import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewTopicRequest } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { SectionLabel } from '@/components/section-label';
import { Skeleton } from '@/components/skeleton';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

import { findTopic, MAX_TOPIC_COUNT, MAX_TOPIC_LENGTH } from './profile-schema';
import { useTopicSuggestions } from './topic-queries';
import type { TopicForm } from './use-topic-form';

const SKELETON_WIDTHS = [104, 124, 148, 76, 108, 120, 128];

interface TopicPickerProps<Item extends NewTopicRequest> {
  niche: string;
  topics: Item[];
  form: TopicForm;
  onAdd(topic: NewTopicRequest): void;
  onRemove(topic: Item): void;
}

/** The suggestions for `niche`, the topics that are not among them, and the "Add topic" field. */
export function TopicPicker<Item extends NewTopicRequest>({
  niche,
  topics,
  form,
  onAdd,
  onRemove,
}: TopicPickerProps<Item>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const suggestions = useTopicSuggestions(niche);
  const { niches = [], labels = [] } = suggestions.data ?? {};
  const suggestedTopics = labels.map((label) => findTopic(topics, label));
  const otherTopics = topics.filter((topic) => !suggestedTopics.includes(topic));
  const isFull = topics.length >= MAX_TOPIC_COUNT;

  function renderSuggestion(label: string): ReactElement {
    const topic = findTopic(topics, label);
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        selected={Boolean(topic)}
        icon={topic && Check}
        disabled={isFull && !topic}
        onPress={() => {
          playSelectionHaptic();
          if (topic) onRemove(topic);
          else onAdd({ label, source: 'suggested' });
        }}
      />
    );
  }

  function renderSuggestions(): ReactElement {
    if (suggestions.data) return <View style={styles.chips}>{labels.map(renderSuggestion)}</View>;
    if (suggestions.isFetching) return <ChipSkeletons />;
    const action = { label: t('common:tryAgain'), onPress: suggestions.refetch };
    return <Banner icon={CircleAlert} message={t('topics.suggestionsFailed')} action={action} />;
  }

  return (
    <>
      <SectionLabel>
        {niches.length > 0
          ? t('topics.suggestedFor', { niches: niches.join(', ') })
          : t('topics.suggested')}
      </SectionLabel>
      {renderSuggestions()}
      <SectionLabel>
        {otherTopics.every(({ source }) => source === 'custom')
          ? t('topics.own')
          : t('topics.others')}
      </SectionLabel>
      {otherTopics.length > 0 && (
        <View style={styles.chips}>
          {otherTopics.map((topic) => (
            <Chip
              key={topic.label}
              label={topic.label}
              accessibilityLabel={t('topics.remove', { label: topic.label })}
              selected
              trailingIcon={X}
              onPress={() => onRemove(topic)}
            />
          ))}
        </View>
      )}
      <FormTextField
        control={form.control}
        name="label"
        label={t('topics.add')}
        hideLabel
        placeholder={t('topics.add')}
        hint={isFull ? t('errors.tooManyTopics', { limit: MAX_TOPIC_COUNT }) : undefined}
        limit={form.typedLabelCount === 1 ? MAX_TOPIC_LENGTH : undefined}
        returnKeyType="done"
        submitBehavior={form.hasTypedLabel ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => form.hasTypedLabel && form.addTypedLabel()}
        trailing={
          <IconButton
            icon={Plus}
            label={t('topics.addButton')}
            background="surfaceRaised"
            onPress={form.addTypedLabel}
          />
        }
      />
    </>
  );
}

export function ChipSkeletons(): ReactElement {
  return (
    <View style={styles.chips}>
      {SKELETON_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={TOUCH_TARGET} radius={RADIUS.pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
