import { screen, waitFor } from '@testing-library/react-native';

import { WINS_TOPIC } from '../../../../test/factories/community';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { TopicForm } from './TopicForm';

test("the save after a conflict has the typed name and the other lead's archiving", async () => {
  const latestTopic = { ...WINS_TOPIC, isArchived: true, version: 'topic-2' };
  mockApi('get', '/forum', { topics: [latestTopic], suspension: null });
  const requests = mockApi('put', '/forum/topics/:topicId', ({ body }) =>
    body.version === latestTopic.version ? undefined : createProblemResponse(409, 'edit_conflict'),
  );
  const onDone = jest.fn();
  const { user } = await renderWithProviders(
    <TopicForm topic={WINS_TOPIC} onDirtyChange={jest.fn()} onDone={onDone} />,
  );
  await user.paste(screen.getByLabelText('Name'), 'Small wins');
  await user.press(screen.getByRole('button', { name: 'Save topic' }));
  await screen.findByText('Archived: yes');

  await user.press(screen.getByRole('button', { name: 'Save topic' }));

  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(requests[1].body).toMatchObject({ name: 'Small wins', isArchived: true });
});

test('a correction after a lost response replaces the new topic', async () => {
  const record = createRecordWithLostResponse();
  mockApi('put', '/forum/topics/:topicId', record.save);
  mockApi('get', '/forum', () => ({ topics: [record.getStored()], suspension: null }));
  const onDone = jest.fn();
  const { user } = await renderWithProviders(<TopicForm onDirtyChange={jest.fn()} onDone={onDone} />);
  await user.paste(screen.getByLabelText('Name'), 'Recpies');
  await user.press(screen.getByRole('button', { name: 'Save topic' }));
  await screen.findByText("You're offline.");

  await user.paste(screen.getByLabelText('Name'), 'Recipes');
  await user.press(screen.getByRole('button', { name: 'Save topic' }));

  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(record.getStored().name).toBe('Recipes');
});
