import { Banner, showToast } from '../../components';
import { saveHabitValue } from '../../hooks/habits/useHabits';
import { useAccount } from '../../hooks/useAccount';
import {
  findHiddenSyncedValue,
  formatHabitValue,
  HABIT_NAMES,
  type GoalHabitKey,
  type HabitDay,
} from '../../utils/habits';
import { HABIT_APPEARANCE } from './habitAppearance';

const AMOUNT_NOUNS = { water_ml: 'of water', steps: 'steps', sleep_min: 'of sleep' };

/** Offers the synced value of `date` when a smaller manual value hides it. Renders nothing otherwise. */
export function SyncedValueOffer({
  habitKey,
  date,
  day,
}: {
  habitKey: GoalHabitKey;
  date: string;
  day: HabitDay;
}) {
  const { units } = useAccount();
  const syncedValue = findHiddenSyncedValue(habitKey, day);
  if (syncedValue === null) return null;
  const amountText = `${formatHabitValue(habitKey, syncedValue, units)} ${AMOUNT_NOUNS[habitKey]}`;
  const { icon, tone } = HABIT_APPEARANCE[habitKey];

  async function clearManualValue() {
    if (!(await saveHabitValue(habitKey, date, null))) return;
    showToast(`${HABIT_NAMES[habitKey]} now follows Health`, {
      onUndo: () => saveHabitValue(habitKey, date, day.manualValue),
    });
  }

  return (
    <Banner
      icon={icon}
      tone={tone}
      message={`Health has ${amountText}.`}
      action={{ label: 'Use it', accessibilityLabel: `Use ${amountText}`, onPress: clearManualValue }}
    />
  );
}
