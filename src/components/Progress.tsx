import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, colors, motion, radii, tones, type Tone } from '../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressProps {
  /** A fraction, clamped to the range 0 to 1. `NaN` counts as 0. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

function useProgress({ progress, label }: ProgressProps) {
  const fraction = Math.min(1, Math.max(0, progress || 0));
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: motion.fillDurationMs }));
  }, [animatedFraction, fraction]);

  const accessibilityProps = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  } as const;
  return { animatedFraction, accessibilityProps };
}

interface ProgressRingProps extends ProgressProps {
  size?: number;
  strokeWidth?: number;
  /** Rendered in the center of the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size = 48,
  strokeWidth = 5,
  tone = 'primary',
  children,
  ...props
}: ProgressRingProps) {
  const { animatedFraction, accessibilityProps } = useProgress(props);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View {...accessibilityProps} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.ringCanvas}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={applyOpacity(tones[tone])} />
          {props.progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={tones[tone]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({ tone = 'primary', height = 5, ...props }: ProgressProps & { height?: number }) {
  const { animatedFraction, accessibilityProps } = useProgress(props);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View {...accessibilityProps} style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringCanvas: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
