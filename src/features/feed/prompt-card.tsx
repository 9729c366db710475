import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Prompt } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { formatAge } from './format-age';
import { PromptSource } from './prompt-source';
import { usePromptActions } from './use-prompt-actions';

const BADGES = {
  hot: { icon: Flame, background: 'accentSurface', foreground: 'accentText' },
  slow: { icon: Hourglass, background: 'infoSurface', foreground: 'infoText' },
} as const;

/** A longer question uses smaller type, so that Record stays on a small screen. */
const LONG_QUESTION_LENGTH = 110;

interface PromptCardProps {
  prompt: Prompt;
  nowMs: number;
}

export function PromptCard({ prompt, nowMs }: PromptCardProps): ReactElement {
  const { t } = useTranslation('feed');
  const { dismissPrompt, toggleSaved } = usePromptActions();
  const [isLeaving, setIsLeaving] = useState(false);
  const exitStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLeaving ? 0 : 1, { duration: ANIMATION_DURATION_MS }),
    transform: [{ scale: withTiming(isLeaving ? 0.94 : 1, { duration: ANIMATION_DURATION_MS }) }],
  }));
  const isLong = prompt.question.length > LONG_QUESTION_LENGTH;
  const isSaved = prompt.status === 'saved';

  function startDismissal(): void {
    if (isLeaving) return;
    setIsLeaving(true);
    setTimeout(() => dismissPrompt(prompt), ANIMATION_DURATION_MS);
  }

  return (
    <Animated.View style={exitStyle}>
      <Card role="article" aria-label={prompt.question}>
        <View style={styles.header}>
          <TypeBadge type={prompt.type} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.topic}>
            {prompt.topicLabel}
          </Text>
          {prompt.type === 'hot' && (
            <Text variant="footnote" color="textSecondary">
              {formatAge(prompt.askedAt ?? prompt.createdAt, nowMs)}
            </Text>
          )}
        </View>
        <Text role="heading" variant={isLong ? 'headline' : 'heading'} style={styles.question}>
          {prompt.question}
        </Text>
        <PromptSource prompt={prompt} />
        <View style={styles.actions}>
          <Button
            compact
            icon={Video}
            label={t('card.record')}
            onPress={() =>
              router.navigate({ pathname: '/record', params: { promptId: prompt.id } })
            }
            style={styles.record}
          />
          <IconButton
            icon={Bookmark}
            label={t(isSaved ? 'card.unsave' : 'card.save')}
            background={isSaved ? 'accentSurface' : 'surfaceRaised'}
            color={isSaved ? 'accentText' : 'text'}
            filled={isSaved}
            onPress={() => toggleSaved(prompt)}
          />
          <IconButton
            icon={X}
            label={t('card.dismiss')}
            background="surfaceRaised"
            onPress={startDismissal}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

function TypeBadge({ type }: { type: Prompt['type'] }): ReactElement {
  const { t } = useTranslation('feed');
  const { icon, background, foreground } = BADGES[type];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={13} color={foreground} />
      <Text variant="footnoteStrong" color={foreground} style={styles.badgeLabel}>
        {t(`card.type.${type}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topic: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  badgeLabel: { fontSize: 12 },
  question: { marginTop: 10, marginBottom: -SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  record: { flexShrink: 1, marginRight: 'auto' },
});
