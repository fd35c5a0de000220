import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { COACH, createGroupSession } from '../../../test/factories/messages';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../test/versionedRecord';
import { CohortEditorScreen } from './CohortEditorScreen';

const cohort = { id: 'cohort-1', version: 'v1', capacity: 8, seatedCount: 0, members: [] };

function renderEditor(params?) {
  mockApi('get', '/cohorts/options', { coaches: [COACH], waitlistCount: 2 });
  return renderWithProviders(<CohortEditorScreen route={{ params }} />, {
    account: createStaff({ role: 'lead' }),
  });
}

async function submitNewCohort() {
  const { user } = await renderEditor();
  await user.press(await screen.findByRole('radio', { name: 'Dana Reyes' }));
  fireEvent.changeText(screen.getByLabelText('Meeting link'), 'https://meet.example.com/welcome');
  await user.press(screen.getByRole('button', { name: 'Open cohort' }));
  return user;
}

test('opens a cohort of 8 for the chosen coach', async () => {
  const requests = mockApi('post', '/cohorts', createGroupSession());

  await submitNewCohort();

  await waitFor(() => expect(requests).toMatchObject([{ body: { coachId: COACH.id, capacity: 8 } }]));
});

test('retries a create whose response was lost with the same id', async () => {
  const requests = mockApi('post', '/cohorts', createNetworkError);
  const user = await submitNewCohort();
  await screen.findByText("You're offline.");

  await user.press(screen.getByRole('button', { name: 'Open cohort' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.id).toBe(requests[0].body.id);
});

test("after a conflict, saves the edited field with the other editor's change", async () => {
  const session = createGroupSession({ kind: 'onboarding', host: COACH, cohort });
  mockApi('get', '/group-sessions/:sessionId', session);
  const { user } = await renderEditor({ sessionId: session.id });
  fireEvent.changeText(await screen.findByLabelText('Meeting link'), 'https://meet.example.com/new');
  mockApi('get', '/group-sessions/:sessionId', {
    ...session,
    cohort: { ...cohort, version: 'v2', capacity: 5 },
  });
  mockApi('put', '/cohorts/cohort-1', () => createProblemResponse(409, 'edit_conflict'));
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
  expect(await screen.findByText('Seats: 5')).toBeOnTheScreen();

  const requests = mockApi('put', '/cohorts/cohort-1');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Cohort updated');
  expect(requests).toMatchObject([
    { body: { version: 'v2', capacity: 5, joinUrl: 'https://meet.example.com/new' } },
  ]);
});

test('a correction after a lost response updates the new cohort', async () => {
  const record = createRecordWithLostResponse();
  mockApi('post', '/cohorts', record.save);
  mockApi('put', '/cohorts/:cohortId', record.save);
  mockApi('get', '/group-sessions/:sessionId', () => createGroupSession({ cohort: record.getStored() }));
  const user = await submitNewCohort();
  await screen.findByText("You're offline.");

  fireEvent.changeText(screen.getByLabelText('Meeting link'), 'https://meet.example.com/corrected');
  await user.press(screen.getByRole('button', { name: 'Open cohort' }));

  await screen.findByText('Cohort opened');
  expect(record.getStored().joinUrl).toBe('https://meet.example.com/corrected');
});
