import { screen } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { WEEK_FIGURES } from '../../../../test/factories/coaching';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { WeekFiguresCard } from './WeekFiguresCard';

test.each([
  [
    { trainedDayCount: 3, completedItemCount: 0, dueItemCount: 3 },
    '3 days trained · 0 of 3 planned sessions',
  ],
  [{ trainedDayCount: 1, completedItemCount: 0, dueItemCount: 0 }, '1 day trained'],
  [{ completedItemCount: 8, dueItemCount: 10 }, '8 of 10 planned sessions'],
])('describes %j as "%s"', async (counts, expectedText) => {
  await renderWithProviders(
    <WeekFiguresCard title="Your week" date="2027-01-11" figures={{ ...WEEK_FIGURES, ...counts }} />,
  );

  expect(screen.getByText(`Jan 4–10 ${expectedText}`)).toBeOnTheScreen();
});

test('omits the weight change when isWeightHidden is true', async () => {
  await renderWithProviders(<WeekFiguresCard title="Your week" date="2027-01-11" figures={WEEK_FIGURES} />, {
    account: createMember({ member: { isWeightHidden: true } }),
  });

  expect(screen.queryByText('weekly change')).toBeNull();
});
