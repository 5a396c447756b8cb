import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface FeedbackPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable that shrinks and dims slightly while held. Its default role is `button`. */
export function FeedbackPressable({ style, ...pressableProps }: FeedbackPressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.75]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.98]) }],
  }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.short }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.short }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
