import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createContentItem, createSchedule } from '../../../../test/factories/training';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, formatDateRange, toLocalDate } from '../../../utils/dates';
import { WeekScreen } from './WeekScreen';

const today = toLocalDate();
const tomorrow = addDaysToDate(today, 1);

function renderWeek(daysByDate) {
  mockApi('get', '/members/:memberId/schedule', ({ query }) => createSchedule(query, daysByDate));
  return renderWithProviders(<WeekScreen />);
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a week without a plan says that it is being built', async () => {
  await renderWeek({});

  expect(await screen.findByText('Your coach is building your plan.')).toBeOnTheScreen();
});

test('a row opens the player with its date', async () => {
  const item = createContentItem();
  const { onNavigate } = await renderWeek({ [tomorrow]: { items: [item] } });

  await pressButton(/^Lower body strength/);

  expect(onNavigate).toHaveBeenCalledWith('Player', { contentId: item.id, date: tomorrow });
});

test('resuming covers the rest of that pause and no later one', async () => {
  const requests = mockApi('delete', '/members/:memberId/schedule/pauses');
  const pausedDay = { isPaused: true };
  await renderWeek({ [today]: pausedDay, [tomorrow]: pausedDay, [addDaysToDate(today, 4)]: pausedDay });

  await pressButton('Resume, Today');
  await pressButton(`Resume ${formatDateRange(today, tomorrow)}`);

  await waitFor(() => expect(requests[0].query).toEqual({ from: today, to: tomorrow }));
});

test('a day without access is shown as paused, with no Resume', async () => {
  await renderWeek({ [addDaysToDate(today, -2)]: { isWithoutAccess: true } });

  await pressButton('Previous week');

  expect(await screen.findByText('Paused · no membership')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
});

test('a pause starts in the week on screen', async () => {
  const nextWeek = addDaysToDate(today, 7);
  await renderWeek({});

  await pressButton('Next week');
  await pressButton('Pause some days');

  expect(await screen.findByText(`Pause ${formatDateRange(nextWeek, nextWeek)}`)).toBeOnTheScreen();
});

test('a pause can end 90 days ahead and no later', async () => {
  await renderWeek({});
  for (let weekIndex = 0; weekIndex < 12; weekIndex++) await pressButton('Next week');
  await pressButton('Pause some days');

  for (let pressIndex = 0; pressIndex < 7; pressIndex++) await pressButton('Increase days');

  const expectedRange = formatDateRange(addDaysToDate(today, 84), addDaysToDate(today, 90));
  expect(screen.getByText(`Pause ${expectedRange}`)).toBeOnTheScreen();
});
