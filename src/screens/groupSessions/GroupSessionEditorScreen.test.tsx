import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { COACH, createGroupSession } from '../../../test/factories/messages';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../test/versionedRecord';
import { GroupSessionEditorScreen } from './GroupSessionEditorScreen';

const SESSION_PATH = '/group-sessions/:sessionId';
const asLead = { account: createStaff({ role: 'lead', timezone: 'Europe/London' }) };

beforeEach(() => {
  mockApi('get', '/cohorts/options', { coaches: [COACH], waitlistCount: 0 });
});

const pressSave = (user) => user.press(screen.getByRole('button', { name: 'Save changes' }));

describe('a new group session', () => {
  async function submitLink(joinUrl: string) {
    const { user } = await renderWithProviders(
      <GroupSessionEditorScreen route={{ params: undefined }} />,
      asLead,
    );
    fireEvent.changeText(screen.getByLabelText('Meeting link'), joinUrl);
    await user.press(screen.getByRole('button', { name: 'Schedule and notify members' }));
    return user;
  }

  test('adds https:// to a link typed without it', async () => {
    const requests = mockApi('post', '/group-sessions', createGroupSession());

    await submitLink(' meet.example.com/abc ');

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { joinUrl: 'https://meet.example.com/abc' } }]),
    );
  });

  test('explains why an http link is refused', async () => {
    await submitLink('http://meet.example.com/abc');

    expect(await screen.findByText('Use a secure link that starts with https://')).toBeOnTheScreen();
  });

  test("shows the server's refusal and keeps what was typed", async () => {
    mockApi('post', '/group-sessions', createProblemResponse(409, 'session_in_past'));

    await submitLink('https://meet.example.com/abc');

    expect(await screen.findByText(/That time has already passed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('https://meet.example.com/abc')).toBeOnTheScreen();
  });

  test('is retried with the same id after a lost response', async () => {
    const requests = mockApi('post', '/group-sessions', createNetworkError());
    const user = await submitLink('https://meet.example.com/abc');
    await screen.findByText(/offline/);

    await user.press(screen.getByRole('button', { name: 'Schedule and notify members' }));

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1].body.id).toBe(requests[0].body.id);
  });

  test('sends a correction as a series edit when the id already exists', async () => {
    mockApi('post', '/group-sessions', createProblemResponse(409, 'edit_conflict'));
    mockApi('get', SESSION_PATH, createGroupSession({ isRepeating: true }));
    const requests = mockApi('put', SESSION_PATH, { updatedCount: 8, keptCount: 0 });
    const user = await submitLink('https://meet.example.com/corrected');
    await screen.findByText('This changed while you were editing');

    await pressSave(user);

    await waitFor(() =>
      expect(requests).toMatchObject([
        { body: { joinUrl: 'https://meet.example.com/corrected', scope: 'following', version: 'version-1' } },
      ]),
    );
  });
});

describe('an existing group session', () => {
  const session = createGroupSession({ isRepeating: true, seriesTimezone: 'America/New_York' });

  async function renderEditor() {
    mockApi('get', SESSION_PATH, session);
    const { user } = await renderWithProviders(
      <GroupSessionEditorScreen route={{ params: { sessionId: session.id } }} />,
      asLead,
    );
    await screen.findByRole('radio', { name: COACH.displayName });
    return user;
  }

  test('is saved with a new host and its stored start', async () => {
    const requests = mockApi('put', SESSION_PATH, { updatedCount: 1, keptCount: 0 });
    const user = await renderEditor();

    await user.press(screen.getByRole('radio', { name: COACH.displayName }));
    await pressSave(user);

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { hostId: COACH.id, startsAt: session.startsAt } }]),
    );
  });

  test('reports the later group sessions that kept their own edits', async () => {
    mockApi('put', SESSION_PATH, { updatedCount: 7, keptCount: 1 });
    const user = await renderEditor();

    await user.press(screen.getByRole('radio', { name: 'This and later ones' }));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Coaching hour');
    await pressSave(user);

    expect(await screen.findByText('7 sessions updated. 1 later one keeps its own edits.')).toBeOnTheScreen();
  });

  test('reports no update when only the scope changed', async () => {
    const user = await renderEditor();

    await user.press(screen.getByRole('radio', { name: 'This and later ones' }));
    await pressSave(user);

    expect(await screen.findByText("You haven't changed anything yet.")).toBeOnTheScreen();
  });

  test('saves the original title again after a lost response', async () => {
    const user = await renderEditor();
    const record = createRecordWithLostResponse({ ...session, updatedCount: 1, keptCount: 0 });
    mockApi('put', SESSION_PATH, record.save);
    mockApi('get', SESSION_PATH, record.getStored);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Coaching hour');
    await pressSave(user);
    await screen.findByText("You're offline.");

    fireEvent.changeText(screen.getByLabelText('Title'), session.title);
    await pressSave(user);

    await screen.findByText('Session updated');
    expect(record.getStored().title).toBe(session.title);
  });

  test('after a conflict, is saved with the typed title, the latest link and the latest version', async () => {
    const user = await renderEditor();
    const latest = { version: 'version-2', joinUrl: 'https://meet.example.com/new' };
    mockApi('get', SESSION_PATH, { ...session, ...latest });
    const requests = mockApi('put', SESSION_PATH, createProblemResponse(409, 'edit_conflict'));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Coaching hour');
    await pressSave(user);
    await screen.findByText('Meeting link: https://meet.example.com/new');

    await pressSave(user);

    await waitFor(() => expect(requests[1]?.body).toMatchObject({ ...latest, title: 'Coaching hour' }));
  });
});
