import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TeamSegment } from './TeamSegment';

const createCoach = (name) => ({
  id: name,
  displayName: name,
  role: 'coach',
  activeCount: 1,
  onboardingCount: 0,
});
const createPage = (names, nextCursor?) => ({ staff: names.map(createCoach), nextCursor, invitations: [] });

function respondWithTwoPages({ query: { search, cursor } }) {
  if (search) return createPage(search === 'noor' ? ['Noor'] : []);
  return cursor ? createPage(['Noor']) : createPage(['Dana'], 'Dana');
}

async function renderTeam(reply) {
  mockApi('get', '/team', reply);
  const { user } = await renderWithProviders(<TeamSegment />, { account: createStaff({ role: 'admin' }) });
  await screen.findByText('Dana');
  return user;
}

test('a team of one page has no search field', async () => {
  await renderTeam(createPage(['Dana']));

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('Show more appends the next page', async () => {
  const user = await renderTeam(respondWithTwoPages);

  await user.press(screen.getByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Noor')).toBeOnTheScreen();
  expect(screen.getByText('Dana')).toBeOnTheScreen();
});

test('a search replaces the list with the matches', async () => {
  const user = await renderTeam(respondWithTwoPages);

  await user.paste(screen.getByRole('searchbox'), 'noor');

  await waitFor(() => expect(screen.queryByText('Dana')).not.toBeOnTheScreen());
  expect(screen.getByText('Noor')).toBeOnTheScreen();
});

test('a search without a match keeps the search field', async () => {
  const user = await renderTeam(respondWithTwoPages);

  await user.paste(screen.getByRole('searchbox'), 'zoe');

  expect(await screen.findByText('No one matches')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
