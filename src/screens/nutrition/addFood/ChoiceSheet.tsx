import type { OwnFood } from '../../../api/generated';
import { Button, Row, Sheet, showToast } from '../../../components';
import { AmountForm } from '../foodLog/AmountForm';
import { StarButton } from '../foodLog/StarButton';
import { isWithinLimits, type FoodChoice } from './foodChoices';

interface ChoiceSheetProps {
  /** The sheet is closed while this is null. */
  choice: FoodChoice | null;
  submitLabel: string;
  onSubmit: (choice: FoodChoice) => void;
  onEditOwnFood?: (food: OwnFood) => void;
  onClose: () => void;
}

/** Sets the amount of a food, stars it, or opens its editor. */
export function ChoiceSheet({ choice, submitLabel, onSubmit, onEditOwnFood, onClose }: ChoiceSheetProps) {
  const ownFood = choice?.ownFood;
  const isDish = ownFood?.kind === 'meal' || ownFood?.kind === 'recipe';

  function submitChoice(measuredChoice: FoodChoice) {
    if (!isWithinLimits(measuredChoice))
      return showToast('That is too much to log at once.', { isError: true });
    onSubmit(measuredChoice);
    onClose();
  }

  return (
    <Sheet
      title={choice?.item.name ?? ''}
      subtitle={isDish ? ownFood.items.map(({ name }) => name).join(' · ') : choice?.credit}
      isVisible={choice !== null}
      onClose={onClose}
    >
      {choice && (
        <>
          <AmountForm
            key={choice.key}
            item={choice.item}
            portions={choice.portions}
            hint={choice.hasAlcohol ? 'The calories from alcohol are counted as carbs.' : undefined}
            submitLabel={submitLabel}
            onSubmit={(item) => submitChoice({ ...choice, item })}
          />
          <Row justify="space-evenly">
            {isWithinLimits(choice) && (
              <StarButton item={choice.item} portions={choice.portions} ownFoodId={ownFood?.id} />
            )}
            {onEditOwnFood && ownFood && ownFood.kind !== 'favorite' && (
              <Button
                label={`Edit ${ownFood.kind}`}
                icon="create-outline"
                variant="text"
                onPress={() => {
                  onClose();
                  onEditOwnFood(ownFood);
                }}
              />
            )}
          </Row>
        </>
      )}
    </Sheet>
  );
}
