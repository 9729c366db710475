import type { FlashListProps } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityBatchRequest, Prompt } from '@/api/generated/types.gen';
import { useWriteQueue } from '@/api/use-api';

const MIN_VISIBLE_MS = 1000;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

type ViewabilityProps = Pick<
  FlashListProps<Prompt>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/** Logs `prompt_shown` once per launch for each card that stays on screen for a second. */
export function useImpressionLogging(prompts: Prompt[]): ViewabilityProps {
  const { t } = useTranslation('feed');
  const writeQueue = useWriteQueue();
  const loggedIds = useRef(new Set<string>());
  // FlashList reports changes by index, and stays silent when another card takes an index.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);

  useFocusEffect(
    useCallback(() => {
      const promptIds = prompts
        .filter(({ id }, index) => visibleIndexes.includes(index) && !loggedIds.current.has(id))
        .map(({ id }) => id);
      if (promptIds.length === 0) return;

      const timer = setTimeout(() => {
        promptIds.forEach((id) => loggedIds.current.add(id));
        writeQueue.enqueue({
          method: 'POST',
          url: '/activities',
          body: createActivityBatch(promptIds),
          label: t('writes.shown'),
          queryKeys: [],
        });
      }, MIN_VISIBLE_MS);
      return () => clearTimeout(timer);
    }, [prompts, t, visibleIndexes, writeQueue]),
  );

  const onViewableItemsChanged = useCallback<
    NonNullable<ViewabilityProps['onViewableItemsChanged']>
  >(({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index)), []);

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}

function createActivityBatch(promptIds: string[]): ActivityBatchRequest {
  const at = new Date().toISOString();
  return {
    activities: promptIds.map((refId) => ({ id: randomUUID(), kind: 'prompt_shown', refId, at })),
  };
}
