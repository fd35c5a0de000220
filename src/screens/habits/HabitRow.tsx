import type { HabitGoals, HabitKey } from '../../api/generated';
import { AppText, Chip, ListRow } from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import {
  formatHabitAmount,
  formatHabitValue,
  HABIT_NAMES,
  hasDailyGoal,
  isGoalMet,
  type HabitDay,
} from '../../utils/habits';
import type { UnitSystem } from '../../utils/units';
import { HABIT_APPEARANCE, SOURCE_NAMES } from './habitAppearance';

function describeValue(
  habitKey: HabitKey,
  value: number | null,
  goals: HabitGoals,
  units: UnitSystem,
  formatValue: ReturnType<typeof useHabitFormat>,
): string {
  if (value === null) return HABIT_APPEARANCE[habitKey].emptyPrompt;
  const valueText = formatValue(habitKey, value);
  if (!hasDailyGoal(habitKey)) return valueText;
  if (isGoalMet(habitKey, value, goals)) return `${valueText} · goal met`;
  return `${formatHabitAmount(habitKey, value, units)} of ${formatHabitValue(habitKey, goals[habitKey], units)}`;
}

interface HabitRowProps {
  habitKey: HabitKey;
  day: HabitDay;
  goals: HabitGoals;
  onPress?: () => void;
}

/** A habit's name, today's value and the source of that value. */
export function HabitRow({ habitKey, day, goals, onPress }: HabitRowProps) {
  const { units } = useAccount();
  const formatValue = useHabitFormat();
  const canEdit = useIsEnrolledMember();
  const { icon, tone } = HABIT_APPEARANCE[habitKey];
  const addLabel =
    canEdit && onPress ? (
      <AppText variant="label" tone="primary">
        Add
      </AppText>
    ) : null;

  return (
    <ListRow
      title={HABIT_NAMES[habitKey]}
      subtitle={
        day.value === null && !canEdit
          ? 'Not logged that day'
          : describeValue(habitKey, day.value, goals, units, formatValue)
      }
      icon={icon}
      iconTone={tone}
      trailing={
        day.source ? (
          <Chip label={SOURCE_NAMES[day.source]} tone={day.source === 'manual' ? 'muted' : 'primary'} />
        ) : (
          addLabel
        )
      }
      onPress={onPress}
    />
  );
}
