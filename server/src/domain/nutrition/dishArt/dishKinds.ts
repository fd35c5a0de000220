import { filterFoods, type Food, listPieceFoods } from './foods.js';

/** The first match wins. */
const TITLE_PATTERNS = [
  ['sweetBowl', /(smoothie|acai|yogurt) bowl/],
  ['glass', /shake\b|smoothie|lassi|latte\b|juice$/],
  ['jar', /overnight|parfait|pudding|mousse|\bjar\b|(protein|yogurt|fruit) cup/],
  ['frittata', /frittata|omelet|quiche|spanish tortilla|savou?ry.*pancake|pizza/],
  ['pancakes', /pancake|waffle|crepe/],
  ['skewers', /skewer|kebab|kabob|satay/],
  ['openCarriers', /toast\b|lettuce (cup|wrap)|egg (bite|muffin|cup)|tostada/],
  ['bites', /\b(bites|balls|truffles|cookies)\b/],
  ['composedBowl', /\bbowl\b/],
  ['wrap', /\bwraps?\b|burrito/],
  ['tacos', /taco|fajita|\bpitas?\b|gyro|quesadilla/],
  ['sandwich', /sandwich|burger|panini|\bmelt\b/],
  ['skillet', /skillet|hash\b|shakshuka|keema|paella/],
  ['trayBake', /sheet.pan|tray ?bake/],
  ['soup', /soup|stew|chowder|ramen|\b(pho|dh?al|pot)\b|curry|(?<!sweet )chill?i(?! lime)/],
  ['tossedBowl', /fried rice|risotto|pilaf|breakfast rice|congee|(chickpea|lentil|quinoa|bean|pasta) salad/],
  ['composedBowl', /salad/],
  ['dip', /^hummus|\bdip\b|with (almond|peanut|nut) butter$/],
] as const;

export type DishKind = (typeof TITLE_PATTERNS)[number][0] | 'pasta' | 'composedPlate';

function inferKindFromFoods(foods: Food[]): DishKind {
  const pieces = listPieceFoods(foods);
  const textures = filterFoods(foods, 'base').map(({ texture }) => texture);
  const hasOnlyFruit = pieces.every(({ role }) => role === 'fruit');
  const [carrier] = filterFoods(foods, 'carrier');
  if (carrier) return carrier.carrier === 'wrap' ? 'wrap' : 'openCarriers';
  if (textures.includes('noodles')) return 'pasta';
  if (textures.length > 0 && hasOnlyFruit) return 'sweetBowl';
  if (filterFoods(foods, 'sauce').length > 0) return 'soup';
  if (pieces.length === 0) return 'sweetBowl';
  if (textures.length === 0 && pieces.length === 1 && pieces[0]?.role === 'piece') return 'tossedBowl';
  return 'composedPlate';
}

/** The title decides where it names a kind of dish, and otherwise the foods do. `title` is in lowercase. */
export function chooseDishKind(title: string, foods: Food[]): DishKind {
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? inferKindFromFoods(foods);
}
