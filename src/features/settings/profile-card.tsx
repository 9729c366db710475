import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useProfile } from '@/features/profile/profile-queries';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const AVATAR_SIZE = 52;

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const { displayName, niche } = useProfile();
  const [initial = ''] = displayName;

  return (
    <Touchable
      label={t('profile', { displayName, niche })}
      pressedScale={0.98}
      onPress={() => router.push('/settings/profile')}>
      <Card style={styles.card}>
        <View style={[styles.avatar, { backgroundColor: colors.accentSurface }]}>
          <Text variant="heading" color="accentText" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {niche}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1, gap: 2 },
});
