import { screen } from '@testing-library/react-native';

import { createFoodLog } from '../../../../test/factories/nutrition';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FoodDay } from './FoodDay';

test('lists breakfast above a lunch that was ticked first', async () => {
  const foodLogs = [
    createFoodLog({ id: 'lunch', name: 'Lunch bowl', plannedSlot: 'lunch' }),
    createFoodLog({ id: 'breakfast', name: 'Breakfast bowl', plannedSlot: 'breakfast' }),
  ];

  await renderWithProviders(<FoodDay day={{ foodLogs, target: null }} />);

  expect(screen.getAllByText(/ bowl$/).map(({ children }) => children[0])).toEqual([
    'Breakfast bowl',
    'Lunch bowl',
  ]);
});
