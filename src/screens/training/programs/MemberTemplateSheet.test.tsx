import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMemberOverview } from '../../../../test/factories/coaching';
import { createTemplatePreview } from '../../../../test/factories/training';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, toLocalDate } from '../../../utils/dates';
import { MemberTemplateSheet } from './MemberTemplateSheet';

test("a program starts on the member's date when it is ahead of the coach's", async () => {
  const memberToday = addDaysToDate(toLocalDate(), 1);
  const template = {
    id: 'template-1',
    title: 'Foundations',
    description: '',
    weekCount: 4,
    workoutCount: 12,
  };
  mockApi('get', '/members/:memberId/overview', createMemberOverview({ today: memberToday }));
  mockApi('get', '/program-templates', { items: [template], nextCursor: null });
  mockApi('get', '/members/:memberId/template-preview', [createTemplatePreview()]);
  const requests = mockApi('post', '/members/:memberId/template-applications', {
    memberCount: 1,
    keptDayCount: 0,
  });
  const { user } = await renderWithProviders(
    <MemberTemplateSheet isVisible onClose={jest.fn()} member={{ id: MEMBER_ID, name: 'Maya' }} />,
    { account: createStaff() },
  );
  await user.press(await screen.findByRole('button', { name: /^Foundations/ }));

  await user.press(await screen.findByRole('button', { name: 'Apply and notify' }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { startDate: memberToday } }]));
});
