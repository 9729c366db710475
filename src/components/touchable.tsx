import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 120;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. */
  label: string;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has an accessible name and shrinks while pressed. */
export function Touchable({
  label,
  pressedScale = 0.96,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withTiming(pressedScale, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => scale.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
