import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { NewTopicRequest, Topic, TopicSuggestions } from '@/api/generated/types.gen';
import { useApi, useWriteQueue } from '@/api/use-api';

import { useProfile } from './profile-queries';
import { findTopic } from './profile-schema';

const TOPICS_QUERY_KEY = ['topics'];
const AFFECTED_KEYS = [TOPICS_QUERY_KEY, ['prompts']];

export function useTopics(): UseQueryResult<Topic[]> {
  const api = useApi();
  return useQuery({
    queryKey: TOPICS_QUERY_KEY,
    queryFn: async () => (await api.get<Topic[]>('/topics')).data,
  });
}

export function useTopicSuggestions(niche: string): UseQueryResult<TopicSuggestions> {
  const api = useApi();
  return useQuery({
    queryKey: ['topic-suggestions', niche],
    queryFn: async () => (await api.post<TopicSuggestions>('/topics/suggestions', { niche })).data,
  });
}

interface TopicActions {
  addTopic(topic: NewTopicRequest): void;
  removeTopic(topic: Topic): void;
}

/** Returns functions that show the change at once and queue it for the server. */
export function useTopicActions(): TopicActions {
  const { t } = useTranslation('profile');
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const profileId = useProfile().id;

  function addTopic({ label, source }: NewTopicRequest): void {
    // Undo can come after the same label was added again.
    if (findTopic(queryClient.getQueryData<Topic[]>(TOPICS_QUERY_KEY) ?? [], label)) return;
    const body = { id: randomUUID(), label, source };
    writeQueue.enqueue({
      method: 'POST',
      url: '/topics',
      body,
      label: t('topics.addWrite', { label }),
      queryKeys: AFFECTED_KEYS,
    });
    const topic = { ...body, profileId, createdAt: new Date().toISOString() };
    queryClient.setQueryData<Topic[]>(TOPICS_QUERY_KEY, (topics = []) => [...topics, topic]);
  }

  function removeTopic({ id, label }: Topic): void {
    writeQueue.enqueue({
      method: 'DELETE',
      url: `/topics/${id}`,
      label: t('topics.removeWrite', { label }),
      queryKeys: AFFECTED_KEYS,
    });
    queryClient.setQueryData<Topic[]>(TOPICS_QUERY_KEY, (topics) =>
      topics?.filter((topic) => topic.id !== id),
    );
  }

  return { addTopic, removeTopic };
}
