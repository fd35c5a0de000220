import { AppText, Chip, ListRow } from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { findDailyGoal, isScheduledOn, type Habit } from '../../utils/habitDefinitions';
import { formatHabitAmount, isGoalMet, type HabitDay } from '../../utils/habits';
import { getHabitAppearance, SOURCE_NAMES } from './habitAppearance';

interface HabitRowProps {
  habit: Habit;
  date: string;
  day: HabitDay;
  onPress?: () => void;
}

/** A habit's name, today's value and the source of that value. */
export function HabitRow({ habit, date, day, onPress }: HabitRowProps) {
  const { units } = useAccount();
  const formatValue = useHabitFormat();
  const canEdit = useIsEnrolledMember();
  const { kind, custom } = habit;
  const { icon, tone, emptyPrompt } = getHabitAppearance(habit);

  function describeDay({ value }: HabitDay): string {
    if (custom?.isStopped) return 'Stopped';
    if (value === null && !isScheduledOn(habit, date)) return 'Day off';
    if (value === null) return canEdit ? emptyPrompt : 'Not logged that day';
    const goal = findDailyGoal(habit, date);
    const formatWithUnit = (amount: number) => `${formatValue(kind, amount)} ${habit.unit}`.trim();
    if (goal === null || kind === 'yes_no') return formatWithUnit(value);
    if (isGoalMet(kind, value, goal)) return `${formatWithUnit(value)} · goal met`;
    return `${formatHabitAmount(kind, value, units)} of ${formatWithUnit(goal)}`;
  }

  function renderTrailing() {
    if (custom) return custom.isAssigned ? <Chip label="Coach" tone="primary" /> : null;
    if (day.source)
      return <Chip label={SOURCE_NAMES[day.source]} tone={day.source === 'manual' ? 'muted' : 'primary'} />;
    return canEdit && onPress ? (
      <AppText variant="label" tone="primary">
        Add
      </AppText>
    ) : null;
  }

  return (
    <ListRow
      title={habit.name}
      subtitle={describeDay(day)}
      icon={icon}
      iconTone={tone}
      trailing={renderTrailing()}
      onPress={onPress}
    />
  );
}
