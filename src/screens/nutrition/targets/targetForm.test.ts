import { targetSchema } from './targetForm';

test('macros more than 5% from the calories are refused with their total', () => {
  const { error } = targetSchema.safeParse({ kcal: '1200', proteinG: '250', carbsG: '0', fatG: '50' });

  expect(error.issues).toMatchObject([
    { path: ['kcal'], message: 'These macros add up to 1,450 kcal. Keep the two within 5%.' },
  ]);
});
