import {
  AppText,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Stack,
} from '../../../components';
import { useRecentFoods, type FoodPortion } from '../../../hooks/nutrition/useFoodLogs';
import { useAccount } from '../../../hooks/useAccount';
import { formatFoodSummary } from './foodLabels';

interface RecentFoodsProps {
  onAdd: (food: FoodPortion) => void;
  onAdjust: (food: FoodPortion) => void;
}

export function RecentFoods({ onAdd, onAdjust }: RecentFoodsProps) {
  const { units } = useAccount();
  const { foods, isLoading } = useRecentFoods();

  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (foods.length === 0)
    return <AppText tone="muted">Foods you log will wait here, ready to add again with one tap.</AppText>;
  return (
    <Stack gap={0}>
      <SectionHeader title="Recent" />
      <RowGroup variant="plain">
        {foods.map((food) => (
          <ListRow
            key={food.name}
            title={food.name}
            subtitle={formatFoodSummary(food, units)}
            onPress={() => onAdjust(food)}
            control={
              <IconButton
                icon="add"
                label={`Add ${food.name}`}
                variant="tinted"
                tone="primary"
                size={36}
                onPress={() => onAdd(food)}
              />
            }
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
