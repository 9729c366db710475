import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  TOUCH_TARGET,
} from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useIsForeground } from '@/utils/use-is-foreground';
import { useRequiredContext } from '@/utils/use-required-context';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Keeps the toast below a screen's header, whose buttons stay usable. */
const HEADER_CLEARANCE = 60;
/** Keeps the toast above the tab bar or a pinned button. */
const FOOTER_CLEARANCE = 76;

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  icon?: LucideIcon;
  /** Shows it for longer. An error or an action implies it. */
  isLong?: boolean;
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, which replaces the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const isForeground = useIsForeground();

  useEffect(() => {
    // A toast shown in the background waits for the user's return.
    if (!toast || !isForeground) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.isLong || toast.action || toast.tone === 'error';
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isForeground]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** A toast with an action is at the bottom, within reach of a thumb. Any other is at the top. */
function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, tone, icon, action } = toast;
  const position = action
    ? { bottom: insets.bottom + FOOTER_CLEARANCE }
    : { top: insets.top + HEADER_CLEARANCE };

  return (
    <KeyboardStickyView enabled={Boolean(action)} style={[styles.layer, position]}>
      <Animated.View
        role="status"
        entering={(action ? FadeInDown : FadeInUp).duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon
          icon={icon ?? (tone === 'error' ? CircleAlert : CircleCheck)}
          size={18}
          color="background"
        />
        <Text variant="bodyMedium" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}>
            <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.md, pointerEvents: 'none' },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
