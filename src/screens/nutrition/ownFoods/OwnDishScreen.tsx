import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { OwnFood } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  FieldMessage,
  FormNumberField,
  FormTextField,
  Row,
  Screen,
  SectionHeader,
} from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { sumNutrients } from '../../../utils/foodItems';
import { getUnitLabel } from '../../../utils/units';
import { getRecipePortion, listChosenFoods, upsertChoice, type FoodChoice } from '../addFood/foodChoices';
import { FoodPicker } from '../addFood/FoodPicker';
import { RunningTotal } from '../addFood/RunningTotal';
import { SelectedChoices } from '../addFood/SelectedChoices';
import { MAX_FOOD_NAME_LENGTH } from '../foodLog/foodLimits';
import { NutrientSummary } from '../foodLog/NutrientSummary';
import { createDishSchema, createDishValues, createYieldSchema, type DishKind } from './dishForm';
import { OwnFoodLoader } from './OwnFoodLoader';
import { useOwnFoodEditor } from './useOwnFoodEditor';

const TEXTS = {
  meal: { title: 'My meal', items: 'Foods', add: 'Add foods', placeholder: 'Usual breakfast' },
  recipe: { title: 'My recipe', items: 'Ingredients', add: 'Add ingredients', placeholder: 'Sunday chili' },
};

/** Builds a saved meal, or a recipe with its cooked weight or servings. */
export function OwnDishScreen({ route }: StaticScreenProps<{ kind: DishKind; ownFoodId?: string }>) {
  const { kind, ownFoodId } = route.params;
  return (
    <OwnFoodLoader ownFoodId={ownFoodId}>{(dish) => <DishEditor kind={kind} dish={dish} />}</OwnFoodLoader>
  );
}

function DishEditor({ kind, dish }: { kind: DishKind; dish: OwnFood | undefined }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const texts = TEXTS[kind];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDishSchema(kind, units)),
    defaultValues: createDishValues(dish, units),
  });
  const { field: choicesField, fieldState: choicesState } = useController({ control, name: 'choices' });
  const choices = choicesField.value;
  const recipeYield = createYieldSchema(units).safeParse(useWatch({ control })).data;
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);
  const { saveFood, deleteFood } = useOwnFoodEditor({
    food: dish,
    hasUnsavedChanges: formState.isDirty && !isPicking,
  });

  usePreventRemove(isPicking, closePicker);
  const title = isPicking ? texts.add : texts.title;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const selectChoice = (choice: FoodChoice) => choicesField.onChange(upsertChoice(choices, choice));
  const removeChoice = (key: string) => choicesField.onChange(choices.filter((choice) => choice.key !== key));

  if (isPicking) {
    return (
      <FoodPicker
        selectedChoices={choices}
        onSelect={selectChoice}
        onDeselect={removeChoice}
        footer={
          <>
            {choices.length > 0 && <RunningTotal choices={choices} onPress={closePicker} />}
            <Button label="Done" onPress={closePicker} />
          </>
        }
      />
    );
  }

  const items = listChosenFoods(choices);
  const hasYield =
    recipeYield !== undefined && (recipeYield.servingCount ?? recipeYield.cookedGrams) !== null;
  const portionLabel = recipeYield?.servingCount ? 'One serving' : 'Per 100 g';
  return (
    <Screen
      footer={
        <Button label={`Save ${kind}`} isLoading={formState.isSubmitting} onPress={handleSubmit(saveFood)} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={texts.placeholder}
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <SectionHeader title={texts.items} />
      {choices.length > 0 && (
        <SelectedChoices choices={choices} onChange={selectChoice} onRemove={removeChoice} />
      )}
      <FieldMessage error={choicesState.error?.message} />
      <Button
        label={texts.add}
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => setIsPicking(true)}
      />
      {kind === 'recipe' && (
        <>
          <SectionHeader title="It makes" />
          <Row align="flex-start">
            <FormNumberField control={control} name="servingCount" label="Servings" style={styles.field} />
            <FormNumberField
              control={control}
              name="cookedGrams"
              label="Cooked weight"
              suffix={getUnitLabel('foodMass', units)}
              style={styles.field}
            />
          </Row>
          <FieldMessage hint="Either will do. Weigh the finished dish without its pot, and you can log it by weight." />
        </>
      )}
      {items.length > 0 && (
        <Card>
          <AppText variant="overline" tone="muted">
            {hasYield ? portionLabel : `Whole ${kind}`}
          </AppText>
          <NutrientSummary
            nutrients={hasYield ? getRecipePortion({ name: '', items, ...recipeYield }) : sumNutrients(items)}
          />
        </Card>
      )}
      {dish && <Button label={`Delete ${kind}`} variant="text" tone="error" onPress={deleteFood} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
