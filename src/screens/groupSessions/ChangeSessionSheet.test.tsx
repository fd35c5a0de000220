import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ChangeSessionSheet } from './ChangeSessionSheet';

const dana = { id: 'dana', displayName: 'Dana' };
const imani = { id: 'imani', displayName: 'Imani' };
const cohort = {
  id: 'cohort-2',
  coach: imani,
  sessionAt: '2030-01-14T18:00:00Z',
  capacity: 8,
  seatedCount: 1,
};

test.each([
  [true, /^Dana stays/],
  [false, /^Imani becomes/],
])(
  'with isCoachChosen %s, names the resulting coach before the move',
  async (isCoachChosen, expectedText) => {
    mockApi('get', '/cohorts/open', [cohort]);
    const { user } = await renderWithProviders(
      <ChangeSessionSheet
        isVisible
        onClose={jest.fn()}
        memberId="member-1"
        seat={{ cohortId: 'cohort-1', sessionAt: '2030-01-07T18:00:00Z', version: 'v1' }}
        coach={dana}
        isCoachChosen={isCoachChosen}
      />,
    );

    await user.press(await screen.findByRole('radio', { name: /Imani/ }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
