import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Food } from '../../../api/generated';
import { Button, confirmDiscard, SearchField, Sheet, Stack } from '../../../components';
import { addFoods, type FoodPortion } from '../../../hooks/nutrition/useFoodLogs';
import { formatRelativeDay } from '../../../utils/dates';
import { FoodForm } from './FoodForm';
import { FoodPortionForm } from './FoodPortionForm';
import { FoodSearchResults } from './FoodSearchResults';
import { RecentFoods } from './RecentFoods';

interface LogFoodSheetProps {
  date: string;
  isVisible: boolean;
  onClose: () => void;
}

type Step = { name: 'find' } | { name: 'portion'; food: Food } | { name: 'manual'; food?: FoodPortion };

export function LogFoodSheet({ date, isVisible, onClose }: LogFoodSheetProps) {
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    onClose();
  }

  return (
    <Sheet
      title="Log food"
      subtitle={formatRelativeDay(date)}
      isVisible={isVisible}
      hasUnsavedChanges={isDirty}
      onClose={closeSheet}
    >
      <LogFoodSteps date={date} isDirty={isDirty} onDirtyChange={setIsDirty} onLogged={closeSheet} />
    </Sheet>
  );
}

interface LogFoodStepsProps {
  date: string;
  isDirty: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onLogged: () => void;
}

function LogFoodSteps({ date, isDirty, onDirtyChange, onLogged }: LogFoodStepsProps) {
  const [step, setStep] = useState<Step>({ name: 'find' });
  const [searchText, setSearchText] = useState('');
  // The sheet stays tappable while it slides away, so a double tap would log the food twice.
  const isLogged = useRef(false);

  async function logFood(food: FoodPortion) {
    if (isLogged.current) return;
    isLogged.current = true;
    if (await addFoods(date, [food])) onLogged();
    else isLogged.current = false;
  }

  async function returnToSearch() {
    if (isDirty && !(await confirmDiscard())) return;
    onDirtyChange(false);
    setStep({ name: 'find' });
  }

  if (step.name !== 'find') {
    return (
      <>
        {step.name === 'portion' ? (
          <FoodPortionForm food={step.food} onSubmit={logFood} />
        ) : (
          <FoodForm
            food={step.food}
            initialName={searchText.trim()}
            submitLabel="Add to log"
            onSubmit={logFood}
            onDirtyChange={onDirtyChange}
          />
        )}
        <Button label="Back to search" variant="text" tone="muted" onPress={returnToSearch} />
      </>
    );
  }

  return (
    <Stack style={styles.findStep}>
      <SearchField label="Search foods" value={searchText} onChangeText={setSearchText} />
      <Button
        label="Enter macros yourself"
        icon="create-outline"
        variant="secondary"
        size="small"
        onPress={() => setStep({ name: 'manual' })}
      />
      {searchText.trim() === '' ? (
        <RecentFoods
          onAdd={(food) => void logFood(food)}
          onAdjust={(food) => setStep({ name: 'manual', food })}
        />
      ) : (
        <FoodSearchResults searchText={searchText} onSelect={(food) => setStep({ name: 'portion', food })} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ findStep: { minHeight: 340 } });
