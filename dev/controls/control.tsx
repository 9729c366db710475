import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { useDevSetting, type DevSetting } from '../dev-settings';

export function ControlGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="sectionLabel" color="textSecondary">
        {title}
      </Text>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

export function ControlButton({
  label,
  selected,
  onPress,
}: {
  label: string;
  selected?: boolean;
  onPress(): void;
}): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: selected ? colors.text : colors.background, opacity: pressed ? 0.6 : 1 },
      ]}>
      <Text variant="footnoteStrong" color={selected ? 'background' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SettingControlProps<Value> {
  title: string;
  setting: DevSetting<Value>;
  /** Values by their labels. */
  options: Record<string, Value>;
}

export function SettingControl<Value>({
  title,
  setting,
  options,
}: SettingControlProps<Value>): ReactElement {
  const currentValue = useDevSetting(setting);
  return (
    <ControlGroup title={title}>
      {Object.entries(options).map(([label, value]) => (
        <ControlButton
          key={label}
          label={label}
          selected={value === currentValue}
          onPress={() => setting.set(value)}
        />
      ))}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  button: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.pill },
});
