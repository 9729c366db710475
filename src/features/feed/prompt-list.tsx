import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Prompt } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Skeleton } from '@/components/skeleton';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { PromptCard } from './prompt-card';

/** New prompts arrive at the top, where the creator should see them. */
const CONTENT_POSITION = { disabled: true };

interface PromptListProps extends Omit<FlashListProps<Prompt>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<Prompt>>;
  prompts: Prompt[];
  nowMs: number;
  bottomInset?: number;
}

export function PromptList({
  prompts,
  nowMs,
  bottomInset = 0,
  ...props
}: PromptListProps): ReactElement {
  return (
    <FlashList
      data={prompts}
      keyExtractor={(prompt) => prompt.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {/* The key keeps a recycled cell from inheriting another card's state. */}
          <PromptCard key={item.id} prompt={item} nowMs={nowMs} />
        </View>
      )}
      maintainVisibleContentPosition={CONTENT_POSITION}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      {...props}
    />
  );
}

export function PromptSkeletons({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.skeleton}>
          <Skeleton width={150} height={26} radius={RADIUS.pill} />
          <Skeleton height={20} />
          <Skeleton width="60%" height={20} />
          <Skeleton width="45%" height={14} />
          <Skeleton width={112} height={TOUCH_TARGET} radius={RADIUS.pill} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  skeleton: { gap: SPACING.md, marginBottom: SPACING.md },
});
