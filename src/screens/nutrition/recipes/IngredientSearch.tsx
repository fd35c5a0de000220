import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Food } from '../../../api/generated';
import {
  AppText,
  Button,
  getOptionLabel,
  ListRow,
  RowGroup,
  SearchField,
  SectionHeader,
  Stack,
} from '../../../components';
import { useCatalogIngredients } from '../../../hooks/nutrition/useRecipes';
import { formatIngredientName } from '../../../utils/ingredientAmounts';
import { scaleMacros } from '../../../utils/macros';
import { AISLE_OPTIONS } from '../groceries/grocerySections';
import { FoodSearchResults } from './FoodSearchResults';
import { PER_UNIT_FRACTION_DIGITS, type IngredientChoice } from './ingredientSchema';

const MAX_CATALOG_MATCH_COUNT = 6;

function toChoice(food: Food): IngredientChoice {
  return {
    name: food.description,
    ndbNumber: food.ndbNumber,
    unit: 'g',
    aisle: 'other',
    macrosPerUnit: scaleMacros(food, 1 / 100, PER_UNIT_FRACTION_DIGITS),
  };
}

/** Searches the ingredient table first, then the USDA foods. */
export function IngredientSearch({
  initialText = '',
  onSelect,
}: {
  initialText?: string;
  onSelect: (choice: IngredientChoice) => void;
}) {
  const [searchText, setSearchText] = useState(initialText);
  const { data: catalog = [] } = useCatalogIngredients();
  const name = searchText.trim();
  const matches = catalog
    .filter((ingredient) => ingredient.name.toLowerCase().includes(name.toLowerCase()))
    .slice(0, MAX_CATALOG_MATCH_COUNT);

  return (
    <Stack style={styles.container}>
      <SearchField label="Search ingredients" value={searchText} onChangeText={setSearchText} />
      {name === '' ? (
        <AppText tone="muted">Pantry ingredients bring their own macros, aisle and allergens.</AppText>
      ) : (
        <>
          <RowGroup variant="plain">
            {matches.map((ingredient) => (
              <ListRow
                key={ingredient.name}
                title={formatIngredientName(ingredient.name)}
                subtitle={getOptionLabel(AISLE_OPTIONS, ingredient.aisle)}
                icon="leaf"
                onPress={() => onSelect(ingredient)}
              />
            ))}
          </RowGroup>
          <Button
            label={`Add “${name}” as typed`}
            variant="secondary"
            size="small"
            onPress={() => onSelect({ name, unit: 'g', aisle: 'other', macrosPerUnit: null })}
          />
          <SectionHeader title="USDA foods" />
          <FoodSearchResults searchText={name} onSelect={(food) => onSelect(toChoice(food))} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { minHeight: 340 } });
