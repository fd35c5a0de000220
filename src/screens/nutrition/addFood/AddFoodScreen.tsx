import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';

import type { DaySummary, FoodItem, MealSlot, OwnFood } from '../../../api/generated';
import {
  Button,
  IconButton,
  SegmentedControl,
  Sheet,
  SheetFooter,
  useDiscardGuard,
} from '../../../components';
import { addFoods } from '../../../hooks/nutrition/useFoodLogs';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatRelativeDay } from '../../../utils/dates';
import { calculateTotalKcal, sumNutrients } from '../../../utils/foodItems';
import { formatCount } from '../../../utils/numbers';
import { NutrientSummary } from '../foodLog/NutrientSummary';
import { SaveMealSheet } from '../foodLog/SaveMealSheet';
import { suggestSlot } from '../foodLog/slotGroups';
import { SLOT_OPTIONS, SLOT_STYLES } from '../shared/mealLabels';
import { listChosenFoods } from './foodChoices';
import { FoodPicker } from './FoodPicker';
import { clearFoodSelection, deselectFood, selectFood, useFoodSelection } from './foodSelection';
import { RunningTotal } from './RunningTotal';
import { SelectedChoices } from './SelectedChoices';

function findRemainingKcal(day: DaySummary | undefined, foods: FoodItem[]): number | undefined {
  if (!day?.target) return undefined;
  return day.target.kcal - Math.round(calculateTotalKcal(sumNutrients([...day.foodLogs, ...foods])));
}

export function AddFoodScreen({ route }: StaticScreenProps<{ date: string; slot?: MealSlot }>) {
  const { date } = route.params;
  const navigation = useNavigation();
  const today = useLocalToday();
  const { data: day } = useDaySummary(date);
  const choices = useFoodSelection();
  const foods = listChosenFoods(choices);
  const [slot, setSlot] = useState(() => route.params.slot ?? suggestSlot(new Date()));
  const [sheetName, setSheetName] = useState<'review' | 'saveMeal' | null>(null);
  const [isLogging, setIsLogging] = useState(false);
  const { allowLeaving } = useDiscardGuard(choices.length > 0);
  const closeSheet = () => setSheetName(null);

  const title = `Add to ${SLOT_STYLES[slot].label.toLowerCase()}${date === today ? '' : ` · ${formatRelativeDay(date)}`}`;
  useLayoutEffect(() => {
    const headerRight = () => (
      <IconButton
        icon="barcode-outline"
        label="Scan a barcode"
        onPress={() => navigation.navigate('ScanBarcode')}
      />
    );
    navigation.setOptions({ title, headerRight });
  }, [navigation, title]);
  useEffect(() => clearFoodSelection, []);

  async function logFoods() {
    setIsLogging(true);
    const isLogged = await addFoods(
      date,
      foods.map((food) => ({ ...food, slot })),
    );
    if (!isLogged) return setIsLogging(false);
    allowLeaving();
    navigation.goBack();
  }

  function openEditor(kind: OwnFood['kind'], ownFoodId?: string) {
    if (kind === 'meal' || kind === 'recipe') navigation.navigate('OwnDish', { kind, ownFoodId });
    else navigation.navigate('OwnFood', { ownFoodId });
  }

  function removeChoice(key: string) {
    if (choices.length === 1) closeSheet();
    deselectFood(key);
  }

  const slotControl = <SegmentedControl options={SLOT_OPTIONS} value={slot} onChange={setSlot} />;
  return (
    <>
      <FoodPicker
        selectedChoices={choices}
        onSelect={selectFood}
        onDeselect={deselectFood}
        onEditOwnFood={({ kind, id }) => openEditor(kind, id)}
        renderControls={(filter) =>
          filter === 'all' ? (
            slotControl
          ) : (
            <Button
              label={`New ${filter}`}
              icon="add"
              variant="secondary"
              size="small"
              onPress={() => openEditor(filter)}
            />
          )
        }
        footer={
          choices.length > 0 && (
            <>
              <RunningTotal
                choices={choices}
                remainingKcal={findRemainingKcal(day, isLogging ? [] : foods)}
                onPress={() => setSheetName('review')}
              />
              <Button
                label={`Log ${formatCount(foods.length, 'food')}`}
                isLoading={isLogging}
                onPress={logFoods}
              />
            </>
          )
        }
      />
      <Sheet title={title} isVisible={sheetName === 'review'} onClose={closeSheet}>
        {slotControl}
        <SelectedChoices choices={choices} variant="plain" onChange={selectFood} onRemove={removeChoice} />
        <NutrientSummary nutrients={sumNutrients(foods)} />
        <Button
          label="Save as a meal"
          icon="bookmark-outline"
          variant="text"
          onPress={() => setSheetName('saveMeal')}
        />
        <SheetFooter>
          <Button label="Done" onPress={closeSheet} />
        </SheetFooter>
      </Sheet>
      <SaveMealSheet items={foods} isVisible={sheetName === 'saveMeal'} onClose={closeSheet} />
    </>
  );
}
