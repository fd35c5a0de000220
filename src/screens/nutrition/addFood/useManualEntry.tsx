import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FoodItem } from '../../../api/generated';
import { Button, Row, Sheet } from '../../../components';
import { CaloriesForm } from '../foodLog/CaloriesForm';
import { FoodForm } from '../foodLog/FoodForm';
import type { FoodChoice } from './foodChoices';

const ENTRY_FORMS = [
  { title: 'Enter macros', Form: FoodForm },
  { title: 'Calories only', Form: CaloriesForm },
];

/**
 * Adds a food from its macros or its calories alone. Render `sheet` outside any virtualized list,
 * which can unmount the row that holds `buttons`.
 */
export function useManualEntry(initialName: string, onAdd: (choice: FoodChoice) => void) {
  // The key is created on opening, so that a double tap adds one food.
  const [entry, setEntry] = useState<((typeof ENTRY_FORMS)[number] & { key: string }) | null>(null);
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    setEntry(null);
  }

  function addItem(key: string, item: FoodItem) {
    onAdd({ key, item, portions: [] });
    closeSheet();
  }

  const buttons = (
    <Row>
      {ENTRY_FORMS.map((form) => (
        <Button
          key={form.title}
          label={form.title}
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => setEntry({ ...form, key: randomUUID() })}
        />
      ))}
    </Row>
  );
  const sheet = (
    <Sheet
      title={entry?.title ?? ''}
      isVisible={entry !== null}
      hasUnsavedChanges={isDirty}
      onClose={closeSheet}
    >
      {entry && (
        <entry.Form
          key={entry.key}
          initialName={initialName}
          submitLabel="Add"
          onSubmit={(item) => addItem(entry.key, item)}
          onDirtyChange={setIsDirty}
        />
      )}
    </Sheet>
  );
  return { buttons, sheet };
}

const styles = StyleSheet.create({ button: { flex: 1 } });
