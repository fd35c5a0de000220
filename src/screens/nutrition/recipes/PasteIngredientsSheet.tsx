import { useEffect, useState } from 'react';

import type { IngredientList } from '../../../api/generated';
import { zIngredientListInput } from '../../../api/generated/zod.gen';
import { Button, ErrorBanner, Sheet, SheetFooter, TextField } from '../../../components';
import { useReadIngredientList } from '../../../hooks/nutrition/useRecipes';

const EXAMPLE = '1/2 cup oats\n200g chicken breast\n2 eggs';

export function PasteIngredientsSheet({
  isVisible,
  onRead,
  onClose,
}: {
  isVisible: boolean;
  onRead: (list: IngredientList) => void;
  onClose: () => void;
}) {
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      title="Paste a list"
      subtitle="One ingredient on each line"
      isVisible={isVisible}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <PasteForm onRead={onRead} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function PasteForm({
  onRead,
  onDirtyChange,
}: {
  onRead: (list: IngredientList) => void;
  onDirtyChange: (isDirty: boolean) => void;
}) {
  const [text, setText] = useState('');
  const read = useReadIngredientList();
  const isDirty = text.trim() !== '';
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const maxLength = zIngredientListInput.shape.text.maxLength ?? Infinity;
  const isTooLong = text.length > maxLength;
  const emptyError = read.data?.rows.length === 0 ? 'That has no ingredients, only headings.' : undefined;

  return (
    <>
      <TextField
        label="Ingredient list"
        placeholder={EXAMPLE}
        value={text}
        onChangeText={setText}
        error={isTooLong ? 'That is too long. Paste only the ingredients.' : emptyError}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
      />
      <SheetFooter>
        <ErrorBanner error={read.error} />
        <Button
          label="Add to recipe"
          disabled={!isDirty || isTooLong}
          isLoading={read.isPending}
          onPress={() =>
            read.mutate({ body: { text } }, { onSuccess: (list) => list.rows.length > 0 && onRead(list) })
          }
        />
      </SheetFooter>
    </>
  );
}
