import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 90;

export type SwipeDirection = 'left' | 'right' | 'vertical';

interface ZoomViewProps {
  children: ReactNode;
  /** Called for a swipe while the content is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
}

/** Full-screen content that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomView({ children, onSwipe }: ZoomViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffsets(targetScale: number) {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => clampOffsets(scale.get()));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      clampOffsets(scale.get());
      if (scale.get() > 1 || Math.hypot(translationX, translationY) < SWIPE_DISTANCE) return;
      const horizontalDirection = translationX < 0 ? 'left' : 'right';
      scheduleOnRN(
        onSwipe,
        Math.abs(translationY) > Math.abs(translationX) ? 'vertical' : horizontalDirection,
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      clampOffsets(targetScale);
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
