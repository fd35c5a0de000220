import { screen } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createCheckIn, createMemberOverview } from '../../../../test/factories/coaching';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
import { CheckInHistoryScreen } from './CheckInHistoryScreen';

test("formats dates relative to the member's local date when the staff date is earlier", async () => {
  const memberToday = addDaysToDate(toLocalDate(), 1);
  const items = [createCheckIn({ date: memberToday })];
  mockApi('get', '/members/:memberId/overview', createMemberOverview({ today: memberToday }));
  mockApi('get', '/members/:memberId/check-ins', { items, nextCursor: null });
  const params = { memberId: MEMBER_ID };

  await renderWithProviders(<CheckInHistoryScreen route={{ params }} />, { account: createStaff(), params });

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});
