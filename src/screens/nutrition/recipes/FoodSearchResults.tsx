import { isOfflineError } from '../../../api/apiProblem';
import type { Food } from '../../../api/generated';
import { AppText, Banner, ErrorBanner, ListRow, RowGroup, SkeletonRows } from '../../../components';
import { useFoodSearch } from '../../../hooks/nutrition/useFoodLogs';
import { formatKcal, formatMacros } from '../../../utils/macros';

function describeFood(food: Food): string {
  const summary = `${formatKcal(food)} per 100 g · ${formatMacros(food)}`;
  return food.hasAlcohol ? `${summary} · Alcohol counted as carbs` : summary;
}

export function FoodSearchResults({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (food: Food) => void;
}) {
  const { data: foods, error } = useFoodSearch(searchText);

  if (isOfflineError(error))
    return <Banner icon="cloud-offline" title="You're offline." message="Food search needs a connection." />;
  if (error) return <ErrorBanner error={error} />;
  if (!foods) return <SkeletonRows rowCount={3} />;
  if (foods.length === 0) {
    return (
      <AppText tone="muted">We found no food by that name. Try fewer words, or enter it yourself.</AppText>
    );
  }
  return (
    <>
      <RowGroup variant="plain">
        {foods.map((food) => (
          <ListRow
            key={food.ndbNumber}
            title={food.description}
            subtitle={describeFood(food)}
            onPress={() => onSelect(food)}
          />
        ))}
      </RowGroup>
      <AppText variant="small" tone="muted" align="center">
        Nutrition data from the U.S. Department of Agriculture
      </AppText>
    </>
  );
}
