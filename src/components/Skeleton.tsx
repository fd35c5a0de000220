import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '../theme';
import { RowGroup } from './Card';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** One placeholder block. Compose blocks in the content's shape inside a `SkeletonGroup`. */
export function Skeleton({ height, width, radius = radii.card }: SkeletonProps) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />;
}

/** Pulses its children and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The placeholder of a stack of cards, one block for each of `heights`. */
export function SkeletonCards({ heights }: { heights: readonly number[] }) {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder of a `RowGroup`. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
            <Skeleton height={40} width={40} radius={radii.pill} />
            <Stack flex gap={8}>
              <Skeleton height={13} width="62%" />
              <Skeleton height={10} width="38%" />
            </Stack>
          </Row>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
