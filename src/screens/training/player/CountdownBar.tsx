import { StyleSheet } from 'react-native';

import { AppText, Button, Card, ProgressRing, Icon, Stack } from '../../../components';
import type { Countdown } from '../../../stores/workoutDrafts';
import { colors, spacing } from '../../../theme';
import { formatTimer } from '../../../utils/units';
import { useCountdown } from './useCountdown';
import { REST_EXTENSION_SECONDS, type WorkoutTimer } from './useWorkoutTimer';

export interface CountdownProps {
  countdown: Countdown;
  timer: WorkoutTimer;
}

export function CountdownBar({ countdown, timer }: CountdownProps) {
  const phase = useCountdown(countdown, timer.endCountdown);
  if (!phase) return null;
  const { kind, label, remainingSeconds, durationSeconds } = phase;
  const { hold, isPaused } = countdown;
  const tone = kind === 'hold' ? 'primary' : 'amber';

  return (
    <Card style={styles.bar}>
      <ProgressRing
        label={`${countdown.label} time left`}
        progress={remainingSeconds / durationSeconds}
        size={38}
        strokeWidth={4}
        tone={tone}
      >
        <Icon name="timer-outline" size={16} tone={tone} />
      </ProgressRing>
      <Stack flex gap={0} role="timer">
        <AppText variant="small" tone="muted">
          {isPaused ? 'Paused' : label}
        </AppText>
        <AppText variant="heading" style={styles.time}>
          {formatTimer(remainingSeconds)}
        </AppText>
      </Stack>
      {hold ? (
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          variant="text"
          tone="default"
          onPress={() => timer.setHoldPaused(!isPaused)}
        />
      ) : (
        <Button
          label={`+${REST_EXTENSION_SECONDS} s`}
          accessibilityLabel={`Add ${REST_EXTENSION_SECONDS} seconds`}
          variant="text"
          tone="default"
          onPress={timer.extendRest}
        />
      )}
      <Button label={hold ? 'Stop' : 'Skip rest'} variant="text" onPress={timer.endCountdown} />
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
