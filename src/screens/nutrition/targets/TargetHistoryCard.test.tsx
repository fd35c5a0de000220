import { screen } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../../test/factories/accounts';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate } from '../../../utils/dates';
import { TargetHistoryCard } from './TargetHistoryCard';

test('loads earlier targets a page at a time', async () => {
  const targets = Array.from({ length: 25 }, (_, index) => ({
    id: `target-${index}`,
    kcal: 1700 + index,
    proteinG: 140,
    carbsG: 171,
    fatG: 46,
    effectiveFrom: addDaysToDate('2027-01-01', -index),
  }));
  mockApi('get', '/members/:memberId/macro-targets', ({ query: { cursor, limit } }) =>
    targets.filter(({ effectiveFrom }) => !cursor || effectiveFrom < cursor).slice(0, Number(limit)),
  );
  const { user } = await renderWithProviders(<TargetHistoryCard memberId={MEMBER_ID} />);

  await user.press(await screen.findByRole('button', { name: 'Show earlier targets' }));
  await user.press(screen.getByRole('button', { name: 'Show earlier targets' }));

  expect(await screen.findByText('1,724 kcal')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
