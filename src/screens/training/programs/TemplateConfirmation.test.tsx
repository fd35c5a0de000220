import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createTemplatePreview } from '../../../../test/factories/training';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { TemplateConfirmation } from './TemplateConfirmation';

const earlierRange = { from: '2027-01-11', to: '2027-01-17' };
const editedDay = { date: '2027-01-20', version: 'version-1', titles: ['Pilates'], templateTitles: ['Legs'] };

async function renderConfirmation() {
  const requests = mockApi('post', '/cohorts/:cohortId/template-applications', {
    memberCount: 2,
    keptDayCount: 0,
  });
  const { user } = await renderWithProviders(
    <TemplateConfirmation
      target={{ kind: 'cohort', id: 'cohort-1', name: 'The Jan 11 cohort' }}
      start={{ templateId: 'template-1', startDate: '2027-01-18' }}
      previews={[
        createTemplatePreview({ member: { id: 'member-2', displayName: 'Ana Silva' }, earlierRange }),
        createTemplatePreview({ earlierRange, editedDays: [editedDay] }),
      ]}
      onApplied={jest.fn()}
    />,
    { account: createStaff() },
  );
  async function submitApplication() {
    await user.press(screen.getByRole('button', { name: 'Apply and notify' }));
    await waitFor(() => expect(requests).toHaveLength(1));
    return requests[0].body;
  }
  return { user, submitApplication };
}

test('names the cleared days and their members', async () => {
  await renderConfirmation();

  expect(screen.getByText('Clears Jan 11–17 for Ana, Maya.')).toBeOnTheScreen();
});

test('names an edited day and keeps it by default', async () => {
  const { submitApplication } = await renderConfirmation();

  expect(screen.getByText('Pilates')).toBeOnTheScreen();
  expect(await submitApplication()).toMatchObject({ isRepeat: false, overwrittenDays: [] });
});

test("overwrites a member's edited days when their switch is off", async () => {
  const { submitApplication } = await renderConfirmation();

  fireEvent(screen.getByLabelText("Keep Maya's edited day"), 'valueChange', false);

  expect((await submitApplication()).overwrittenDays).toEqual([
    { memberId: MEMBER_ID, date: '2027-01-20', version: 'version-1' },
  ]);
});

test('repeating a template sends isRepeat', async () => {
  const { user, submitApplication } = await renderConfirmation();

  await user.press(screen.getByRole('tab', { name: 'Another round' }));

  expect((await submitApplication()).isRepeat).toBe(true);
});
