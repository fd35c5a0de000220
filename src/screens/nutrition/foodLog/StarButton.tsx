import type { FoodItem, FoodPortion } from '../../../api/generated';
import { Button } from '../../../components';
import { toggleOwnFoodStar, useOwnFoods, writeOwnFood } from '../../../hooks/nutrition/useOwnFoods';
import { LIMITS } from '../../../utils/limits';

interface StarButtonProps {
  item: FoodItem;
  portions?: FoodPortion[];
  /** The own food that `item` is an amount of. Default: the one with the same name. */
  ownFoodId?: string;
}

/** Stars an own food, or saves a starred copy of any other food. */
export function StarButton({ item, portions = [], ownFoodId }: StarButtonProps) {
  const { ownFoods } = useOwnFoods();
  const ownFood =
    ownFoods.find(({ id }) => id === ownFoodId) ??
    ownFoods.find(({ name }) => name.toLowerCase() === item.name.toLowerCase());

  function toggleStar() {
    if (ownFood) return toggleOwnFoodStar(ownFood);
    return writeOwnFood({
      kind: 'favorite',
      name: item.name,
      items: [item],
      portions: portions.slice(0, LIMITS.MAX_OWN_FOOD_ITEMS),
      isStarred: true,
    });
  }

  return (
    <Button
      label={ownFood?.isStarred ? 'Starred' : 'Star'}
      accessibilityLabel={ownFood?.isStarred ? 'Remove star' : 'Star'}
      icon={ownFood?.isStarred ? 'star' : 'star-outline'}
      variant="text"
      tone={ownFood?.isStarred ? 'amber' : 'primary'}
      onPress={toggleStar}
    />
  );
}
