import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { Button, showToast } from '../../components';
import { saveWaterAddition } from '../../hooks/habits/useHabits';
import { useAccount } from '../../hooks/useAccount';
import type { HabitDay } from '../../utils/habits';
import { convertToMetric, formatVolume, type UnitSystem } from '../../utils/units';
import { getValueRange } from './habitRanges';

const GLASS_SIZES = { metric: 250, imperial: 8 };

export function getGlassMl(units: UnitSystem): number {
  return convertToMetric('volume', GLASS_SIZES[units], units);
}

/** Adds `volumeMl` to the water of `date`. The toast is at the top, clear of the total and of the next tap. */
export async function addWater(
  date: string,
  day: HabitDay,
  volumeMl: number,
  units: UnitSystem,
): Promise<void> {
  const totalMl = (day.value ?? 0) + volumeMl;
  const { max } = getValueRange('water_ml');
  if (totalMl > max)
    return showToast(`You can log up to ${formatVolume(max, units)} a day.`, { isError: true });

  void impactAsync(ImpactFeedbackStyle.Light);
  const onUndo = await saveWaterAddition(date, volumeMl);
  if (onUndo) showToast(`Added ${formatVolume(volumeMl, units)}`, { onUndo, position: 'top' });
}

/** Buttons for one and two glasses, as children of a `Row`. */
export function WaterQuickAdd({ date, day }: { date: string; day: HabitDay }) {
  const { units } = useAccount();
  return [1, 2].map((glassCount) => {
    const volumeMl = glassCount * getGlassMl(units);
    return (
      <Button
        key={glassCount}
        variant="secondary"
        size="small"
        label={`+${formatVolume(volumeMl, units)}`}
        style={styles.button}
        onPress={() => addWater(date, day, volumeMl, units)}
      />
    );
  });
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
