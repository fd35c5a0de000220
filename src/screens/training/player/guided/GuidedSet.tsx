import { StyleSheet, View } from 'react-native';

import { AppText, Chip, IconButton, Row, Stack } from '../../../../components';
import { useAccount } from '../../../../hooks/useAccount';
import { useTimerSettingsStore } from '../../../../stores/timerSettings';
import { spacing } from '../../../../theme';
import { formatSet } from '../../../../utils/exerciseSets';
import type { UnitSystem } from '../../../../utils/units';
import { editSet, skipExercise } from '../draftChanges';
import { ExerciseActions } from '../ExerciseActions';
import { ExerciseDemonstration } from '../ExerciseDemonstration';
import { ExerciseNotes } from '../ExerciseNotes';
import type { WorkoutViewProps } from '../workoutSessionProps';
import type { WorkoutStep } from '../workoutSteps';
import { HoldTimer, RestTimer } from './GuidedTimers';
import { SetAdjusters } from './SetAdjusters';

function describeHistory({ exercise, row, rows }: WorkoutStep, units: UnitSystem): string | undefined {
  const lastSet = row.lastSet ?? rows[0]?.lastSet;
  if (lastSet) return `Last time: ${formatSet(lastSet, exercise.measure, units)}.`;
  if (!exercise.isWeighted || exercise.proposal?.reason !== 'first_time') return undefined;
  return exercise.loadType === 'assisted'
    ? 'First time: start with plenty of help.'
    : 'First time: start light and find your form.';
}

interface GuidedSetProps extends Pick<WorkoutViewProps, 'state' | 'timer' | 'updateDraft' | 'onOpenSheet'> {
  step: WorkoutStep;
}

/** The current set. During a rest it is the set that follows, so that its load can be prepared. */
export function GuidedSet({ step, state, timer, updateDraft, onOpenSheet }: GuidedSetProps) {
  const { units } = useAccount();
  const isMuted = useTimerSettingsStore((settings) => settings.isMuted);
  const { key, exercise, setIndex, rows, group } = step;
  const { countdown } = state.draft;
  const cues = exercise.cues ?? [];
  const cue = exercise.cue || cues[setIndex % cues.length];

  return (
    <Stack gap="sm" style={styles.content}>
      <View style={styles.demonstration}>
        <ExerciseDemonstration key={exercise.exerciseId} exercise={exercise} />
        {countdown && !countdown.hold && <RestTimer countdown={countdown} timer={timer} />}
        <Row justify="space-between" style={styles.cornerButtons}>
          <IconButton
            icon="information"
            label={`How to do ${exercise.name}`}
            variant="tinted"
            size={34}
            onPress={() => onOpenSheet('demonstration', key)}
          />
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-medium'}
            label={isMuted ? 'Turn timer sounds on' : 'Turn timer sounds off'}
            variant="tinted"
            size={34}
            onPress={() => useTimerSettingsStore.setState({ isMuted: !isMuted })}
          />
        </Row>
      </View>
      <Stack gap={2}>
        <Row aria-live="polite">
          <AppText
            variant={exercise.name.length > 18 ? 'title' : 'display'}
            role="heading"
            style={styles.name}
          >
            {exercise.name}
          </AppText>
          <Chip label={`Set ${setIndex + 1} of ${rows.length}`} tone="primary" />
        </Row>
        {cue ? (
          <AppText variant="caption" tone="muted" style={styles.cue}>
            {cue}
          </AppText>
        ) : null}
      </Stack>
      {countdown?.hold ? (
        <HoldTimer countdown={countdown} timer={timer} />
      ) : (
        <SetAdjusters
          step={step}
          onChange={(changes) => updateDraft(editSet(state, step, setIndex, { ...changes, isDone: false }))}
        />
      )}
      <ExerciseNotes
        exercise={exercise}
        partners={group.filter((other) => other.key !== key)}
        fallbackMessage={describeHistory(step, units)}
      />
      <ExerciseActions
        exerciseName={exercise.name}
        onOpenSheet={(kind) => onOpenSheet(kind, key)}
        onSkip={() => updateDraft(skipExercise(state, step))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  demonstration: { flexGrow: 1, minHeight: 132 },
  cornerButtons: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  name: { flex: 1 },
  cue: { fontSize: 15, lineHeight: 20 },
});
