import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { StreakScreen } from './StreakScreen';

test.each([
  ['completed', true, 'Done'],
  ['missed', false, 'Not done'],
  ['missed', true, 'Trained, planned workout not done'],
  ['paused', false, 'Paused'],
  ['paused', true, 'Trained, paused'],
])('a %s day with isTrained %s is labelled "%s"', async (status, isTrained, expectedLabel) => {
  mockApi('get', '/members/:memberId/progress', { streak: { current: 0, best: 5 }, workoutDayCount: 3 });
  mockApi('get', '/members/:memberId/workout-days', [{ date: '2027-01-05', status, isTrained }]);

  await renderWithProviders(<StreakScreen route={{ params: { memberId: 'member' } }} />);

  expect(await screen.findByLabelText(new RegExp(` 5, ${expectedLabel}$`))).toBeOnTheScreen();
});
