import { useState } from 'react';

import type { ManualGroceryItem } from '../../../api/generated';
import { zSaveManualGroceryItemBody } from '../../../api/generated/zod.gen';
import { IconButton, TextField } from '../../../components';
import { addManualItem } from '../../../hooks/nutrition/useGroceryList';

export function AddItemField({ listedItems }: { listedItems: ManualGroceryItem[] }) {
  const [text, setText] = useState('');
  const name = text.trim();

  async function addItem() {
    if (name === '') return;
    setText('');
    if (!(await addManualItem(name, listedItems))) setText(text);
  }

  return (
    <TextField
      label="Add an item"
      placeholder="Tea, paper towels…"
      value={text}
      onChangeText={setText}
      maxLength={zSaveManualGroceryItemBody.shape.name.maxLength ?? undefined}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={addItem}
      trailing={
        <IconButton
          icon="add-circle"
          label="Add to list"
          variant="plain"
          tone="primary"
          size={56}
          disabled={name === ''}
          onPress={addItem}
        />
      }
    />
  );
}
