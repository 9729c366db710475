import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFailedPostCount } from '@/features/queue/use-failed-post-count';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { RejectedWriteBanner } from './rejected-write-banner';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.feed', icon: Sparkles },
  { routeName: 'queue', labelKey: 'tabs.queue', icon: CalendarClock },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const failedPostCount = useFailedPostCount();

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={{ backgroundColor: colors.background }}>
      <RejectedWriteBanner />
      <View
        role="tablist"
        style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accentText' : 'textSecondary';
          const badgeCount = routeName === 'queue' ? failedPostCount : 0;
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={
                badgeCount > 0 ? t('tabs.queueWithFailures', { count: badgeCount }) : t(labelKey)
              }
              aria-selected={isSelected}
              pressedScale={0.92}
              onPress={() => selectTab(routeName)}
              style={styles.tab}>
              <View>
                <Icon icon={icon} size={24} color={color} />
                {badgeCount > 0 && (
                  <View style={[styles.badge, { backgroundColor: colors.accent }]}>
                    <Text
                      variant="caption"
                      color="onAccent"
                      centered
                      numberOfLines={1}
                      allowFontScaling={false}>
                      {badgeCount}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.sm, paddingBottom: 6 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 15,
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
