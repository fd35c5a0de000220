import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { sharpPictureRenderer } from '../src/adapters/pictureRenderer.js';
import { readStarterRecipes } from '../src/db/nutritionData.js';
import { illustrateRecipe } from '../src/domain/nutrition/dishArt/illustrateRecipe.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots/recipes');
const COLUMN_COUNT = 6;
const ROW_COUNT = 4;
const PICTURE_PIXELS = 300;
const CELL_HEIGHT = PICTURE_PIXELS + 28;

type StarterRecipe = Awaited<ReturnType<typeof readStarterRecipes>>[number];

let renderingMs = 0;

async function renderCell(recipe: StarterRecipe, index: number) {
  const left = (index % COLUMN_COUNT) * PICTURE_PIXELS;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const startMs = performance.now();
  const picture = await sharpPictureRenderer.renderSvg(illustrateRecipe(recipe));
  renderingMs += performance.now() - startMs;
  const caption = `<svg width="${PICTURE_PIXELS}" height="24"><text x="50%" y="16" text-anchor="middle" font-family="sans-serif" font-size="13" fill="white">${recipe.title.replaceAll('&', '&amp;')}</text></svg>`;
  return [
    { input: await sharp(picture).resize(PICTURE_PIXELS).png().toBuffer(), left, top },
    { input: Buffer.from(caption), left, top: top + PICTURE_PIXELS },
  ];
}

// The first argument is a regular expression that selects titles.
const titlePattern = new RegExp(process.argv[2] ?? '', 'i');
const recipes = (await readStarterRecipes()).filter(({ title }) => titlePattern.test(title));
const cellCount = COLUMN_COUNT * ROW_COUNT;
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (let sheetIndex = 0; sheetIndex * cellCount < recipes.length; sheetIndex++) {
  const layers = [];
  for (const [index, recipe] of recipes
    .slice(sheetIndex * cellCount, (sheetIndex + 1) * cellCount)
    .entries()) {
    layers.push(...(await renderCell(recipe, index)));
  }
  const size = { width: COLUMN_COUNT * PICTURE_PIXELS, height: ROW_COUNT * CELL_HEIGHT };
  await sharp({ create: { ...size, channels: 3, background: '#141a24' } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, `sheet-${sheetIndex + 1}.png`));
}
console.log(
  `Wrote ${recipes.length} pictures to ${OUTPUT_DIRECTORY}, at ${Math.round(renderingMs / recipes.length)} ms each.`,
);
