import { StyleSheet } from 'react-native';

import { Button, Card, CardHeader, IconButton, ListRow, RowGroup, Stack } from '../../../components';
import { spacing } from '../../../theme';
import { LIMITS } from '../../../utils/limits';
import type { UnitSystem } from '../../../utils/units';
import type { ExerciseInput } from './logForm';
import { SetColumnHeadings, SetInputRow } from './SetInputRow';
import { createLoadInput, parseSet, type SetInput } from './setInputs';

interface LoggedExerciseCardProps {
  exercise: ExerciseInput;
  units: UnitSystem;
  onChangeSets: (sets: SetInput[]) => void;
}

/** The editable sets of one exercise of a saved log. */
export function LoggedExerciseCard({ exercise, units, onChangeSets }: LoggedExerciseCardProps) {
  const { name, defaultReps, sets } = exercise;
  const nextSet = sets.at(-1) ?? { load: createLoadInput(null, units), repsText: String(defaultReps) };
  const addButtonProps = {
    label: 'Add set',
    accessibilityLabel: `Add set to ${name}`,
    icon: 'add',
    variant: 'text',
    disabled: sets.length >= LIMITS.MAX_SET_COUNT,
    onPress: () => onChangeSets([...sets, nextSet]),
  } as const;

  if (sets.length === 0) {
    return (
      <RowGroup>
        <ListRow title={name} subtitle="No sets logged" control={<Button {...addButtonProps} />} />
      </RowGroup>
    );
  }
  return (
    <Card>
      <CardHeader title={name} />
      <Stack gap="xs">
        <SetColumnHeadings exercise={exercise} units={units} />
        {sets.map((set, index) => (
          <SetInputRow
            key={index}
            exercise={exercise}
            input={set}
            error={parseSet(set).error}
            setNumber={index + 1}
            onChange={(changes) =>
              onChangeSets(
                sets.map((other, otherIndex) => (otherIndex === index ? { ...set, ...changes } : other)),
              )
            }
            control={
              <IconButton
                icon="close"
                label={`Remove ${name} set ${index + 1}`}
                variant="tinted"
                tone="muted"
                size={28}
                onPress={() => onChangeSets(sets.filter((_, otherIndex) => otherIndex !== index))}
              />
            }
          />
        ))}
      </Stack>
      <Button {...addButtonProps} style={styles.addButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
