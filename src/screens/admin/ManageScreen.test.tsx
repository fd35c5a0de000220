import { screen } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ManageScreen } from './ManageScreen';

test.each([
  ['admin', 'People', 4],
  ['lead', 'Insights', 2],
] as const)(
  'for role %s, the members section selects %s among %i segments',
  async (role, expectedName, segmentCount) => {
    await renderWithProviders(<ManageScreen route={{ params: { section: 'members' } }} />, {
      account: createStaff({ role }),
    });
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getAllByRole('tab')).toHaveLength(segmentCount);
    expect(screen.getByRole('tab', { name: expectedName })).toBeSelected();
  },
);
