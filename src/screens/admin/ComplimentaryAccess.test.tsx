import { fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../test/versionedRecord';
import { ComplimentaryAccess } from './ComplimentaryAccess';

const GRANT_PATH = '/members/tess/complimentary-access';
const subscription = {
  entitlement: null,
  plan: null,
  billedPlans: [],
  isPurchasePending: false,
  removedFromTeamAt: null,
  complimentary: null,
};

async function submitStaleGrant() {
  const complimentary = { lastDate: '2030-06-15', grantedBy: null, version: 'v2' };
  mockApi('get', '/members/tess/subscription', { ...subscription, complimentary });
  mockApi('put', GRANT_PATH, () => createProblemResponse(409, 'edit_conflict'));
  const { user } = await renderWithProviders(
    <ComplimentaryAccess memberId="tess" subscription={subscription} />,
  );
  await user.press(screen.getByRole('button', { name: 'Grant complimentary access' }));
  await user.press(screen.getByRole('button', { name: 'Grant access' }));
  return { user };
}

test("shows another admin's grant after a conflict", async () => {
  await submitStaleGrant();

  expect(await screen.findByText(/^Last day: .*Jun 15/)).toBeOnTheScreen();
});

test('the retry after a conflict sends the latest version', async () => {
  const { user } = await submitStaleGrant();

  await screen.findByText(/^Last day: .*Jun 15/);
  const requests = mockApi('put', GRANT_PATH);
  await user.press(screen.getByRole('button', { name: 'Grant access' }));

  await screen.findByText('Complimentary access granted');
  expect(requests).toMatchObject([{ body: { version: 'v2' } }]);
});

test("saves an unedited last day unchanged when it ends on the admin's next day", async () => {
  const complimentary = { endsAt: '2030-06-16T06:59:59.999Z', lastDate: '2030-06-15', version: 'v1' };
  const requests = mockApi('put', GRANT_PATH);
  const { user } = await renderWithProviders(
    <ComplimentaryAccess memberId="tess" subscription={{ ...subscription, complimentary }} />,
  );

  await user.press(screen.getByRole('button', { name: 'Change the last day' }));
  await user.press(screen.getByRole('button', { name: 'Save last day' }));

  await screen.findByText('Last day saved');
  expect(requests).toMatchObject([{ body: { lastDate: '2030-06-15' } }]);
});

test('a correction after a lost response replaces the first grant', async () => {
  const record = createRecordWithLostResponse();
  mockApi('put', GRANT_PATH, record.save);
  mockApi('get', '/members/tess/subscription', () => ({
    ...subscription,
    complimentary: record.getStored(),
  }));
  const { user } = await renderWithProviders(
    <ComplimentaryAccess memberId="tess" subscription={subscription} />,
  );
  await user.press(screen.getByRole('button', { name: 'Grant complimentary access' }));
  await user.press(screen.getByRole('button', { name: 'Grant access' }));
  await screen.findByText("You're offline.");

  await user.press(screen.getByRole('button', { name: /^Last day, / }));
  fireEvent(screen.getByLabelText('Last day'), 'valueChange', {}, new Date('2030-06-15T12:00'));
  await user.press(screen.getByRole('button', { name: 'Grant access' }));

  await screen.findByText('Complimentary access granted');
  expect(record.getStored().lastDate).toBe('2030-06-15');
});
