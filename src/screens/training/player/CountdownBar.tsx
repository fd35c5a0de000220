import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText, Button, Card, ProgressRing, Icon, Stack } from '../../../components';
import type { Countdown } from '../../../stores/workoutDrafts';
import { colors, spacing } from '../../../theme';
import { formatTimer } from '../../../utils/units';
import { useElapsedSeconds } from './useElapsedSeconds';

const EXTENSION_SECONDS = 15;

export function createCountdown(label: Countdown['label'], durationSeconds: number): Countdown {
  return { label, durationSeconds, startedAtMs: Date.now() };
}

interface CountdownBarProps {
  countdown: Countdown;
  /** Receives null when the countdown ends or is skipped. */
  onChange: (countdown: Countdown | null) => void;
}

export function CountdownBar({ countdown, onChange }: CountdownBarProps) {
  const { label, startedAtMs, durationSeconds } = countdown;
  const remainingSeconds = Math.max(0, durationSeconds - useElapsedSeconds(startedAtMs));

  const finishCountdown = useEffectEvent(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(`${label} finished`);
    onChange(null);
  });
  useEffect(() => {
    if (remainingSeconds === 0) finishCountdown();
  }, [remainingSeconds]);

  return (
    <Card style={styles.bar}>
      <ProgressRing
        label={`${label} time left`}
        progress={remainingSeconds / durationSeconds}
        size={38}
        strokeWidth={4}
        tone="amber"
      >
        <Icon name="timer-outline" size={16} tone="amber" />
      </ProgressRing>
      <Stack flex gap={0} role="timer">
        <AppText variant="small" tone="muted">
          {label}
        </AppText>
        <AppText variant="heading" style={styles.time}>
          {formatTimer(remainingSeconds)}
        </AppText>
      </Stack>
      <Button
        label={`+${EXTENSION_SECONDS} s`}
        accessibilityLabel={`Add ${EXTENSION_SECONDS} seconds`}
        variant="text"
        tone="default"
        onPress={() => onChange({ ...countdown, durationSeconds: durationSeconds + EXTENSION_SECONDS })}
      />
      <Button label="Skip" variant="text" onPress={() => onChange(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  time: { fontVariant: ['tabular-nums'] },
});
