import { extractStems } from '../../words.js';

/** Words of a pasted name that do not change which food it is. */
const PREPARATION_STEMS = new Set(
  extractStems(`chopped diced sliced minced grated shredded crumbled cubed halved peeled trimmed rinsed drained beaten
    melted softened finely roughly thinly freshly fresh raw ripe large medium small boneless skinless organic
    rolled baby extra virgin plain uncooked dry clove slice leaf leaves floret heaped level packed`),
);

/** Words of an ingredient table name that a pasted name may leave out. "Soy" is not one, so milk is never soy milk. */
const OPTIONAL_STEMS = new Set(
  extractStems(`gluten free low fat nonfat lean extra firm canned jarred peeled shelled fresh dried pitted fillet
    chunks hearts cheese lettuce medjool smoked white`),
);

const ALIASES: [pastedNames: string, tableName: string][] = [
  ['stock, broth, vegetable stock, veggie stock', 'vegetable broth'],
  ['chicken', 'chicken breast'],
  ['salmon', 'salmon fillet'],
  ['rice, white rice, basmati rice', 'jasmine rice'],
  ['pasta, spaghetti, penne', 'whole-wheat pasta'],
  ['bread', 'whole-wheat bread'],
  ['peas, frozen peas', 'green peas'],
  ['corn, sweetcorn', 'sweet corn'],
  ['lentils', 'green lentils'],
  ['spring onions, green onions', 'scallions'],
  ['red onions, yellow onions, white onions', 'onions'],
  ['red peppers, red bell peppers, yellow peppers', 'bell peppers'],
  ['canned tomatoes, tinned tomatoes, passata', 'crushed tomatoes'],
  ['lemon juice', 'lemons'],
  ['lime juice', 'limes'],
  ['courgettes', 'zucchini'],
  ['prawns', 'peeled shrimp'],
  ['greek yoghurt', 'nonfat Greek yogurt'],
  ['ground cumin', 'cumin'],
  ['ground cinnamon', 'cinnamon'],
];

/** These name a family of foods, and must not match one member through `OPTIONAL_STEMS`. */
const AMBIGUOUS_STEMS = extractStems('cheese beans');

/** The stems that identify the food in a pasted `name`. */
function extractFoodStems(name: string): string[] {
  return extractStems(name).filter((stem) => !PREPARATION_STEMS.has(stem));
}

const createKey = (stems: string[]) => stems.toSorted().join();

const TABLE_NAMES_BY_ALIAS = new Map(
  ALIASES.flatMap(([names, tableName]) =>
    names.split(',').map((name) => [createKey(extractStems(name)), tableName]),
  ),
);

/** What recipes mean by a short name, in the words of the USDA table. */
const USDA_NAMES = new Map(
  Object.entries({
    flour: 'wheat flour white all purpose',
    'all purpose flour': 'wheat flour white all purpose',
    sugar: 'sugars granulated',
    pepper: 'spices pepper black',
    'ground black pepper': 'spices pepper black',
    'sea salt': 'salt table',
    'kosher salt': 'salt table',
    water: 'water tap drinking',
    'soy sauce': 'soy sauce made from wheat shoyu',
    'chicken broth': 'soup stock chicken',
  }).map(([name, usdaName]) => [createKey(extractStems(name)), usdaName]),
);

/** The stems that a USDA description must have to be the food `name`. */
export function listUsdaStems(name: string): string[] {
  const foodStems = extractFoodStems(name);
  const usdaName = USDA_NAMES.get(createKey(foodStems));
  return usdaName ? extractStems(usdaName) : foodStems;
}

/** Holds only the names of the ingredient table, which is fixed. */
const stemsByTableName = new Map<string, string[]>();

function getTableStems(tableName: string): string[] {
  const stems = stemsByTableName.get(tableName) ?? extractStems(tableName);
  stemsByTableName.set(tableName, stems);
  return stems;
}

/** The entry of the ingredient table that `name` means. It finds none rather than a different food. */
export function findTableIngredient<Entry extends { name: string }>(
  name: string,
  entries: Entry[],
): Entry | undefined {
  const foodStems = extractFoodStems(name);
  const key = createKey(foodStems);
  if (foodStems.length === 0 || AMBIGUOUS_STEMS.includes(key)) return undefined;
  const aliasedName = TABLE_NAMES_BY_ALIAS.get(key);
  if (aliasedName) return entries.find((entry) => entry.name === aliasedName);

  const allStems = extractStems(name);
  return entries.find((entry) => {
    const entryStems = getTableStems(entry.name);
    return (
      foodStems.every((stem) => entryStems.includes(stem)) &&
      entryStems.every((stem) => allStems.includes(stem) || OPTIONAL_STEMS.has(stem))
    );
  });
}
