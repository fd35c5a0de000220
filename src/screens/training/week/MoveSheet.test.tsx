import { screen, waitFor } from '@testing-library/react-native';

import { createContentItem, createSchedule } from '../../../../test/factories/training';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
import { MoveSheet } from './MoveSheet';

const TARGETS_PATH = '/members/:memberId/schedule/move-targets';
const today = toLocalDate();
const tomorrow = addDaysToDate(today, 1);

function renderSheet(targets) {
  mockApi('get', TARGETS_PATH, targets);
  const item = { ...createContentItem(), movedFromDate: null, isCompleted: false };
  return renderWithProviders(<MoveSheet source={{ item, date: today }} onClose={jest.fn()} />);
}

test('explains an empty target list', async () => {
  await renderSheet([]);

  expect(await screen.findByText(/^Every day ahead is paused, full/)).toBeOnTheScreen();
});

async function submitRefusedMove() {
  mockApi('post', '/members/:memberId/schedule/moves', createProblemResponse(409, 'day_full'));
  const { user } = await renderSheet(createSchedule({ from: tomorrow, to: tomorrow }));
  const dayButton = await screen.findByRole('button', { name: /^Tomorrow/ });
  mockApi('get', TARGETS_PATH, []);

  await user.press(dayButton);
}

test('explains a refused move', async () => {
  await submitRefusedMove();

  expect(await screen.findByText('That day is full. Choose another day.')).toBeOnTheScreen();
});

test('removes the day of a refused move from the list', async () => {
  await submitRefusedMove();

  await waitFor(() => expect(screen.queryByText('Tomorrow')).not.toBeOnTheScreen());
});
