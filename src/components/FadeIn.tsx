import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion, spacing } from '../theme';

interface FadeInProps {
  /** The position among sibling sections. Each step delays the animation by 100 ms. */
  index?: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children up on mount, unless Reduce Motion is on. */
export function FadeIn({ index = 0, children, style }: FadeInProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(index * motion.staggerMs, withTiming(1, { duration: motion.durationMs })));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  return <Animated.View style={[{ gap: spacing.md }, style, animatedStyle]}>{children}</Animated.View>;
}
