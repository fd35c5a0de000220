import { screen, waitFor } from '@testing-library/react-native';

import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { logOutbox } from '../../offline/logOutbox';
import { CycleScreen } from './CycleScreen';

const LOG_PATH = '/me/cycle-log';
const LOG = {
  id: 'log-1',
  isShared: true,
  offersPeriod: true,
  offeredSymptoms: ['cramps'],
  days: [],
  periods: [],
};

async function renderLog(overrides = {}) {
  mockApi('get', LOG_PATH, { log: { ...LOG, ...overrides } });
  const { user } = await renderWithProviders(<CycleScreen />);
  await screen.findByRole('checkbox', { name: 'Cramps' });
  return user;
}

test('logs a period on the selected earlier day', async () => {
  const requests = mockApi('put', `${LOG_PATH}/days`, ({ body }) => body);
  const user = await renderLog();

  await user.press(screen.getByRole('radio', { name: /Jan(uary)? 8$/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Period day' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ logId: 'log-1', date: '2027-01-08', isPeriod: true }),
  );
});

test('offers no period in a life stage without one', async () => {
  await renderLog({ offersPeriod: false });

  expect(screen.queryByRole('checkbox', { name: 'Period day' })).not.toBeOnTheScreen();
});

test('erasing discards the unsent days', async () => {
  mockApi('put', `${LOG_PATH}/days`, createNetworkError);
  mockApi('delete', LOG_PATH);
  const user = await renderLog();
  await user.press(screen.getByRole('checkbox', { name: 'Period day' }));
  mockApi('get', LOG_PATH, { log: null });

  await user.press(screen.getByRole('button', { name: 'Erase and turn off' }));
  await user.press(await screen.findByRole('button', { name: 'Erase' }));

  await screen.findByRole('button', { name: 'Turn on my log' });
  expect(logOutbox.store.getState()).toEqual([]);
});
