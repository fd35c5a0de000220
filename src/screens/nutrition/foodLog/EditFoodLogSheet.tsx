import { useState } from 'react';

import type { FoodLog } from '../../../api/generated';
import { Button, Sheet } from '../../../components';
import { deleteFoodLog, writeFoodLog } from '../../../hooks/nutrition/useFoodLogs';
import { scaleMacros } from '../../../utils/macros';
import { KcalSummary } from '../shared/KcalSummary';
import { ServingsField } from '../shared/ServingsField';
import { FoodForm } from './FoodForm';

interface EditFoodLogSheetProps {
  log: FoodLog;
  isVisible: boolean;
  onClose: () => void;
}

export function EditFoodLogSheet({ log, isVisible, onClose }: EditFoodLogSheetProps) {
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    onClose();
  }

  async function saveChanges(changes: Partial<FoodLog>) {
    if (await writeFoodLog({ ...log, ...changes })) closeSheet();
  }

  function removeLog() {
    closeSheet();
    void deleteFoodLog(log);
  }

  return (
    <Sheet
      title={log.servings ? 'How much did you eat?' : 'Edit food'}
      subtitle={log.servings ? log.name : undefined}
      isVisible={isVisible}
      hasUnsavedChanges={isDirty}
      onClose={closeSheet}
    >
      {log.servings ? (
        <EatenPortionForm log={log} loggedServings={log.servings} onSubmit={saveChanges} />
      ) : (
        <FoodForm food={log} submitLabel="Save" onSubmit={saveChanges} onDirtyChange={setIsDirty} />
      )}
      <Button label="Remove from log" variant="text" tone="error" onPress={removeLog} />
    </Sheet>
  );
}

interface EatenPortionFormProps {
  log: FoodLog;
  loggedServings: number;
  onSubmit: (changes: Partial<FoodLog>) => void;
}

function EatenPortionForm({ log, loggedServings, onSubmit }: EatenPortionFormProps) {
  const [servings, setServings] = useState(loggedServings);
  const macros = scaleMacros(log, servings / loggedServings);
  return (
    <>
      <ServingsField value={servings} onChange={setServings} />
      <KcalSummary macros={macros} />
      <Button label="Save" onPress={() => onSubmit({ ...macros, servings })} />
    </>
  );
}
