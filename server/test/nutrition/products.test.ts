import { beforeEach, describe, expect, test } from 'vitest';
import { getFoodIndex } from '../../src/db/foodCatalog.js';
import { products } from '../../src/db/schema/foods.js';
import { importProducts } from '../../src/services/nutrition/productImport.js';
import { startTestServer } from '../support/testServer.js';

const [{ context, createMember }] = await Promise.all([startTestServer(), getFoodIndex()]);
const member = await createMember();

const ROW = {
  code: '0049000028911',
  product_name: 'Oat crunch bar',
  brands: 'Zelmora, Zelmora Foods',
  serving_quantity: '40',
  unique_scans_n: '',
  'energy-kcal_100g': '410',
  energy_100g: '',
  fat_100g: '10',
  carbohydrates_100g: '60',
  fiber_100g: '5',
  proteins_100g: '20',
  alcohol_100g: '',
};
const HEADER = Object.keys(ROW).join('\t');

const importRows = (...overrides) =>
  importProducts(context, [
    HEADER,
    ...overrides.map((fields) => Object.values({ ...ROW, ...fields }).join('\t')),
  ]);
const findProduct = async (barcode = ROW.code) =>
  (await member.api.get(`/products/${barcode}`).expect(200)).body.product;
const searchFoods = async (search) =>
  (await member.api.get('/food-search').query({ search }).expect(200)).body.results;

beforeEach(() => context.db.delete(products));

describe('importProducts', () => {
  test('changes nothing on a second run', async () => {
    await importRows({});

    expect(await importRows({})).toEqual({ acceptedCount: 1, changedCount: 0, skipped: {} });
  });

  test('updates a product that changed', async () => {
    await importRows({});

    await importRows({ product_name: 'Oat bar' });

    expect((await findProduct()).name).toBe('Oat bar');
  });

  test('keeps the last row when two forms of a code are in one file', async () => {
    await importRows({}, { code: '049000028911', product_name: 'Oat bar' });

    expect((await findProduct()).name).toBe('Oat bar');
  });

  test.each([
    ['invalid barcode', { code: '4.9E+10' }],
    ['no name', { product_name: ' ' }],
    ['missing or non-numeric macros', { fat_100g: '' }],
    ['impossible macros', { carbohydrates_100g: '90' }],
    ['energy disagrees with macros', { 'energy-kcal_100g': '41' }],
    ['wrong column count', { product_name: 'Oat\tbar' }],
  ])('skips and counts a row with the problem "%s"', async (reason, fields) => {
    expect(await importRows({}, fields)).toMatchObject({
      acceptedCount: 1,
      skipped: { [reason]: { rowCount: 1, firstLineNumber: 3 } },
    });
  });

  test('keeps an unbalanced quote and drops control characters in a name', async () => {
    await importRows({ product_name: '"12 inch\0pizza' });

    expect((await findProduct()).name).toBe('"12 inch pizza');
  });

  test('counts the calories of alcohol by volume', async () => {
    await importRows({
      proteins_100g: 0,
      carbohydrates_100g: 0,
      fat_100g: 0,
      alcohol_100g: 40,
      'energy-kcal_100g': 222,
      serving_quantity: 100,
    });

    expect(await findProduct()).toMatchObject({ hasAlcohol: true, serving: { kcal: 221 } });
  });

  test('names the expected format when the header is not tab-separated', async () => {
    await expect(importProducts(context, [HEADER.replaceAll('\t', ';')])).rejects.toThrow(/tab-separated/);
  });
});

describe('findProduct', () => {
  test('finds an EAN-13 product by its UPC-A code, in its serving', async () => {
    await importRows({});

    expect(await findProduct('049000028911')).toMatchObject({
      brand: 'Zelmora',
      serving: { label: '1 serving', grams: 40, kcal: 164, fiberG: 2 },
    });
  });

  test('returns null for an unknown code', async () => {
    expect(await findProduct()).toBeNull();
  });
});

describe('searchLoggableFoods', () => {
  test('puts a product first when only it has the brand', async () => {
    await importRows({});

    expect((await searchFoods('zelmora oat bar'))[0]).toMatchObject({ source: 'product', id: ROW.code });
  });

  test('puts an everyday food before a product of the same name', async () => {
    await importRows({ product_name: 'Banana' });

    const sources = (await searchFoods('banana')).map(({ source }) => source);

    expect([sources[0], sources.at(-1)]).toEqual(['everyday', 'product']);
  });

  test('ranks the more scanned product first', async () => {
    await importRows({}, { code: '3017620422003', unique_scans_n: '90' });

    expect((await searchFoods('zelm')).map(({ id }) => id)).toEqual(['3017620422003', ROW.code]);
  });
});
