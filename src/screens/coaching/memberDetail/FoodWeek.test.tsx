import { screen } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMacroTarget } from '../../../../test/factories/coaching';
import { createDaySummary } from '../../../../test/factories/days';
import { createFoodLog } from '../../../../test/factories/nutrition';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FoodWeek } from './FoodWeek';

test('compares each day with the target in effect on that date', async () => {
  const foodLogs = [createFoodLog({ proteinG: 0, carbsG: 400, fatG: 0 })];
  mockApi('get', '/members/:memberId/days', [
    createDaySummary({ date: '2027-01-09', foodLogs, target: createMacroTarget({ kcal: 1500 }) }),
    createDaySummary({ date: '2027-01-10', foodLogs, target: createMacroTarget({ kcal: 1900 }) }),
  ]);

  await renderWithProviders(<FoodWeek memberId={MEMBER_ID} today="2027-01-11" />, { account: createStaff() });

  const expectedHint = 'Jan 9: 1,600 of 1,500. Jan 10: 1,600 of 1,900';
  expect(await screen.findByHintText(expectedHint)).toBeOnTheScreen();
});
