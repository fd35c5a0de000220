import { StyleSheet } from 'react-native';

import type { DislikeMatch } from '../../api/generated';
import { AppText, Button, Icon, Row, SkeletonRows, Stack } from '../../components';
import { useDislikeMatches } from '../../hooks/nutrition/useRecipes';
import { formatIngredientName } from '../../utils/ingredientAmounts';
import { formatCount } from '../../utils/numbers';

type FoodMatch = DislikeMatch['foods'][number];

const MAX_LISTED_NAME_COUNT = 8;

function describeMatch({ isRecognized, ingredientNames, recipeCount }: FoodMatch): string {
  if (recipeCount === 0) {
    return isRecognized
      ? 'No recipe has it now. Any that adds it is left out.'
      : 'Matches nothing. Check the spelling, or name the ingredient.';
  }
  const hiddenCount = ingredientNames.length - MAX_LISTED_NAME_COUNT;
  const names = ingredientNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const summary = `Leaves out ${formatCount(recipeCount, 'recipe')}`;
  return `${summary}${names && ` with ${names}`}${hiddenCount > 0 ? ` and ${hiddenCount} more` : ''}.`;
}

function MatchRow({ match }: { match: FoodMatch }) {
  const isUnderstood = match.isRecognized || match.recipeCount > 0;
  return (
    <Row align="flex-start" accessible>
      <Icon
        name={isUnderstood ? 'checkmark-circle' : 'help-circle'}
        size={19}
        tone={isUnderstood ? 'primary' : 'amber'}
      />
      <Stack gap={1} style={styles.text}>
        <AppText variant="label">{formatIngredientName(match.name)}</AppText>
        <AppText variant="caption" tone={isUnderstood ? 'muted' : 'amber'}>
          {describeMatch(match)}
        </AppText>
      </Stack>
    </Row>
  );
}

/** The ingredients and recipes that each of `entries` excludes. */
export function DislikeMatches({ entries }: { entries: string[] }) {
  const { data, isFetching, refetch } = useDislikeMatches(entries);
  if (!data && isFetching) return <SkeletonRows rowCount={1} />;
  if (!data) {
    return (
      <Row>
        <AppText variant="caption" tone="muted" style={styles.text}>
          {"We couldn't check what these leave out."}
        </AppText>
        <Button label="Retry" variant="text" size="small" onPress={() => void refetch()} />
      </Row>
    );
  }
  const matches = data.flatMap(({ entry, foods }) =>
    foods.length > 0 ? foods : { name: entry, isRecognized: false, ingredientNames: [], recipeCount: 0 },
  );
  return (
    <Stack aria-live="polite">
      {matches.map((match, index) => (
        <MatchRow key={index} match={match} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
