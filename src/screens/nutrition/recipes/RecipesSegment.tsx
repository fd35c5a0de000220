import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MealSlot, Recipe } from '../../../api/generated';
import {
  ChipGroup,
  EmptyState,
  ErrorBanner,
  IconButton,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  Stack,
  type Option,
} from '../../../components';
import { useLoadStarterRecipes, useRecipes } from '../../../hooks/nutrition/useRecipes';
import { useAccount } from '../../../hooks/useAccount';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { formatKcal, formatMacros } from '../../../utils/macros';
import { SLOT_OPTIONS, SLOT_STYLES } from '../shared/mealLabels';

type Filter = MealSlot | 'all' | 'archived';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  ...SLOT_OPTIONS,
  { value: 'archived', label: 'Archived' },
];

export function RecipesSegment() {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useRecipes({
    search,
    status: filter === 'archived' ? 'archived' : 'active',
    slot: filter === 'all' || filter === 'archived' ? undefined : filter,
  });
  const openEditor = (recipeId?: string) => navigation.navigate('RecipeEditor', { recipeId });

  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      header={
        <Stack gap="xs">
          <Row>
            <Stack flex>
              <SearchField label="Search recipes" value={searchText} onChangeText={setSearchText} />
            </Stack>
            <IconButton icon="add" label="New recipe" variant="filled" onPress={() => openEditor()} />
          </Row>
          <ChipGroup label="Show" isScrollable options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </Stack>
      }
      renderItem={(recipe) => <RecipeRow recipe={recipe} onPress={() => openEditor(recipe.id)} />}
      emptyState={
        search === '' && filter === 'all' ? (
          <EmptyLibrary onCreate={() => openEditor()} />
        ) : (
          <EmptyState
            icon="search"
            tone="muted"
            title="No recipes here"
            message="Try another word or filter."
          />
        )
      }
    />
  );
}

function RecipeRow({ recipe, onPress }: { recipe: Recipe; onPress: () => void }) {
  const { icon, tone } = SLOT_STYLES[recipe.slots[0] ?? 'lunch'];
  return (
    <ListRow
      title={recipe.title}
      subtitle={`${formatKcal(recipe)} · ${formatMacros(recipe)}`}
      icon={icon}
      iconTone={tone}
      onPress={onPress}
    />
  );
}

function EmptyLibrary({ onCreate }: { onCreate: () => void }) {
  const { role } = useAccount();
  const load = useLoadStarterRecipes();
  const loadAction = {
    label: 'Add the starter recipes',
    isLoading: load.isPending,
    onPress: () => load.mutate({}),
  };
  return (
    <>
      <ErrorBanner error={load.error} />
      <EmptyState
        icon="restaurant"
        title="No recipes yet"
        message="Meal plans are drafted from the recipes here."
        action={role === 'coach' ? { label: 'Write a recipe', onPress: onCreate } : loadAction}
      />
    </>
  );
}
