import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { Icon, IconButton, ListRow, RecipePicture } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatTotalKcal } from '../../../utils/foodItems';
import { formatCount } from '../../../utils/numbers';
import { formatFoodSummary, formatProtein, joinLabelParts } from '../foodLog/foodLabels';
import type { FoodChoice } from './foodChoices';

interface FoodChoiceRowProps {
  choice: FoodChoice;
  isSelected: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

/** A food in its amount. The row opens the amount, and its button adds or removes the food. */
export function FoodChoiceRow({
  choice: { item, ownFood },
  isSelected,
  onOpen,
  onToggle,
}: FoodChoiceRowProps) {
  const { units } = useAccount();
  const subtitle =
    ownFood?.kind === 'meal' && item.quantity === 1
      ? joinLabelParts([
          formatCount(ownFood.items.length, 'food'),
          formatTotalKcal(item),
          formatProtein(item),
        ])
      : formatFoodSummary(item, units);

  function toggleChoice() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onToggle();
  }

  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      leading={item.recipeId ? <RecipePicture pictureId={item.pictureId} size={44} /> : undefined}
      trailing={ownFood?.isStarred ? <Icon name="star" size={14} tone="amber" /> : null}
      onPress={onOpen}
      control={
        <IconButton
          icon={isSelected ? 'checkmark' : 'add'}
          label={`${isSelected ? 'Remove' : 'Add'} ${item.name}`}
          variant={isSelected ? 'filled' : 'tinted'}
          tone="primary"
          size={30}
          onPress={toggleChoice}
        />
      }
    />
  );
}
