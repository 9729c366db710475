import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';

import type { ActivityBatchRequest, Prompt } from '@/api/generated/types.gen';
import { useWriteQueue } from '@/api/use-api';

const MIN_VISIBLE_MS = 1000;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

type ViewabilityProps = Pick<FlatListProps<Prompt>, 'viewabilityConfig' | 'onViewableItemsChanged'>;

/** Logs `prompt_shown` once per launch for each card that stays on screen for a second. */
export function useImpressionLogging(): ViewabilityProps {
  const { t } = useTranslation('feed');
  const writeQueue = useWriteQueue();
  const loggedIds = useRef(new Set<string>());
  const [visibleIds, setVisibleIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      const promptIds = visibleIds.filter((id) => !loggedIds.current.has(id));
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
    }, [t, visibleIds, writeQueue]),
  );

  const onViewableItemsChanged = useCallback<
    NonNullable<ViewabilityProps['onViewableItemsChanged']>
  >(({ viewableItems }) => setVisibleIds(viewableItems.map(({ item }) => item.id)), []);

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}

function createActivityBatch(promptIds: string[]): ActivityBatchRequest {
  const at = new Date().toISOString();
  return {
    activities: promptIds.map((refId) => ({ id: randomUUID(), kind: 'prompt_shown', refId, at })),
  };
}
