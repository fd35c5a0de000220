import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getProblemCode } from '../../../api/apiProblem';
import type { Recipe, RecipeInput } from '../../../api/generated';
import { zRecipeInput } from '../../../api/generated/zod.gen';
import { getErrorMessage } from '../../../api/problemMessages';
import {
  Banner,
  Button,
  ErrorBanner,
  FormChipsField,
  FormNumberField,
  FormTextField,
  QueryView,
  requestConfirmation,
  Screen,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import {
  fetchRecipe,
  useRecipe,
  useSaveRecipe,
  useSetRecipeArchived,
} from '../../../hooks/nutrition/useRecipes';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { SLOT_OPTIONS } from '../shared/mealLabels';
import { IngredientsCard } from './IngredientsCard';
import { mergeRecipeEdits } from './mergeRecipeEdits';
import { createRecipeFormValues, describeRecipeFields, recipeFormSchema, scaleToYield } from './recipeForm';
import { RecipePictureField } from './RecipePictureField';
import { ContainsCard, LeftoversCard, RecipeMacrosCard, StepsCard } from './RecipeSections';

export function RecipeEditorScreen({ route }: StaticScreenProps<{ recipeId?: string } | undefined>) {
  const recipeId = route.params?.recipeId;
  return recipeId ? <ExistingRecipeEditor recipeId={recipeId} /> : <RecipeEditor />;
}

function ExistingRecipeEditor({ recipeId }: { recipeId: string }) {
  const query = useRecipe(recipeId);
  if (query.data) return <RecipeEditor recipe={query.data} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<SkeletonCards heights={[58, 70, 58, 280]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function RecipeEditor({ recipe }: { recipe?: Recipe }) {
  const navigation = useNavigation();
  const [recipeId] = useState(() => recipe?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: createRecipeFormValues(recipe),
  });
  const { control, formState } = form;
  const [isUploading, setIsUploading] = useState(false);
  const { allowLeaving } = useDiscardGuard(formState.isDirty || isUploading);
  const recipeMutation = useSaveRecipe();
  const archive = useSetRecipeArchived();
  const path = { recipeId };
  const save = useVersionedSave({
    record: recipe,
    sendSave: (input: RecipeInput, base) =>
      recipeMutation.mutateAsync({ path, body: { ...input, version: base?.version } }),
    fetchLatest: () => fetchRecipe(recipeId),
    describeFields: describeRecipeFields,
    onRebase(latest) {
      const base = save.base && scaleToYield(save.base);
      const merged = mergeRecipeEdits({ base, edited: form.getValues(), latest: scaleToYield(latest) });
      rebaseForm(form, createRecipeFormValues(latest));
      form.setValue('ingredients', merged.ingredients, { shouldDirty: true });
      form.setValue('exclusionTags', merged.exclusionTags, { shouldDirty: true });
    },
  });

  function leaveEditor(message: string) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  function handleSaveError(error: unknown) {
    if (getProblemCode(error) !== 'recipe_title_taken') return;
    form.setError('title', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const saveRecipe = form.handleSubmit(
    (values) =>
      save.mutate(values, { onSuccess: () => leaveEditor('Recipe saved'), onError: handleSaveError }),
    () => showToast('A few things need your attention first.', { isError: true }),
  );

  function handleArchived() {
    if (formState.isDirty) showToast('Recipe archived. Your edits are still here to save.');
    else leaveEditor('Recipe archived');
  }

  async function archiveRecipe() {
    const isConfirmed = await requestConfirmation({
      title: 'Archive this recipe?',
      message: 'It stays in the plans that have it, and leaves new drafts and swaps.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) archive.mutate({ path, body: { isArchived: true } }, { onSuccess: handleArchived });
  }

  const isArchived = (archive.data ?? recipe)?.isArchived;
  const saveError = getProblemCode(save.error) === 'recipe_title_taken' ? null : save.error;
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={saveError ?? archive.error} changes={save.changes} />
          <Button
            label="Save recipe"
            disabled={isUploading}
            isLoading={save.isPending}
            onPress={saveRecipe}
          />
        </>
      }
    >
      {isArchived && (
        <Banner
          icon="archive"
          message="This recipe is archived."
          action={{
            label: 'Restore',
            isLoading: archive.isPending,
            onPress: () => archive.mutate({ path, body: { isArchived: false } }),
          }}
        />
      )}
      <RecipePictureField form={form} savedRecipe={save.base} onUploadingChange={setIsUploading} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxLength={zRecipeInput.shape.title.maxLength ?? undefined}
        autoCapitalize="sentences"
      />
      <FormChipsField control={control} name="slots" label="Good for" options={SLOT_OPTIONS} isMultiple />
      <FormNumberField
        control={control}
        name="prepMinutes"
        label="Time to make (optional)"
        suffix="min"
        isInteger
      />
      <IngredientsCard form={form} />
      <RecipeMacrosCard form={form} />
      <StepsCard form={form} />
      <LeftoversCard form={form} />
      <ContainsCard form={form} pregnancyRisks={save.base?.pregnancyRisks ?? []} />
      {recipe && !isArchived && (
        <Button
          label="Archive recipe"
          variant="text"
          tone="error"
          isLoading={archive.isPending}
          onPress={archiveRecipe}
        />
      )}
    </Screen>
  );
}
