import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressBar, ProgressRing, Row } from '../../../../components';
import { applyOpacity, colors, radii, spacing } from '../../../../theme';
import { formatTimer } from '../../../../utils/units';
import type { CountdownProps } from '../CountdownBar';
import { useCountdown } from '../useCountdown';

const RING_SIZE = { min: 116, max: 220 };

/** Covers its parent, the demonstration of the next set. */
export function RestTimer({ countdown, timer }: CountdownProps) {
  const phase = useCountdown(countdown, timer.endCountdown);
  const [height, setHeight] = useState(0);
  const remainingSeconds = phase?.remainingSeconds ?? 0;
  const size = Math.min(RING_SIZE.max, Math.max(RING_SIZE.min, height - 2 * spacing.lg));
  return (
    <View
      role="timer"
      style={styles.overlay}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ProgressRing
        label={`${countdown.label}, ${formatTimer(remainingSeconds)} left`}
        progress={remainingSeconds / countdown.durationSeconds}
        size={size}
        strokeWidth={8}
        tone="amber"
      >
        <AppText variant="overline" tone="amber" maxFontSizeMultiplier={1.2}>
          {countdown.label}
        </AppText>
        <AppText
          variant="display"
          maxFontSizeMultiplier={1}
          style={[styles.time, { fontSize: size * 0.27, lineHeight: size * 0.33 }]}
        >
          {formatTimer(remainingSeconds)}
        </AppText>
      </ProgressRing>
    </View>
  );
}

export function HoldTimer({ countdown, timer }: CountdownProps) {
  const phase = useCountdown(countdown, timer.endCountdown);
  if (!phase) return null;
  const { kind, label, remainingSeconds, durationSeconds } = phase;
  const tone = kind === 'hold' && !countdown.isPaused ? 'primary' : 'amber';
  return (
    <Card style={styles.holdCard}>
      <Row role="timer" justify="space-between">
        <AppText variant="title" tone={tone} style={styles.phaseLabel}>
          {countdown.isPaused ? 'Paused' : label}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={1.2} style={[styles.time, styles.holdTime]}>
          {formatTimer(remainingSeconds)}
        </AppText>
      </Row>
      <ProgressBar label="Time left" progress={remainingSeconds / durationSeconds} tone={tone} height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    backgroundColor: applyOpacity(colors.background, 0.8),
    // A playing clip can still be paused.
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
  holdCard: { gap: 4, paddingTop: spacing.xs, paddingBottom: spacing.md },
  holdTime: { fontSize: 44, lineHeight: 52 },
  phaseLabel: { flexShrink: 1 },
});
