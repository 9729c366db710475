import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/glass';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { TOUCH_TARGET } from '@/theme/tokens';

interface GlassButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  size?: number;
  disabled?: boolean;
}

export function GlassButton({
  icon,
  label,
  onPress,
  size = TOUCH_TARGET,
  disabled,
}: GlassButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={disabled} pressedScale={0.9}>
      {/* Opacity on an ancestor flattens glass, so only the icon dims. */}
      <Glass style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
        <Icon icon={icon} size={size * 0.45} color={disabled ? 'textSecondary' : 'text'} />
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
