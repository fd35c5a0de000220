import { StyleSheet, View } from 'react-native';

import type { Joint } from '../../../api/generated';
import { AppText, Row, Sheet, TextDisc } from '../../../components';
import { describePrescription } from '../shared/contentLabels';
import { skipExercise, swapExercise } from './draftChanges';
import { ExerciseDemonstration } from './ExerciseDemonstration';
import { PainForm, type PainFollowUp } from './PainForm';
import { isExerciseDone, type ExerciseRows } from './setRows';
import { SwapOptions } from './SwapOptions';
import type { ExerciseSheetKind, WorkoutViewProps } from './workoutSessionProps';

export interface OpenSheet {
  kind: ExerciseSheetKind;
  key: string;
  /** Set when the swap follows a pain report. `area` is the reported joint. */
  painReport?: { area: Joint | null };
}

function Instructions({ exercise }: Pick<ExerciseRows, 'exercise'>) {
  const cues = [...new Set([exercise.cue, ...(exercise.cues ?? [])])].filter(Boolean);
  return (
    <>
      <View style={styles.demonstration}>
        <ExerciseDemonstration exercise={exercise} />
      </View>
      {cues.map((cue, index) => (
        <Row key={cue} gap="md">
          <TextDisc text={String(index + 1)} size={28} />
          <AppText style={styles.cue}>{cue}</AppText>
        </Row>
      ))}
    </>
  );
}

interface ExerciseSheetsProps extends Pick<WorkoutViewProps, 'state' | 'updateDraft'> {
  openSheet: OpenSheet | null;
  onChange: (openSheet: OpenSheet | null) => void;
}

/** The sheets that act on one exercise: its instructions, Swap and "This hurts". */
export function ExerciseSheets({ state, updateDraft, openSheet, onChange }: ExerciseSheetsProps) {
  const target = state.exercises.find(({ key }) => key === openSheet?.key);
  const name = target?.exercise.name ?? '';
  const closeSheet = () => onChange(null);
  const getSheetProps = (kind: ExerciseSheetKind) => ({
    isVisible: target !== undefined && openSheet?.kind === kind,
    onClose: closeSheet,
  });

  function skipTarget(exerciseRows: ExerciseRows) {
    updateDraft(skipExercise(state, exerciseRows));
    closeSheet();
  }

  function handlePainReport(exerciseRows: ExerciseRows, followUp: PainFollowUp, area: Joint | null) {
    if (followUp === 'skip') return skipTarget(exerciseRows);
    onChange(followUp === 'swap' ? { kind: 'swap', key: exerciseRows.key, painReport: { area } } : null);
  }

  return (
    <>
      <Sheet
        {...getSheetProps('demonstration')}
        title={name}
        subtitle={target && describePrescription(target.exercise)}
      >
        {target && <Instructions exercise={target.exercise} />}
      </Sheet>
      <Sheet
        {...getSheetProps('pain')}
        title={`${name} hurts`}
        subtitle="Stop if the pain is sharp or getting worse. Your coach will take a look."
      >
        {target && (
          <PainForm
            exerciseId={target.exercise.exerciseId}
            isDone={isExerciseDone(target)}
            onReport={(followUp, area) => handlePainReport(target, followUp, area)}
          />
        )}
      </Sheet>
      <Sheet
        {...getSheetProps('swap')}
        title={`Swap ${name}`}
        subtitle={
          openSheet?.painReport
            ? 'Flagged for your coach. Pick another for today.'
            : "Just for today. Sets you've done are kept."
        }
      >
        {target && (
          <SwapOptions
            entry={target.entry}
            soreJoint={openSheet?.painReport?.area ?? null}
            onSkip={() => skipTarget(target)}
            onSelect={(swap) => {
              updateDraft(swapExercise(state, target, swap));
              closeSheet();
            }}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ demonstration: { height: 240 }, cue: { flex: 1 } });
