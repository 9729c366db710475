import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import type { Prompt } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Skeleton } from '@/components/skeleton';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { PromptCard } from './prompt-card';

interface PromptListProps extends Omit<FlatListProps<Prompt>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Prompt>>;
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
    <FlatList
      data={prompts}
      keyExtractor={(prompt) => prompt.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PromptCard prompt={item} nowMs={nowMs} />
        </View>
      )}
      initialNumToRender={4}
      windowSize={5}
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
