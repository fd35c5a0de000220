import { screen, waitFor } from '@testing-library/react-native';

import { HabitsScreen } from '../../src/screens/habits/HabitsScreen';
import { addDaysToDate, toLocalDate } from '../../src/utils/dates';
import { createMember } from '../factories/accounts';
import { mockMemberApi } from '../mockMemberApi';
import { renderWithProviders } from '../renderWithProviders';

export const YESTERDAY = addDaysToDate(toLocalDate(), -1);

export async function renderHabits(habitKey, habitEntries = [], account = createMember(), data = {}) {
  const { entryRequests, settingsRequests } = mockMemberApi({ habitEntries, ...data });
  const { user } = await renderWithProviders(<HabitsScreen route={{ params: { habitKey } }} />, { account });
  await screen.findByRole('tab', { name: '7 days' });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

  async function fillField(label, text) {
    const field = await screen.findByLabelText(label);
    await user.clear(field);
    await user.paste(field, text);
  }

  async function waitForSavedEntry() {
    await waitFor(() => expect(entryRequests).toHaveLength(1));
    return entryRequests[0].body;
  }
  return { user, pressButton, fillField, waitForSavedEntry, entryRequests, settingsRequests };
}
