import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Button, IconButton, Row } from '../../../../components';
import { spacing } from '../../../../theme';
import { createStepCountdown, tickSet, undoLatestAction } from '../draftChanges';
import { REST_EXTENSION_SECONDS } from '../useWorkoutTimer';
import type { WorkoutViewProps } from '../workoutSessionProps';
import { findNextStep, type WorkoutStep } from '../workoutSteps';

function describeNextStep(step: WorkoutStep, nextStep: WorkoutStep | undefined): string {
  if (!nextStep) return 'Last set. Nearly there!';
  const { key, setIndex, rows, exercise } = nextStep;
  if (key === step.key) return `Next: set ${setIndex + 1} of ${rows.length}`;
  return `Next: ${exercise.name}${exercise.replaces ? `, in place of ${exercise.replaces.name}` : ''}`;
}

interface GuidedFooterProps extends Pick<WorkoutViewProps, 'state' | 'timer' | 'updateDraft' | 'onComplete'> {
  /** Undefined when no set is pending. */
  step: WorkoutStep | undefined;
}

export function GuidedFooter({ step, state, timer, updateDraft, onComplete }: GuidedFooterProps) {
  const { countdown } = state.draft;
  const undoChanges = countdown?.hold ? { countdown: null } : undoLatestAction(state);
  const secondaryProps = { variant: 'secondary', style: styles.button } as const;

  function performSet(pendingStep: WorkoutStep) {
    Keyboard.dismiss();
    void impactAsync(ImpactFeedbackStyle.Medium);
    const holdCountdown = createStepCountdown(pendingStep);
    updateDraft(holdCountdown ? { countdown: holdCountdown } : tickSet(state, pendingStep));
  }

  function renderButtons() {
    if (!step) return <Button label="Complete" style={styles.button} onPress={onComplete} />;
    if (countdown?.hold) {
      return (
        <>
          <Button {...secondaryProps} label="Stop here" onPress={timer.endCountdown} />
          <Button
            label={countdown.isPaused ? 'Resume' : 'Pause'}
            variant={countdown.isPaused ? 'primary' : 'secondary'}
            style={styles.button}
            onPress={() => timer.setHoldPaused(!countdown.isPaused)}
          />
        </>
      );
    }
    if (countdown) {
      return (
        <>
          <Button
            {...secondaryProps}
            label={`+${REST_EXTENSION_SECONDS} s`}
            accessibilityLabel={`Add ${REST_EXTENSION_SECONDS} seconds`}
            onPress={timer.extendRest}
          />
          <Button {...secondaryProps} label="Skip rest" onPress={timer.endCountdown} />
        </>
      );
    }
    return (
      <Button
        label={step.exercise.measure === 'seconds' ? 'Start timer' : 'Set done'}
        disabled={!step.row.value}
        style={styles.button}
        onPress={() => performSet(step)}
      />
    );
  }

  const isResting = countdown !== null && !countdown.hold;
  return (
    <>
      <Row gap={8}>
        {undoChanges && (
          <IconButton icon="arrow-undo" label="Undo" size={50} onPress={() => updateDraft(undoChanges)} />
        )}
        {renderButtons()}
      </Row>
      {step && (
        <AppText variant="caption" tone="muted" align="center" numberOfLines={1} style={styles.next}>
          {isResting
            ? `Up next: ${step.exercise.name}, set ${step.setIndex + 1}`
            : describeNextStep(step, findNextStep(state.exercises, step))}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
  next: { marginTop: -2, marginBottom: -spacing.sm },
});
