import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { saveHabitValue } from '../../hooks/habits/useHabits';
import { WeighInsScreen } from './WeighInsScreen';

const DATE = '2025-06-05';

async function renderWeighIns(account = createMember()) {
  const { entryRequests } = mockMemberApi({
    habitEntries: [
      createHabitEntry('weight_kg', 70.1, { date: DATE }),
      createHabitEntry('weight_kg', 95.2, { date: DATE, source: 'health' }),
    ],
  });
  const removalRequests = mockApi('post', '/members/:memberId/weigh-in-removals', createNetworkError());
  const { user } = await renderWithProviders(<WeighInsScreen />, { account });
  await screen.findByText('95.2 kg');
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { pressButton, entryRequests, removalRequests };
}

test('removes a synced weigh-in of any date while offline', async () => {
  const { pressButton, removalRequests } = await renderWeighIns();

  await pressButton(/^Remove 95.2 kg/);
  await pressButton('Remove');

  await waitFor(() => expect(removalRequests[0]?.body).toMatchObject({ date: DATE, value: 95.2 }));
  expect(screen.queryByText('95.2 kg')).toBeNull();
  expect(screen.getByText('70.1 kg')).toBeOnTheScreen();
});

test('clears a manual weigh-in', async () => {
  const { pressButton, entryRequests } = await renderWeighIns();

  await pressButton(/^Remove 70.1 kg/);

  await waitFor(() => expect(entryRequests[0]?.body).toMatchObject({ date: DATE, value: null }));
});

test('is read-only for a lapsed member', async () => {
  await renderWeighIns(createMember({ member: { status: 'lapsed' } }));

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('lists an unsent weigh-in of an earlier page once', async () => {
  const createPage = (entry, cursor, nextCursor) => ({
    entries: [entry],
    cursor,
    nextCursor,
    startingWeight: null,
  });
  mockApi('get', '/members/:memberId/weight-entries', ({ query: { cursor } }) =>
    cursor
      ? createPage(createHabitEntry('weight_kg', 72, { date: '2025-01-01' }), cursor, null)
      : createPage(createHabitEntry('weight_kg', 70.1, { date: DATE }), null, DATE),
  );
  mockApi('put', '/members/:memberId/habit-entries', createNetworkError());
  await renderWithProviders(<WeighInsScreen />);
  fireEvent(await screen.findByText('70.1 kg'), 'endReached');
  await screen.findByText('72 kg');

  await act(() => saveHabitValue('weight_kg', '2025-01-01', 71.5));

  expect(await screen.findAllByText('71.5 kg')).toHaveLength(1);
});
