import { useState } from 'react';

import type { FoodLog } from '../../../api/generated';
import { Button, ChipGroup, Row, Sheet, SheetFooter } from '../../../components';
import { deleteFoodLog, writeFoodLog } from '../../../hooks/nutrition/useFoodLogs';
import { isCaloriesOnly } from '../../../utils/foodItems';
import { scalePortion } from '../../../utils/macros';
import { KcalSummary } from '../shared/KcalSummary';
import { SLOT_OPTIONS } from '../shared/mealLabels';
import { ServingsField } from '../shared/ServingsField';
import { AmountForm } from './AmountForm';
import { CaloriesForm } from './CaloriesForm';
import { FoodForm } from './FoodForm';
import { StarButton } from './StarButton';

interface EditFoodLogSheetProps {
  /** The sheet is closed while this is undefined. */
  log: FoodLog | undefined;
  onClose: () => void;
}

export function EditFoodLogSheet({ log, onClose }: EditFoodLogSheetProps) {
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    onClose();
  }

  async function saveChanges(changes: Partial<FoodLog>) {
    if (log && (await writeFoodLog({ ...log, ...changes }))) closeSheet();
  }

  function removeLog() {
    closeSheet();
    if (log) void deleteFoodLog(log);
  }

  return (
    <Sheet
      title={log?.name ?? ''}
      subtitle="How much did you eat?"
      isVisible={log !== undefined}
      hasUnsavedChanges={isDirty}
      onClose={closeSheet}
    >
      {log?.servings ? (
        <EatenPortionForm log={log} loggedServings={log.servings} onSubmit={saveChanges} />
      ) : (
        log && <LoggedFoodForm log={log} onSubmit={saveChanges} onDirtyChange={setIsDirty} />
      )}
      <Button label="Remove from log" variant="text" tone="error" onPress={removeLog} />
    </Sheet>
  );
}

interface LoggedFoodFormProps {
  log: FoodLog;
  onSubmit: (changes: Partial<FoodLog>) => Promise<void>;
  onDirtyChange: (isDirty: boolean) => void;
}

function LoggedFoodForm({ log, onSubmit, onDirtyChange }: LoggedFoodFormProps) {
  const [slot, setSlot] = useState(log.slot);
  const [mode, setMode] = useState<'amount' | 'macros' | 'calories'>('amount');
  const submitChanges = (changes: Partial<FoodLog>) => onSubmit({ ...changes, slot });

  if (mode !== 'amount') {
    const Form = mode === 'macros' ? FoodForm : CaloriesForm;
    return <Form food={log} submitLabel="Save" onSubmit={submitChanges} onDirtyChange={onDirtyChange} />;
  }
  return (
    <>
      <AmountForm item={log} submitLabel="Save" onSubmit={submitChanges}>
        <ChipGroup label="Meal" isScrollable options={SLOT_OPTIONS} value={slot} onChange={setSlot} />
      </AmountForm>
      <Row justify="space-evenly" wrap>
        <StarButton item={log} />
        {isCaloriesOnly(log) && (
          <Button label="Edit calories" variant="text" onPress={() => setMode('calories')} />
        )}
        <Button
          label={isCaloriesOnly(log) ? 'Add macros' : 'Edit name or macros'}
          variant="text"
          onPress={() => setMode('macros')}
        />
      </Row>
    </>
  );
}

interface EatenPortionFormProps {
  log: FoodLog;
  loggedServings: number;
  onSubmit: (changes: Partial<FoodLog>) => void;
}

function EatenPortionForm({ log, loggedServings, onSubmit }: EatenPortionFormProps) {
  const [servings, setServings] = useState(loggedServings);
  const nutrients = scalePortion(log, servings / loggedServings);
  return (
    <>
      <ServingsField value={servings} onChange={setServings} />
      <KcalSummary macros={nutrients} />
      <SheetFooter>
        <Button label="Save" onPress={() => onSubmit({ ...nutrients, servings })} />
      </SheetFooter>
    </>
  );
}
