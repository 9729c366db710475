import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { Topic } from '@/api/generated/types.gen';

/** Calls `generatePrompts` the first time `needsPrompts` is true, and after a topic is added. */
export function useAutomaticGeneration(
  topics: Topic[] | undefined,
  needsPrompts: boolean,
  generatePrompts: () => void,
): void {
  const knownTopics = useRef<Topic[]>(undefined);
  const hasGenerated = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!topics) return;
      const knownIds = (knownTopics.current ?? topics).map(({ id }) => id);
      const hasNewTopic = topics.some(({ id }) => !knownIds.includes(id));
      const needsFirstPrompts = needsPrompts && topics.length > 0 && !hasGenerated.current;
      knownTopics.current = topics;

      if (hasNewTopic || needsFirstPrompts) {
        hasGenerated.current = true;
        generatePrompts();
      }
    }, [generatePrompts, needsPrompts, topics]),
  );
}
