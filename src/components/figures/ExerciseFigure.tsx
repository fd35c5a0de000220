import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { figureBackdrops, radii } from '../../theme';
import { DEMONSTRATIONS } from './demonstrations';
import { drawFigure, drawStillFigure, getAppearance, selectByKey } from './drawFigure';
import type { Demonstration } from './types';

const FRAME_COUNT = 48;
const POSE_MS = 420;
const PAUSE_MS = 250;
const HOLD_MS = 4000;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function createCycle({ poses, isCircular, isHeld }: Demonstration): number {
  const duration = POSE_MS * (poses.length + 1);
  if (isCircular) return withTiming(1, { duration, easing: Easing.linear });
  const timing = { duration, easing: Easing.inOut(Easing.sin) };
  return withSequence(
    withDelay(PAUSE_MS, withTiming(1, timing)),
    withDelay(isHeld ? HOLD_MS : PAUSE_MS, withTiming(0, timing)),
  );
}

interface LayerProps {
  fill: string;
  paths: string[];
  progress: SharedValue<number>;
}

function AnimatedLayer({ fill, paths, progress }: LayerProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: paths[Math.round(progress.get() * (paths.length - 1))],
  }));
  return <AnimatedPath fill={fill} animatedProps={animatedProps} />;
}

interface DrawingProps {
  demonstration: Demonstration;
  appearanceKey: string;
}

/** The frames are computed once, and the UI thread selects among them. */
function MovingDrawing({ demonstration, appearanceKey }: DrawingProps) {
  const { viewBox, layers } = useMemo(
    () => drawFigure(demonstration, getAppearance(appearanceKey), FRAME_COUNT),
    [demonstration, appearanceKey],
  );
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(createCycle(demonstration), -1));
    return () => cancelAnimation(progress);
  }, [demonstration, progress]);

  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {layers.map(({ fill, paths }, index) => (
        <AnimatedLayer key={index} fill={fill} paths={paths} progress={progress} />
      ))}
    </Svg>
  );
}

const StillDrawing = memo(function StillDrawing({ demonstration, appearanceKey }: DrawingProps) {
  const { viewBox, layers } = drawStillFigure(demonstration, appearanceKey);
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {layers.map(({ fill, paths }, index) => (
        <Path key={index} fill={fill} d={paths[0]} />
      ))}
    </Svg>
  );
});

interface ExerciseFigureProps {
  /** A catalog exercise's key. Any other value draws nothing. */
  demonstration: string | null;
  /** Has no effect under Reduce Motion. */
  isAnimated?: boolean;
  /** Omits the gradient, for a figure on a cover that has its own. */
  isTransparent?: boolean;
  /** Sets the size. The figure is centered and scaled to fit. */
  style?: StyleProp<ViewStyle>;
}

export function ExerciseFigure({
  demonstration: key,
  isAnimated,
  isTransparent,
  style,
}: ExerciseFigureProps) {
  const isMotionReduced = useReducedMotion();
  const demonstration = DEMONSTRATIONS.get(key ?? '');
  if (!key || !demonstration) return null;

  return (
    <View aria-hidden testID={`figure-${key}`} style={[styles.frame, style]}>
      {isTransparent ? null : (
        <LinearGradient
          colors={selectByKey(figureBackdrops, key)}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.drawing}>
        {isAnimated && !isMotionReduced ? (
          <MovingDrawing key={key} demonstration={demonstration} appearanceKey={key} />
        ) : (
          // No `key`, so that a recycled list row reuses its native views.
          <StillDrawing demonstration={demonstration} appearanceKey={key} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, overflow: 'hidden' },
  drawing: { position: 'absolute', top: '4%', bottom: '4%', left: '4%', right: '4%' },
});
