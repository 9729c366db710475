import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewTopicRequest, Topic } from '@/api/generated/types.gen';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { UnsavedChangesGuard } from '@/components/unsaved-changes-guard';

import { useProfile } from './profile-queries';
import { MAX_TOPIC_COUNT } from './profile-schema';
import { SaveStatus } from './save-status';
import { ChipSkeletons, TopicPicker } from './topic-picker';
import { useTopicActions, useTopics } from './topic-queries';
import { useTopicForm } from './use-topic-form';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { data: topics, error, isFetching, refetch } = useTopics();

  if (topics) return <TopicsEditor topics={topics} />;
  return (
    <Screen header={<ScreenHeader title={t('topics.title')} />}>
      {isFetching ? <ChipSkeletons /> : <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}

function TopicsEditor({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const showToast = useShowToast();
  const { niche } = useProfile();
  const { addTopic, removeTopic } = useTopicActions();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = useTopicForm(topics, handleAdd);

  function handleAdd(topic: NewTopicRequest): void {
    addTopic(topic);
    setIsSubmitted(true);
  }

  function handleRemove(topic: Topic): void {
    removeTopic(topic);
    setIsSubmitted(true);
    showToast({
      message: t('topics.removed', { label: topic.label }),
      action: { label: t('common:undo'), onPress: () => addTopic(topic) },
    });
  }

  const counter = (
    <Text variant="footnoteStrong" color="textSecondary" tabular>
      {t('topics.count', { length: topics.length, limit: MAX_TOPIC_COUNT })}
    </Text>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('topics.title')} trailing={counter} />}
      footer={<SaveStatus path="/topics" isSubmitted={isSubmitted && !form.hasTypedLabel} />}>
      <Text color="textSecondary">{t('topics.intro')}</Text>
      <TopicPicker
        niche={niche}
        topics={topics}
        form={form}
        onAdd={handleAdd}
        onRemove={handleRemove}
      />
      <UnsavedChangesGuard hasChanges={form.hasTypedLabel} />
    </Screen>
  );
}
