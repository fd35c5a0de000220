import { AppText, IconButton, ListRow, RowGroup, Screen, SectionHeader } from '../../../components';
import { rateRecipe, useRatedRecipes } from '../../../hooks/nutrition/useCooking';
import { RATING_STYLES } from '../shared/cookingLabels';
import { CookingPreferencesFields } from './CookingPreferencesFields';

export function CookingPreferencesScreen() {
  return (
    <Screen>
      <AppText tone="muted">
        Your dinners follow your household straight away. The rest shapes your next plan.
      </AppText>
      <CookingPreferencesFields />
      <RatedRecipes />
    </Screen>
  );
}

function RatedRecipes() {
  const { data: recipes } = useRatedRecipes();
  if (!recipes?.length) return null;
  return (
    <>
      <SectionHeader title="Recipes you rated" />
      <RowGroup>
        {recipes.map((recipe) => {
          const { label, icon, tone } = RATING_STYLES[recipe.rating];
          return (
            <ListRow
              key={recipe.recipeId}
              title={recipe.title}
              subtitle={label}
              icon={icon}
              iconTone={tone}
              control={
                <IconButton
                  icon="close"
                  label={`Clear your rating of ${recipe.title}`}
                  variant="plain"
                  tone="muted"
                  size={28}
                  onPress={() => void rateRecipe(recipe, null)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
