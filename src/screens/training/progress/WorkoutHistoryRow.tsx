import { useNavigation } from '@react-navigation/native';

import type { WorkoutHistoryEntry } from '../../../api/generated';
import { AppText, Button, Chip, ListRow, RowGroup, Sheet } from '../../../components';
import { deleteWorkoutLogs } from '../../../hooks/training/useWorkoutLogs';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { formatSet, isSameExercise } from '../../../utils/exerciseSets';
import { formatCount } from '../../../utils/numbers';
import { formatDuration } from '../../../utils/units';
import { getContentAppearance } from '../shared/contentLabels';

function describeEntry({ date, durationSeconds, rpe }: WorkoutHistoryEntry, today: string): string {
  return [
    formatRelativeDay(date, today),
    durationSeconds && formatDuration(durationSeconds / 60),
    rpe && `Effort ${rpe}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function WorkoutHistoryRow({ entry, onPress }: { entry: WorkoutHistoryEntry; onPress: () => void }) {
  const { icon, tone } = getContentAppearance(entry);
  const description = describeEntry(entry, useMemberToday());
  const recordCount = entry.records.length;
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={entry.title}
      subtitle={description}
      accessibilityLabel={[
        entry.title,
        description,
        ...(recordCount > 0 ? [formatCount(recordCount, 'record')] : []),
      ].join(', ')}
      trailing={recordCount > 0 ? <Chip icon="trophy" tone="amber" label={String(recordCount)} /> : undefined}
      onPress={onPress}
    />
  );
}

/** The sets of one log. Its member can edit or remove it. */
export function WorkoutLogSheet({
  entry,
  onClose,
}: {
  entry: WorkoutHistoryEntry | null;
  onClose: () => void;
}) {
  const { units } = useAccount();
  const today = useMemberToday();
  const canEdit = useIsEnrolledMember();
  const navigation = useNavigation();

  function editLog({ id, date }: WorkoutHistoryEntry) {
    onClose();
    navigation.navigate('WorkoutLogEditor', { workoutLogId: id, date });
  }

  function removeLog(log: WorkoutHistoryEntry) {
    onClose();
    void deleteWorkoutLogs([log]);
  }

  return (
    <Sheet
      isVisible={entry !== null}
      onClose={onClose}
      title={entry?.title ?? ''}
      subtitle={entry ? describeEntry(entry, today) : undefined}
    >
      <RowGroup variant="plain">
        {entry?.exercises.map((exercise, index) => (
          <ListRow
            key={index}
            title={exercise.name}
            subtitle={exercise.sets.map((set) => formatSet(set, exercise.measure, units)).join(',  ')}
            trailing={
              entry.records.some((record) => isSameExercise(record, exercise)) && (
                <Chip icon="trophy" tone="amber" label="Record" />
              )
            }
          />
        ))}
      </RowGroup>
      {entry?.type === 'workout' && entry.exercises.length === 0 && (
        <AppText tone="muted">No sets were logged.</AppText>
      )}
      {entry?.type === 'workout' && canEdit && (
        <Button label="Edit log" icon="pencil" variant="secondary" onPress={() => editLog(entry)} />
      )}
      {entry && canEdit && (
        <Button label="Remove from history" variant="danger" onPress={() => removeLog(entry)} />
      )}
    </Sheet>
  );
}
