import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import type { Habit } from '../../utils/habitDefinitions';
import type { HabitDay } from '../../utils/habits';
import { incrementCount, saveDone } from './HabitQuickLog';
import { WaterQuickAdd } from './WaterQuickAdd';

interface HabitLogButtonsProps {
  habit: Habit;
  date: string;
  day: HabitDay;
  onEdit: () => void;
}

/** The logging buttons of a habit's detail card. */
export function HabitLogButtons({ habit, date, day, onEdit }: HabitLogButtonsProps) {
  const { kind } = habit;
  const name = habit.custom ? habit.name : habit.name.toLowerCase();
  const hasQuickLog = kind === 'water_ml' || habit.custom !== undefined;
  const isDone = day.value === 1;
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;

  return (
    <Row gap={8} wrap>
      {kind === 'water_ml' && <WaterQuickAdd date={date} day={day} />}
      {kind === 'count' && (
        <Button
          {...buttonProps}
          label="+1"
          accessibilityLabel={`Add 1 to ${name}`}
          onPress={() => incrementCount({ habit, date, day })}
        />
      )}
      {kind === 'yes_no' && (
        <Button
          {...buttonProps}
          label={isDone ? 'Undo today' : 'Mark done'}
          icon={isDone ? 'arrow-undo' : 'checkmark'}
          onPress={() => saveDone(habit, date, !isDone)}
        />
      )}
      <Button
        {...buttonProps}
        label={hasQuickLog ? 'Edit' : `${day.value === null ? 'Log' : 'Edit'} ${name}`}
        accessibilityLabel={hasQuickLog ? `Edit ${name}` : undefined}
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
