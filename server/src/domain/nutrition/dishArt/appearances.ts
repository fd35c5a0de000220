import type { CarrierName } from './carriers.js';
import type { ShapeName } from './pieces.js';
import type { Colors } from './svg.js';
import type { TextureName } from './textures.js';

/**
 * - `protein`, `piece`, `fruit`: laid out in piles, or mixed. Fruit also colors a drink.
 * - `garnish`: sprinkled over the dish. `wedge`: set at its edge. `drizzle`: a line across it.
 * - `base`: fills the vessel. `sauce`: surrounds the pieces. `tint`: colors a sauce, a base or a drink.
 * - `carrier`: holds the other foods.
 */
export type Appearance = { colors: Colors } & (
  | { role: 'protein' | 'piece' | 'fruit' | 'garnish' | 'wedge'; shape: ShapeName }
  | { role: 'base' | 'sauce'; texture: TextureName }
  | { role: 'carrier'; carrier: CarrierName }
  | { role: 'drizzle' | 'tint' }
);

const defineShaped =
  (role: 'protein' | 'piece' | 'fruit' | 'garnish' | 'wedge') =>
  (shape: ShapeName, ...colors: Colors): Appearance => ({ role, shape, colors });
const asProtein = defineShaped('protein');
const asPiece = defineShaped('piece');
const asFruit = defineShaped('fruit');
const asGarnish = defineShaped('garnish');
const asWedge = defineShaped('wedge');
const asBase = (texture: TextureName, ...colors: Colors): Appearance => ({ role: 'base', texture, colors });
const asSauce = (...colors: Colors): Appearance => ({ role: 'sauce', texture: 'broth', colors });
const asCarrier = (carrier: CarrierName, ...colors: Colors): Appearance => ({
  role: 'carrier',
  carrier,
  colors,
});
const asDrizzle = (...colors: Colors): Appearance => ({ role: 'drizzle', colors });
const asTint = (...colors: Colors): Appearance => ({ role: 'tint', colors });

/**
 * How a food looks when served; null for one that is not visible. A key lists alternatives, each of which
 * matches a name that has all of its words. The first matching key wins, so narrower keys come first.
 */
export const APPEARANCES: Record<string, Appearance | null> = {
  // Seasonings and liquids, whose names often contain another food.
  'cocoa, cacao, chocolate, coffee, espresso': asTint('#8a5636', '#5a3220'),
  'curry, turmeric, masala': asTint('#f3b23c', '#dd8a1c'),
  'paprika, chili powder, cayenne, chili flake': asGarnish('fleck', '#d9502a', '#a8301a'),
  'cinnamon, nutmeg': asGarnish('fleck', '#b9773f', '#8f5226'),
  'oregano, thyme, rosemary, dill, chive, herb': asGarnish('fleck', '#4c9a3c', '#2a6a2c'),
  'balsamic, soy sauce, teriyaki, hoisin, barbecue': asDrizzle('#7a4424', '#4a2412'),
  'broth, stock, bouillon, dashi': asSauce('#f3cf7a', '#d9a344'),
  'coconut milk, coconut cream': asSauce('#fff8ea', '#f0e0c0'),
  'chickpea flour': asBase('cream', '#f5cf6e', '#e0a93e'),
  'oil, vinegar, powder, flour, starch, salt, black pepper, ground pepper, spice, extract, water, milk, juice, wine, sugar, garlic, ginger, cumin, tamari, miso, yeast, soda, fish sauce, zest':
    null,
  'peanut butter, almond butter, nut butter, cashew butter': asDrizzle('#dba55e', '#b97a35'),
  'tahini, mayonnaise, ranch, dressing': asDrizzle('#f8ecd0', '#dcc79a'),
  'honey, syrup, agave': asDrizzle('#f7c04e', '#d98e1c'),
  mustard: asDrizzle('#f0cd52', '#cf9f22'),
  'sriracha, ketchup, hot sauce, harissa, jam': asDrizzle('#f0562e', '#c22c14'),
  'pesto, chimichurri': asDrizzle('#7fb544', '#4b8a2c'),
  'crushed tomato, canned tomato, tomato sauce, tomato paste, tomato puree, passata, marinara': asSauce(
    '#dc5c2c',
    '#b5381a',
  ),
  salsa: asPiece('dice', '#ee6440', '#c22f1b'),
  hummus: asPiece('dollop', '#f0d9a4', '#d2b074'),
  guacamole: asPiece('dollop', '#b9d668', '#84ab40'),

  // Carriers and bases.
  'rice cake, cracker, crispbread': asCarrier('riceCake', '#fbf3de', '#dcc596'),
  'wrap, flour tortilla, lavash': asCarrier('wrap', '#eed5a2', '#cfa667'),
  'tortilla, taco': asCarrier('tortilla', '#f7d97c', '#dfae48'),
  'pita, naan, flatbread': asCarrier('pita', '#ecce98', '#c9975a'),
  'bread, toast, bagel, bun, roll, muffin, baguette, sourdough': asCarrier('toast', '#e9c488', '#a9672e'),
  'soba, buckwheat noodle': asBase('noodles', '#cdb291', '#977a5a'),
  'rice noodle, vermicelli, udon': asBase('noodles', '#fffaee', '#dccdaa'),
  'pasta, spaghetti, linguine, noodle, penne, macaroni, fusilli, ramen': asBase(
    'noodles',
    '#f3d38e',
    '#cb9c50',
  ),
  'brown rice, wild rice, barley, farro': asBase('rice', '#f6e9cf', '#cfb382'),
  'rice, orzo': asBase('rice', '#fffdf5', '#ddd3bd'),
  'quinoa, couscous, millet, bulgur, polenta': asBase('granules', '#f8e6b4', '#d3b474'),
  'red lentil, split pea': asBase('lentils', '#f5ac4a', '#dd8226'),
  lentil: asBase('lentils', '#a3925a', '#6b5c34'),
  'oat, oatmeal': asBase('oats', '#fbf0d8', '#e6cfa2'),
  'granola, muesli, cereal': asPiece('crumble', '#e3b778', '#b57b3c'),
  popcorn: asPiece('puff', '#fff8e2', '#e9c88a'),
  'yogurt, yoghurt, skyr, kefir, quark, cream': asBase('cream', '#ffffff', '#f3ecdf'),
  'cottage cheese, ricotta': asBase('curds', '#ffffff', '#ebe2cf'),

  // Proteins.
  'egg white': asProtein('curd', '#fff0b4', '#f0cb62'),
  egg: asProtein('boiledEgg', '#fffdf6', '#ecdfc4'),
  'smoked salmon, lox': asProtein('ribbon', '#fb9068', '#e2603c'),
  'salmon, trout': asProtein('fillet', '#f58a55', '#c4562a'),
  'tuna, sardine, mackerel, crab': asProtein('flake', '#f6e0c4', '#cfa680'),
  'shrimp, prawn, lobster, crustacean': asProtein('shrimp', '#ffd3b8', '#f2703f'),
  'cod, tilapia, haddock, halibut, bass, fish': asProtein('fillet', '#fbeed6', '#d6a562'),
  'ham, bacon, prosciutto, salami': asProtein('ribbon', '#f4aaa0', '#d77a72'),
  'sliced turkey, deli': asProtein('ribbon', '#f8d9c2', '#d9a684'),
  'sausage, chorizo, pepperoni': asProtein('coin', '#c46a48', '#8a3c22'),
  'ground turkey, ground chicken, ground pork': asProtein('crumble', '#d29a5c', '#a0642e'),
  'ground beef, ground lamb, mince, minced beef': asProtein('crumble', '#9a6240', '#613620'),
  'textured protein': asProtein('crumble', '#c27c40', '#8f4c20'),
  'beef, steak, lamb, venison, bison': asProtein('slice', '#d98a78', '#74401f'),
  'pork, veal': asProtein('slice', '#f2cdb4', '#b56e36'),
  'chicken, turkey, duck': asProtein('slice', '#f7e3c0', '#cf8a3e'),
  seitan: asProtein('slice', '#cf9c62', '#8a5228'),
  tempeh: asProtein('slice', '#e5b56e', '#a9642a'),
  'silken tofu, paneer': asProtein('cube', '#fffbee', '#e6d9b8'),
  'tofu, halloumi': asProtein('cube', '#f3cd82', '#c9883a'),
  'feta, goat cheese, blue cheese': asGarnish('crumble', '#ffffff', '#e8e0cc'),
  'mozzarella, burrata': asPiece('coin', '#ffffff', '#f0e9d8'),
  'parmesan, pecorino': asGarnish('seed', '#fff8dc', '#f0dc9e'),
  'cheddar, cheese': asGarnish('strip', '#ffd873', '#f2ab2e'),

  // Legumes and vegetables.
  'green bean, snap bean, snap pea, snow pea, celery': asPiece('stick', '#82c058', '#44873a'),
  'edamame, fava, soybean': asPiece('bean', '#b9e281', '#6fb23e'),
  'chickpea, garbanzo': asPiece('sphere', '#ecc47c', '#c48f42'),
  'lupini, lupin': asPiece('sphere', '#f9df86', '#e0b23e'),
  'black bean': asPiece('bean', '#6a5560', '#2c1f28'),
  'kidney bean, pinto, red bean': asPiece('bean', '#b04d40', '#6a1c1a'),
  'bean, cannellini': asPiece('bean', '#fdf0d2', '#e6c88e'),
  pea: asPiece('pea', '#a5d862', '#5aa334'),
  corn: asPiece('pea', '#ffe680', '#f0b91e'),
  'sweet potato, yam': asPiece('chunk', '#f9a048', '#c9611e'),
  'pumpkin seed, pepita, pistachio': asGarnish('seed', '#9ab85e', '#5c7d36'),
  'zucchini, courgette': asPiece('disc', '#f0eeb4', '#4a8a3a'),
  'squash, pumpkin': asPiece('cube', '#fbb544', '#dd8420'),
  'potato, parsnip, turnip, gnocchi': asPiece('chunk', '#f8dc92', '#cf9440'),
  broccoli: asPiece('floret', '#5aa648', '#2e7335'),
  cauliflower: asPiece('floret', '#fffaea', '#e2c48c'),
  'brussels sprout': asPiece('sprout', '#cfe28a', '#55913a'),
  asparagus: asPiece('spear', '#8cc45c', '#4b8c38'),
  'bok choy, pak choi, leek': asPiece('stalk', '#e2f0c2', '#35853c'),
  'red cabbage, red onion': asPiece('strip', '#cf8ccc', '#7b2d80'),
  'cabbage, slaw, fennel, sprout': asPiece('strip', '#f0f7d4', '#b4d284'),
  'lettuce, romaine, salad': asPiece('leaf', '#a5d66c', '#62ab48'),
  'spinach, kale, arugula, rocket, chard, green leaf, collard, watercress': asPiece(
    'leaf',
    '#5cab48',
    '#2f7a38',
  ),
  'scallion, spring onion, green onion, jalapeno': asGarnish('ring', '#e4f4c4', '#5aa83e'),
  'onion, shallot': null,
  tomato: asPiece('tomato', '#f4794f', '#d9301f'),
  'pepper, capsicum, chili': asPiece('strip', '#ff8a5c', '#dc3a22'),
  cucumber: asPiece('disc', '#e4f3c6', '#3f8a3b'),
  radish: asPiece('disc', '#fff6f4', '#dc3d62'),
  'eggplant, aubergine': asPiece('disc', '#ecd69a', '#4c2a52'),
  carrot: asPiece('coin', '#ffa544', '#ea761a'),
  'beet, beetroot': asPiece('cube', '#b02c5e', '#741640'),
  mushroom: asPiece('mushroom', '#e9d2b0', '#96683e'),
  'olive, caper': asGarnish('ring', '#6a5560', '#2e2229'),
  avocado: asPiece('crescent', '#dbe98a', '#5f9a36'),
  'parsley, cilantro, coriander, basil, mint': asGarnish('herb', '#8fd06a', '#35893a'),

  // Fruit, nuts and seeds.
  lemon: asWedge('wedge', '#fbe36b', '#f2c80f'),
  lime: asWedge('wedge', '#c9e476', '#5ea332'),
  'orange, mandarin, clementine, tangerine, grapefruit': asFruit('wheel', '#ffab38', '#f2821a'),
  'banana, plantain': asFruit('disc', '#fdf0bd', '#e7cc82'),
  kiwi: asFruit('disc', '#aed45a', '#6c8a30'),
  strawberry: asFruit('strawberry', '#fb7f78', '#e02c3c'),
  'raspberry, pomegranate': asFruit('raspberry', '#f56c86', '#c81e4a'),
  blackberry: asFruit('raspberry', '#6a4a82', '#33203f'),
  'cherry, cranberry, grape': asFruit('berry', '#c9324e', '#82122e'),
  'blueberry, berry': asFruit('berry', '#6478c4', '#3a3c8c'),
  'mango, papaya, cantaloupe': asFruit('cube', '#ffc640', '#f59c16'),
  pineapple: asFruit('chunk', '#ffe878', '#f0be2c'),
  'watermelon, melon': asFruit('cube', '#ff8080', '#e8505a'),
  apple: asFruit('crescent', '#fdf1c8', '#d43a32'),
  pear: asFruit('crescent', '#fbf5d2', '#a9b846'),
  'peach, nectarine, apricot, plum': asFruit('crescent', '#ffc25c', '#e8603a'),
  'date, raisin, prune, fig': asFruit('bean', '#96582e', '#5c2e18'),
  'chia, poppy, flax, flaxseed': asGarnish('fleck', '#6a625e', '#2e2a2a'),
  'hemp, sesame, coconut': asGarnish('fleck', '#fff8e0', '#d8cc98'),
  'walnut, pecan': asGarnish('crumble', '#cf9c5e', '#96602e'),
  'cashew, peanut, macadamia': asGarnish('bean', '#fbe9c0', '#dfb878'),
  'almond, hazelnut, nut': asGarnish('nut', '#d79a5a', '#a5622c'),
  seed: asGarnish('seed', '#f0deb0', '#c4a468'),
  'butter, ghee, margarine': null,
};

/** For a food that no key matches. */
export const FALLBACK_APPEARANCES = {
  protein: asProtein('chunk', '#e6b980', '#b3722f'),
  vegetable: asPiece('chunk', '#a9d472', '#5c9e42'),
  grain: asBase('granules', '#f6e6be', '#cfb382'),
  bread: asCarrier('toast', '#e9c488', '#a9672e'),
  other: asPiece('cube', '#f3d596', '#d3a458'),
};
