import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { MealOption, MealSlot } from '../../../api/generated';
import { AppText, EmptyState, ErrorBanner, ListScreen, SearchField } from '../../../components';
import { useMealOptions, useSaveDraftMeal } from '../../../hooks/nutrition/useMealPlanning';
import { formatWeekday } from '../../../utils/dates';
import { MealOptionRow } from '../shared/MealOptionRow';
import { useSlotConflict } from './useSlotConflict';

export function MealOptionsScreen({
  route,
}: StaticScreenProps<{ memberId: string; from: string; date: string; slot: MealSlot }>) {
  const navigation = useNavigation();
  const { memberId, from, date, slot } = route.params;
  const path = { memberId, date, slot };
  const query = useMealOptions(path);
  const save = useSaveDraftMeal();
  const { baseMeal, changes, handleSaveError } = useSlotConflict(path, from);
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();
  const options = query.data?.filter(({ title, ingredientNames }) =>
    [title, ...ingredientNames].some((text) => text.toLowerCase().includes(search)),
  );

  function chooseOption({ recipeId, servings }: MealOption) {
    save.mutate(
      { path, body: { recipeId, servings, version: baseMeal?.version } },
      { onSuccess: () => navigation.goBack(), onError: handleSaveError },
    );
  }

  return (
    <ListScreen
      query={query}
      items={options}
      variant="rows"
      keyExtractor={({ recipeId }) => recipeId}
      header={
        <>
          <SearchField label="Recipe or ingredient" value={searchText} onChangeText={setSearchText} />
          <ErrorBanner error={save.error} changes={changes} />
        </>
      }
      listHeader={
        <AppText variant="caption" tone="muted">
          {`${formatWeekday(date, 'long')}'s ${slot}. Only recipes she can eat, with the best fit for her day first.`}
        </AppText>
      }
      renderItem={(option) => (
        <MealOptionRow
          option={option}
          savingRecipeId={save.isPending ? save.variables.body.recipeId : undefined}
          onPress={() => chooseOption(option)}
        />
      )}
      emptyState={
        <EmptyState
          icon="restaurant"
          tone="muted"
          title="No recipe fits"
          message={search ? 'Try another word.' : `Add a ${slot} recipe that suits her under Content.`}
        />
      }
    />
  );
}
