import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { BreathPattern } from '../../../api/generated';
import { AppText, Button, Card, ProgressRing, Row } from '../../../components';
import { applyOpacity, colors, radii } from '../../../theme';
import { formatTimer } from '../../../utils/units';
import { getBreathPhase, getBreathworkSeconds, listBreathPhases } from './breathPhases';
import { useElapsedSeconds } from './useElapsedSeconds';

const RING_SIZE = 216;
const DISC_SIZE = 190;
const CONTRACTED_SCALE = 0.62;

interface BreathPacerProps {
  pattern: BreathPattern;
  durationMin: number;
  onPhaseStart: () => void;
}

/** A disc that follows `pattern`, with a haptic pulse at each phase. It needs no network. */
export function BreathPacer({ pattern, durationMin, onPhaseStart }: BreathPacerProps) {
  const [run, setRun] = useState({ startedAtMs: null as number | null, offsetSeconds: 0 });
  const sessionSeconds = getBreathworkSeconds(pattern, durationMin);
  const elapsedSeconds = Math.min(sessionSeconds, run.offsetSeconds + useElapsedSeconds(run.startedAtMs));
  const isFinished = elapsedSeconds === sessionSeconds;
  const isRunning = run.startedAtMs !== null && !isFinished;
  const phase = getBreathPhase(pattern, elapsedSeconds);
  const scale = useSharedValue(CONTRACTED_SCALE);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const startPhase = useEffectEvent(() => {
    const timing = { duration: phase.remainingSeconds * 1000, easing: Easing.inOut(Easing.sin) };
    scale.set(withTiming(phase.isExpanded ? 1 : CONTRACTED_SCALE, timing));
    void impactAsync(phase.isExpanded ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
    AccessibilityInfo.announceForAccessibility(phase.label);
    onPhaseStart();
  });
  useEffect(() => {
    if (isRunning) startPhase();
    else cancelAnimation(scale);
  }, [isRunning, phase.startSeconds, scale]);

  function toggleRunning() {
    setRun({ startedAtMs: isRunning ? null : Date.now(), offsetSeconds: isFinished ? 0 : elapsedSeconds });
  }

  const idleLabels = isFinished
    ? { title: 'Well done', button: 'Go again' }
    : elapsedSeconds > 0
      ? { title: 'Paused', button: 'Resume' }
      : { title: 'Ready', button: 'Start' };

  return (
    <Card style={styles.card}>
      <ProgressRing
        label="Session progress"
        progress={elapsedSeconds / sessionSeconds}
        size={RING_SIZE}
        strokeWidth={3}
        tone="violet"
      >
        <Animated.View style={[styles.disc, discStyle]} />
        <View style={styles.labels}>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {isRunning ? phase.label : idleLabels.title}
          </AppText>
          {isRunning && (
            <AppText variant="display" style={styles.digits}>
              {phase.remainingSeconds}
            </AppText>
          )}
        </View>
      </ProgressRing>
      <Row style={styles.controls}>
        <View style={styles.description}>
          <AppText
            variant="bodyStrong"
            style={styles.digits}
          >{`${formatTimer(sessionSeconds - elapsedSeconds)} left`}</AppText>
          <AppText variant="caption" tone="muted">
            {listBreathPhases(pattern)
              .map(({ shortLabel, seconds }) => `${shortLabel} ${seconds}`)
              .join(' · ')}
          </AppText>
        </View>
        <Button
          label={isRunning ? 'Pause' : idleLabels.button}
          icon={isRunning ? 'pause' : 'play'}
          variant="secondary"
          size="small"
          onPress={toggleRunning}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: applyOpacity(colors.violet, 0.7),
    backgroundColor: applyOpacity(colors.violet, 0.26),
  },
  labels: { alignItems: 'center' },
  controls: { alignSelf: 'stretch' },
  description: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
