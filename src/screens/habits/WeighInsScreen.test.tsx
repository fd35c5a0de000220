import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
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
