import { fireEvent, screen } from '@testing-library/react-native';

import { createDaySummary, createTodaySummary } from '../../../../test/factories/days';
import { createContentItem } from '../../../../test/factories/training';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { LibraryScreen } from './LibraryScreen';

const createPage = (items) => ({ items, nextCursor: null });

beforeEach(() => {
  mockApi('get', '/library-shelves', [{ key: 'strength', items: [createContentItem()] }]);
});

test("shows the week of the member's program, and opens the schedule from it", async () => {
  const program = { items: [], programWeek: { title: 'Strong and steady', weekNumber: 3, weekCount: 8 } };
  mockApi('get', '/members/:memberId/today', createTodaySummary({ day: createDaySummary({ program }) }));
  const { onNavigate } = await renderWithProviders(<LibraryScreen />);

  fireEvent.press(await screen.findByText('Week 3 of 8'));

  expect(onNavigate).toHaveBeenCalledWith('Week', undefined);
});

test('See all lists the items of that shelf', async () => {
  const requests = mockApi(
    'get',
    '/content-items',
    createPage([createContentItem({ title: 'Older workout' })]),
  );
  await renderWithProviders(<LibraryScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'See all, Strength' }));

  await screen.findByText('Older workout');
  expect(requests.at(-1).query).toEqual({ type: 'workout', workoutStyle: 'strength' });
});

test('sends the chosen type, duration and equipment', async () => {
  const requests = mockApi('get', '/content-items', ({ query }) =>
    createPage(query.availableEquipment === 'mat' ? [createContentItem()] : []),
  );
  await renderWithProviders(<LibraryScreen />);

  fireEvent.press(screen.getByRole('radio', { name: 'Pilates' }));
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByRole('radio', { name: '16–30 min' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'No equipment' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mat' }));

  await screen.findByText('Lower body strength');
  expect(requests.at(-1).query).toEqual({
    type: 'workout',
    workoutStyle: 'pilates',
    minDurationMin: '16',
    maxDurationMin: '30',
    availableEquipment: 'mat',
  });
});

test('a search without matches offers to clear the filters', async () => {
  mockApi('get', '/content-items', ({ query }) => createPage(query.search ? [] : [createContentItem()]));
  await renderWithProviders(<LibraryScreen />);

  fireEvent.changeText(screen.getByLabelText('Search the Library'), 'zumba');
  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Lower body strength')).toBeOnTheScreen();
});
