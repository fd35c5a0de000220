import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { IconButton, showToast, Tick } from '../../components';
import { saveCountAddition, saveHabitValue } from '../../hooks/habits/useHabits';
import { useAccount } from '../../hooks/useAccount';
import type { HabitIdentity } from '../../utils/habitDefinitions';
import type { HabitDay } from '../../utils/habits';
import { formatVolume } from '../../utils/units';
import { getHabitAppearance } from './habitAppearance';
import { getValueRange } from './habitRanges';
import { addWater, getGlassMl } from './WaterQuickAdd';

interface HabitQuickLogProps {
  habit: HabitIdentity;
  date: string;
  day: HabitDay;
}

export async function incrementCount({ habit, date, day }: HabitQuickLogProps): Promise<void> {
  const { key, name } = habit;
  const count = (day.value ?? 0) + 1;
  const { max } = getValueRange('count');
  if (count > max) return showToast(`You can log up to ${max} a day.`, { isError: true });

  void impactAsync(ImpactFeedbackStyle.Light);
  const onUndo = await saveCountAddition(key, date, name);
  if (onUndo) showToast(`${name}: ${count}`, { onUndo, position: 'top' });
}

export function saveDone({ key, name }: HabitIdentity, date: string, isDone: boolean): Promise<boolean> {
  return saveHabitValue(key, date, isDone ? 1 : null, name);
}

/** The one-tap control of a tile. Renders nothing for a kind whose value must be typed. */
export function HabitQuickLog({ habit, date, day }: HabitQuickLogProps) {
  const { units } = useAccount();
  const addButtonProps = {
    icon: 'add',
    variant: 'tinted',
    tone: getHabitAppearance(habit).tone,
    size: 28,
  } as const;
  switch (habit.kind) {
    case 'water_ml':
      return (
        <IconButton
          {...addButtonProps}
          label={`Add ${formatVolume(getGlassMl(units), units)} of water`}
          onPress={() => addWater(date, day, getGlassMl(units), units)}
        />
      );
    case 'count':
      return (
        <IconButton
          {...addButtonProps}
          label={`Add 1 to ${habit.name}`}
          onPress={() => incrementCount({ habit, date, day })}
        />
      );
    case 'yes_no':
      return (
        <Tick
          label={`${habit.name} done`}
          isChecked={day.value === 1}
          onChange={(isDone) => saveDone(habit, date, isDone)}
        />
      );
    default:
      return null;
  }
}
