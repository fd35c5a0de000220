import { screen } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { clearWorkoutDrafts, storeWorkoutDraft } from '../../stores/workoutDrafts';
import { UnsavedSessionBanner } from './UnsavedSessionBanner';

beforeEach(clearWorkoutDrafts);

function renderBanner({ date, idleHours = 0, accountId = createMember().id }) {
  const lastActiveAtMs = Date.now() - idleHours * 3_600_000;
  storeWorkoutDraft(accountId, 'content-1', { date, lastActiveAtMs, exercises: [] });
  return renderWithProviders(<UnsavedSessionBanner />);
}

test("reopens yesterday's draft without overriding its date", async () => {
  const { user, onNavigate } = await renderBanner({ date: '2027-01-10' });

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(onNavigate).toHaveBeenCalledWith('Player', { contentId: 'content-1' });
});

test.each([
  ["today's draft", { date: '2027-01-11' }],
  ['an abandoned draft without sets', { date: '2027-01-10', idleHours: 14 }],
  ["another account's draft", { date: '2027-01-10', accountId: 'other' }],
])('ignores %s', async (_, draft) => {
  await renderBanner(draft);

  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
