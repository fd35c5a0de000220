import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMemberOverview } from '../../../../test/factories/coaching';
import { createContentItem, createSchedule } from '../../../../test/factories/training';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MemberProgramScreen } from './MemberProgramScreen';

const SCHEDULE_PATH = '/members/:memberId/schedule';
const [legs, core, breath] = ['Legs', 'Core', 'Breath'].map((title) =>
  createContentItem({ id: title, title }),
);

const mockSchedule = (daysByDate) =>
  mockApi('get', SCHEDULE_PATH, ({ query }) => createSchedule(query, daysByDate));

function renderEditor(daysByDate) {
  mockApi('get', '/members/:memberId/overview', createMemberOverview({ today: '2027-01-11' }));
  mockSchedule(daysByDate);
  return renderWithProviders(<MemberProgramScreen route={{ params: { memberId: MEMBER_ID } }} />, {
    account: createStaff(),
  });
}

test('past days have no controls', async () => {
  const { user } = await renderEditor({ '2027-01-10': { items: [legs] } });

  await user.press(await screen.findByRole('button', { name: 'Previous week' }));

  await screen.findByText('Legs');
  expect(screen.queryByRole('button', { name: /^(Add|Remove)/ })).toBeNull();
});

describe('after the member moves an item of an edited day', () => {
  async function saveStaleEdit() {
    const requests = mockApi('patch', SCHEDULE_PATH, ({ body }) =>
      body.days[0].version === 'version-2' ? undefined : createProblemResponse(409, 'edit_conflict'),
    );
    const { user } = await renderEditor({ '2027-01-11': { items: [legs, core, breath] } });
    await user.press(await screen.findByRole('button', { name: 'Remove Core, Today' }));
    mockSchedule({
      '2027-01-11': { version: 'version-2', items: [core, breath] },
      '2027-01-12': { version: 'version-2', items: [{ ...legs, movedFromDate: '2027-01-11' }] },
    });
    const saveDays = () => user.press(screen.getByRole('button', { name: /^Save and notify/ }));
    await saveDays();
    await screen.findByText('This changed while you were editing');
    return { requests, saveDays };
  }

  test('names the day that the item moved to', async () => {
    await saveStaleEdit();

    expect(screen.getByText('Tue, Jan 12: Legs (moved from Jan 11)')).toBeOnTheScreen();
  });

  test('the next save contains both the edit and the move', async () => {
    const { requests, saveDays } = await saveStaleEdit();

    await saveDays();

    await waitFor(() =>
      expect(requests[1]?.body.days).toEqual([
        { date: '2027-01-11', version: 'version-2', contentIds: ['Breath'] },
      ]),
    );
  });
});
