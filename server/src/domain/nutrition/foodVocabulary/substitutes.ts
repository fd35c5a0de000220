interface SubstituteRule {
  bases: string[];
  forms: string[];
  /** The families that the form usually belongs to and the compound does not. */
  absentFamilies: string[];
}

const splitNames = (text: string) => text.split(/,\s+/);

const ANIMAL_FLESH = splitNames(
  'meat, red meat, poultry, beef, pork, processed meat, deli meat, cured meat, fish, shellfish',
);

/** Each base followed by each form names a compound without the form's usual source: "almond milk". */
export const SUBSTITUTE_RULES: SubstituteRule[] = [
  {
    bases:
      splitNames(`almond, apple, cashew, cocoa, coconut, hazelnut, hemp, macadamia, nut, oat, pea, peanut, pecan,
      pistachio, plant, rice, seed, sesame, shea, soy, sunflower, tofu, walnut`),
    forms: splitNames('butter, cheese, cream, creamer, milk, yogurt'),
    absentFamilies: splitNames('butter, cheese, cream, dairy, milk, yogurt'),
  },
  {
    bases:
      splitNames(`acorn, almond, arrowroot, buckwheat, carob, cassava, cellophane, chickpea, coconut, corn, cottonseed, glass, lentil, lettuce, millet,
      oat, peanut, potato, quinoa, rice, sesame, sorghum, soy, sunflower, zucchini`),
    forms: splitNames('flour, noodle, pasta, tortilla, wrap'),
    absentFamilies: splitNames('bread, wheat'),
  },
  {
    bases: splitNames('corn, popcorn, rice'),
    forms: splitNames('cake, cracker'),
    absentFamilies: splitNames('cake, wheat'),
  },
  {
    bases: splitNames('chicken, turkey'),
    forms: splitNames('bacon, burger, ham, hot dog, meatball, sausage, steak'),
    absentFamilies: splitNames('beef, pork, red meat'),
  },
  {
    bases: splitNames(
      'bean, cauliflower, cod, crab, fish, halibut, lentil, mushroom, salmon, swordfish, tofu, tuna',
    ),
    forms: splitNames('burger, meat, steak'),
    absentFamilies: splitNames('beef, meat, red meat'),
  },
  {
    bases: splitNames('soy, tempeh, tofu, vegetable'),
    forms: splitNames('bacon, burger, chorizo, hot dog, meatball, sausage'),
    absentFamilies: ANIMAL_FLESH,
  },
  { bases: splitNames('hemp, pea, plant, rice, soy'), forms: ['protein powder'], absentFamilies: ['dairy'] },
];

/** Claims on a label, each with the families that it rules out for the whole name. */
export const FREE_FROM_CLAIMS: [claim: RegExp, absentFamilies: string[]][] = [
  [/gluten[- ]?free|^leavening agents/i, ['gluten', 'wheat']],
  [/dairy[- ]?free|non[- ]?dairy/i, ['dairy']],
  [/egg[- ]?free|eggless/i, ['egg']],
  [/soya?[- ]?free|non[- ]?soy/i, ['soy']],
  [/\bnut[- ]?free/i, ['nut', 'tree nut']],
  [/alcohol[- ]?free|non[- ]?alcoholic/i, ['alcohol']],
  [/meat[- ]?(less|free)|vegetarian|gardenburger|loma linda|morningstar|worthington/i, ANIMAL_FLESH],
  [/vegan|plant[- ]based/i, [...ANIMAL_FLESH, 'dairy', 'egg', 'animal product']],
];
