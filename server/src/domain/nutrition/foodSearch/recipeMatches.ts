import { memoize } from '../../memoize.js';
import { extractStems } from '../../words.js';

/** With at most this many recipes ahead of it, the best food is always in the first three results. */
const MAX_LEADING_COUNT = 2;
const MAX_MATCH_COUNT = 8;

const extractTitleStems = memoize(extractStems);

/**
 * The recipes whose title has every word of one of `phrases`, the last possibly unfinished. A recipe leads
 * when the phrase is at least half of its title or names the dish: "chili", but not "bean", for "Smoky bean chili".
 */
export function matchRecipes<Recipe extends { title: string }>(recipes: Recipe[], phrases: string[][]) {
  const matches = recipes.flatMap((recipe) => {
    const titleStems = extractTitleStems(recipe.title);
    const phrase = phrases.find((stems) =>
      stems.every((stem, index) =>
        titleStems.some((titleStem) =>
          index === stems.length - 1 ? titleStem.startsWith(stem) : titleStem === stem,
        ),
      ),
    );
    if (!phrase?.length) return [];
    const dishStem = extractTitleStems(recipe.title.split(/ (?:with|on|in) /i)[0] ?? '').at(-1) ?? '';
    const coverage = phrase.length / titleStems.length;
    return { recipe, coverage, isNamed: coverage >= 0.5 || phrase.includes(dishStem) };
  });
  matches.sort(
    (left, right) => Number(right.isNamed) - Number(left.isNamed) || right.coverage - left.coverage,
  );
  const leadingCount = Math.min(matches.filter(({ isNamed }) => isNamed).length, MAX_LEADING_COUNT);
  const matchedRecipes = matches.map(({ recipe }) => recipe);
  return {
    leading: matchedRecipes.slice(0, leadingCount),
    trailing: matchedRecipes.slice(leadingCount, MAX_MATCH_COUNT),
  };
}
