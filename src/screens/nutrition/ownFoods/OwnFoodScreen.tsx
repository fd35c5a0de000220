import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { OwnFood } from '../../../api/generated';
import {
  Banner,
  Button,
  FormNumberField,
  FormTextField,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import { MAX_FOOD_NAME_LENGTH } from '../foodLog/foodLimits';
import { NutrientFields } from '../foodLog/NutrientFields';
import { BASIS_OPTIONS, createLabelTexts, labelSchema } from './labelForm';
import { OwnFoodLoader } from './OwnFoodLoader';
import { useOwnFoodEditor } from './useOwnFoodEditor';

/** Saves a nutrition label. With `barcode`, the saved food also joins the selection of the Add food screen. */
export function OwnFoodScreen({ route }: StaticScreenProps<{ ownFoodId?: string; barcode?: string }>) {
  const { ownFoodId, barcode } = route.params;
  return (
    <OwnFoodLoader ownFoodId={ownFoodId}>
      {(food) => <LabelEditor food={food} barcode={barcode} />}
    </OwnFoodLoader>
  );
}

function LabelEditor({ food, barcode }: { food: OwnFood | undefined; barcode: string | undefined }) {
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: createLabelTexts(food, barcode),
  });
  const { field: basis } = useController({ control, name: 'basis' });
  const { saveFood, deleteFood } = useOwnFoodEditor({
    food,
    hasUnsavedChanges: formState.isDirty,
    isSelectedOnSave: barcode !== undefined,
  });
  const submitForm = handleSubmit((fields) => saveFood({ ...fields, kind: 'food' }));

  return (
    <Screen footer={<Button label="Save food" isLoading={formState.isSubmitting} onPress={submitForm} />}>
      {barcode !== undefined && (
        <Banner
          icon="barcode-outline"
          tone="blue"
          message="Enter the label once, and this code is yours from now on."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="serving"
          label="Serving (optional)"
          placeholder="1 bar"
          maxLength={40}
          autoCapitalize="none"
          style={styles.field}
        />
        <FormNumberField
          control={control}
          name="servingGrams"
          label="Its weight (optional)"
          suffix="g"
          style={styles.field}
        />
      </Row>
      <SectionHeader title="From the label" />
      <SegmentedControl options={BASIS_OPTIONS} value={basis.value} onChange={basis.onChange} />
      <NutrientFields control={control} onRevalidate={trigger} />
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode (optional)"
        inputMode="numeric"
        maxLength={20}
      />
      {food && <Button label="Delete food" variant="text" tone="error" onPress={deleteFood} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
