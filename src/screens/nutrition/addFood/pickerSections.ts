import type { FoodLog, FoodSearch, FoodSource, OwnFood, OwnFoodKind } from '../../../api/generated';
import { createHistoryChoice, createOwnFoodChoice, createResultChoice, type FoodChoice } from './foodChoices';
import { searchChoices } from './ownFoodSearch';

export const PICKER_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'food', label: 'My foods' },
  { value: 'meal', label: 'My meals' },
  { value: 'recipe', label: 'Recipes' },
] as const;

export type PickerFilter = (typeof PICKER_FILTERS)[number]['value'];

export interface PickerSection {
  title: string;
  choices: FoodChoice[];
}

interface PickerInput {
  filter: PickerFilter;
  searchText: string;
  ownFoods: OwnFood[];
  recentFoods: FoodLog[];
  /** The server's results for `searchText`, once they have arrived. */
  search: FoodSearch | undefined;
}

/** Keeps the server's results within reach below the member's own matches. */
const MAX_OWN_MATCH_COUNT = 6;
/** The saved meals above the recent foods. The My meals filter has the rest. */
const MAX_LEADING_MEAL_COUNT = 4;

const FILTER_BY_KIND: Record<OwnFoodKind, PickerFilter> = {
  food: 'food',
  favorite: 'food',
  meal: 'meal',
  recipe: 'recipe',
};
const OWN_TITLES = { all: 'Yours', food: 'My foods', meal: 'My meals', recipe: 'My recipes' };
const RESULT_TITLES: Record<FoodSource, string> = {
  recipe: 'Program recipes',
  everyday: 'Everyday foods',
  product: 'Products',
  ingredient: 'More foods',
};

/** Starred first, then by name. */
function listOwnChoices(ownFoods: OwnFood[]): FoodChoice[] {
  return [...ownFoods]
    .sort(
      (left, right) =>
        Number(right.isStarred) - Number(left.isStarred) ||
        (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1),
    )
    .map(createOwnFoodChoice);
}

/** A logged food that is also an own food appears as that own food, with its current values. */
function listRecentChoices(recentFoods: FoodLog[], ownChoices: FoodChoice[]): FoodChoice[] {
  const ownChoicesByName = new Map(ownChoices.map((choice) => [choice.item.name.toLowerCase(), choice]));
  return recentFoods.map((log) => ownChoicesByName.get(log.name.toLowerCase()) ?? createHistoryChoice(log));
}

function listBrowseSections(ownChoices: FoodChoice[], recentChoices: FoodChoice[]): PickerSection[] {
  const starred = ownChoices.filter(({ ownFood }) => ownFood?.isStarred);
  const meals = ownChoices
    .filter(({ ownFood }) => ownFood?.kind === 'meal' && !ownFood.isStarred)
    .slice(0, MAX_LEADING_MEAL_COUNT);
  const leadingChoices = new Set([...starred, ...meals]);
  const recent = recentChoices.filter((choice) => !leadingChoices.has(choice));
  const shownChoices = new Set([...leadingChoices, ...recent]);
  return [
    { title: 'Starred', choices: starred },
    { title: OWN_TITLES.meal, choices: meals },
    { title: 'Recent', choices: recent },
    { title: 'Saved', choices: ownChoices.filter((choice) => !shownChoices.has(choice)) },
  ];
}

/** One section per source, in the order of each source's best result. Recipes that follow a food stay behind it. */
function listResultSections({ results }: FoodSearch, filter: PickerFilter): PickerSection[] {
  const shownResults = results.filter(({ source }) => filter === 'all' || filter === source);
  const firstFoodIndex = shownResults.findIndex(({ source }) => source !== 'recipe');
  const titles = shownResults.map(({ source }, index) =>
    source === 'recipe' && firstFoodIndex !== -1 && index > firstFoodIndex
      ? 'More recipes'
      : RESULT_TITLES[source],
  );
  return [...new Set(titles)].map((title) => ({
    title,
    choices: shownResults.filter((_, index) => titles[index] === title).map(createResultChoice),
  }));
}

function listAllSections({
  filter,
  searchText,
  ownFoods,
  recentFoods,
  search,
}: PickerInput): PickerSection[] {
  const title = OWN_TITLES[filter];
  const ownChoices = listOwnChoices(
    ownFoods.filter(({ kind }) => filter === 'all' || filter === FILTER_BY_KIND[kind]),
  );
  const recentChoices = filter === 'all' ? listRecentChoices(recentFoods, ownChoices) : [];
  if (searchText === '') {
    return filter === 'all'
      ? listBrowseSections(ownChoices, recentChoices)
      : [{ title, choices: ownChoices }];
  }
  const candidates = [...new Set([...recentChoices, ...ownChoices])];
  const matches = searchChoices(candidates, searchText, search?.correctedQuery ?? null);
  return [
    { title, choices: filter === 'all' ? matches.slice(0, MAX_OWN_MATCH_COUNT) : matches },
    ...(search ? listResultSections(search, filter) : []),
  ];
}

/** The non-empty sections of the food picker: the member's own foods and history, then the server's results. */
export function listPickerSections(input: PickerInput): PickerSection[] {
  return listAllSections(input).filter(({ choices }) => choices.length > 0);
}
