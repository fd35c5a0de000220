import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { OwnFood } from '../../../api/generated';
import { showToast, useDiscardGuard } from '../../../components';
import { deleteOwnFood, writeOwnFood, type OwnFoodFields } from '../../../hooks/nutrition/useOwnFoods';
import { createOwnFoodChoice } from '../addFood/foodChoices';
import { deselectFood, selectFood, useFoodSelection } from '../addFood/foodSelection';

interface EditorOptions {
  /** Undefined for a new food. */
  food: OwnFood | undefined;
  hasUnsavedChanges: boolean;
  /** Adds the saved food to the selection of the Add food screen. */
  isSelectedOnSave?: boolean;
}

/** Saves or deletes an own food, then leaves its editor. */
export function useOwnFoodEditor({ food, hasUnsavedChanges, isSelectedOnSave }: EditorOptions) {
  const navigation = useNavigation();
  const [id] = useState(() => food?.id ?? randomUUID());
  const { allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  function leaveEditor() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveFood(fields: OwnFoodFields) {
    const savedFood = await writeOwnFood({ ...food, ...fields, id });
    if (!savedFood) return;
    const isSelected = useFoodSelection.getState().some(({ key }) => key === id);
    if (isSelectedOnSave || isSelected) selectFood(createOwnFoodChoice(savedFood));
    else
      showToast(food ? 'Saved. Earlier logs stay as they were.' : `Saved ${savedFood.name}`, {
        position: 'top',
      });
    leaveEditor();
  }

  async function deleteFood() {
    deselectFood(id);
    if (food) await deleteOwnFood(food);
    leaveEditor();
  }

  return { saveFood, deleteFood };
}
