import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import type { MealSlot, Recipe } from '../../../api/generated';
import {
  Banner,
  ChipGroup,
  EmptyState,
  ErrorBanner,
  IconButton,
  ListRow,
  ListScreen,
  RecipePicture,
  Row,
  SearchField,
  Stack,
  type Option,
} from '../../../components';
import {
  useLoadStarterRecipes,
  useMissingStarterRecipeCount,
  useRecipes,
} from '../../../hooks/nutrition/useRecipes';
import { useThumbnailPrefetch } from '../../../hooks/nutrition/useThumbnailPrefetch';
import { useAccount } from '../../../hooks/useAccount';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { formatKcal, formatMacros } from '../../../utils/macros';
import { formatCount } from '../../../utils/numbers';
import { SLOT_OPTIONS } from '../shared/mealLabels';

type Filter = MealSlot | 'all' | 'archived';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  ...SLOT_OPTIONS,
  { value: 'archived', label: 'Archived' },
];

/** In viewport heights from the end. An early page has its thumbnails before its rows show. */
const NEXT_PAGE_THRESHOLD = 2;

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
  useThumbnailPrefetch(query.data);
  const { role } = useAccount();
  const isUnfiltered = search === '' && filter === 'all';
  const canAddStarters = role !== 'coach' && isUnfiltered && Boolean(query.data?.length);
  const openEmptyEditor = () => navigation.navigate('RecipeEditor', { recipeId: undefined });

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
            <IconButton icon="add" label="New recipe" variant="filled" onPress={openEmptyEditor} />
          </Row>
          <ChipGroup label="Show" isScrollable options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          {canAddStarters && <StarterRecipesBanner />}
        </Stack>
      }
      renderItem={(recipe) => <RecipeRow recipe={recipe} />}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      emptyState={
        isUnfiltered ? (
          <EmptyLibrary onCreate={openEmptyEditor} />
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

/** Memoized, because loading the next page renders the list twice during a scroll. */
const RecipeRow = memo(function RecipeRow({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={recipe.title}
      subtitle={`${formatKcal(recipe)} · ${formatMacros(recipe)}`}
      leading={<RecipePicture pictureId={recipe.pictureId} size={56} />}
      onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
    />
  );
});

function StarterRecipesBanner() {
  const missingCount = useMissingStarterRecipeCount();
  const load = useLoadStarterRecipes();
  if (missingCount === 0) return null;
  return (
    <>
      <Banner
        tone="primary"
        icon="restaurant"
        message={`${formatCount(missingCount, 'starter recipe')} to add. Yours stay as they are.`}
        action={{ label: 'Add', isLoading: load.isPending, onPress: () => load.mutate({}) }}
      />
      <ErrorBanner error={load.error} />
    </>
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
