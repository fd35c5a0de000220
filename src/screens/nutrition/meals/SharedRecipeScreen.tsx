import type { StaticScreenProps } from '@react-navigation/native';

import { Banner, QueryView, Screen, SkeletonCards } from '../../../components';
import { useSharedRecipe } from '../../../hooks/nutrition/useSharedRecipe';
import { useAccount } from '../../../hooks/useAccount';
import { describeConflicts } from '../../recipeConflicts';
import { DishHero } from './MealHero';
import { RecipeCards } from './RecipeInstructions';

/** A recipe that is attached to a message in the thread of `memberId`. */
export function SharedRecipeScreen({ route }: StaticScreenProps<{ memberId: string; recipeId: string }>) {
  const { member } = useAccount();
  const query = useSharedRecipe(route.params.memberId, route.params.recipeId);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[220, 96, 260]} />}>
        {(recipe) => (
          <>
            <DishHero
              dish={recipe}
              overline={recipe.prepMinutes ? `Per serving · ${recipe.prepMinutes} min` : 'Per serving'}
            />
            {recipe.conflicts && (
              <Banner
                icon="warning"
                title={member ? 'Has something you avoid:' : 'Has something she avoids:'}
                message={`${describeConflicts(recipe.conflicts)}.`}
              />
            )}
            <RecipeCards recipe={recipe} servings={recipe.yieldServings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
