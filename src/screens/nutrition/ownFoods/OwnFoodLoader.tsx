import { useState, type ReactNode } from 'react';

import type { OwnFood } from '../../../api/generated';
import { EmptyState, Screen } from '../../../components';
import { useOwnFoods } from '../../../hooks/nutrition/useOwnFoods';

interface OwnFoodLoaderProps {
  /** Undefined for a new food. */
  ownFoodId: string | undefined;
  children: (food: OwnFood | undefined) => ReactNode;
}

/** Passes `children` the latest copy of an own food. An open editor keeps its food when that is deleted. */
export function OwnFoodLoader({ ownFoodId, children }: OwnFoodLoaderProps) {
  const latestFood = useOwnFoods().ownFoods.find(({ id }) => id === ownFoodId);
  const [initialFood] = useState(latestFood);
  const food = latestFood ?? initialFood;
  if (food || !ownFoodId) return children(food);
  return (
    <Screen>
      <EmptyState
        icon="trash"
        tone="muted"
        title="This food was deleted"
        message="Go back to see your other foods."
      />
    </Screen>
  );
}
