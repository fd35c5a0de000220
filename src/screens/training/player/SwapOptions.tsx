import type { Joint } from '../../../api/generated';
import { AppText, Button, Chip, ListRow, RowGroup } from '../../../components';
import { useMemberCatalog } from '../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../hooks/useAccount';
import type { ExerciseDraft } from '../../../stores/workoutDrafts';
import { findCatalogExercise, type PerformedExercise } from '../../../utils/memberExercises';
import { describeEquipment, describePrescription } from '../shared/contentLabels';
import { JOINT_LABELS } from '../shared/exerciseLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

interface SwapOptionsProps {
  entry: ExerciseDraft;
  /** Alternatives that load this joint are omitted. */
  soreJoint: Joint | null;
  /** Receives undefined for the exercise that the workout lists. */
  onSelect: (swap: PerformedExercise | undefined) => void;
  onSkip: () => void;
}

export function SwapOptions({ entry: { exercise, swap }, soreJoint, onSelect, onSkip }: SwapOptionsProps) {
  const catalog = useMemberCatalog(useAccount().id).data;
  const listed = findCatalogExercise(catalog, exercise.exerciseId);
  const options = (exercise.alternatives ?? []).flatMap((alternative) => {
    const tags = findCatalogExercise(catalog, alternative.exerciseId);
    const isOmitted =
      alternative.exerciseId === swap?.exerciseId || (soreJoint && tags?.joints.includes(soreJoint));
    return tags && !isOmitted ? [{ alternative, equipment: tags.equipment }] : [];
  });

  function renderDifficulty(exerciseId: string) {
    if (listed?.easierIds.includes(exerciseId)) return <Chip label="Easier" tone="primary" />;
    return listed?.harderIds.includes(exerciseId) ? <Chip label="Harder" tone="amber" /> : null;
  }

  if (options.length === 0 && !swap) {
    const condition = soreJoint ? `goes easy on your ${JOINT_LABELS[soreJoint].toLowerCase()}` : 'suits you';
    return (
      <>
        <AppText tone="muted">
          {catalog
            ? `We have nothing similar that ${condition}. It's fine to leave this one out today.`
            : "Swaps need a connection the first time. It's fine to leave this one out today."}
        </AppText>
        <Button label="Skip it today" variant="secondary" onPress={onSkip} />
      </>
    );
  }
  return (
    <RowGroup variant="plain">
      {swap && (
        <ListRow
          title={`Back to ${exercise.name}`}
          subtitle={describePrescription(exercise)}
          leading={<ExerciseThumbnail demonstration={exercise.demonstration} />}
          trailing={null}
          onPress={() => onSelect(undefined)}
        />
      )}
      {options.map(({ alternative, equipment }) => (
        <ListRow
          key={alternative.exerciseId}
          title={alternative.name}
          subtitle={`${describePrescription(alternative)} · ${describeEquipment(equipment)}`}
          leading={<ExerciseThumbnail demonstration={alternative.demonstration} />}
          trailing={renderDifficulty(alternative.exerciseId)}
          onPress={() => onSelect(alternative)}
        />
      ))}
    </RowGroup>
  );
}
