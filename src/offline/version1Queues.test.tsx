// The keys and payloads are those that commit c334b8e stored. server/test/upgrade sends the same logs.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import version1Logs from '../../rule-cases/version1Logs.json';
import { MEMBER_ID } from '../../test/factories/accounts';
import { createMedia } from '../../test/factories/media';
import { createMessage } from '../../test/factories/messages';
import { emitServerEvent, fakeSocket } from '../../test/fakeSocket';
import { mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';

const FILE_ID = '00000000-0000-4000-8000-000000000010';
const RECORD_ID = '00000000-0000-4000-8000-000000000011';

/** Starts the app with one stored entry, and waits until the entry is removed from storage. */
async function deliverStoredEntry(queueName: string, payload: object) {
  const key = `queue:${queueName}:${MEMBER_ID}:1`;
  const entry = { id: 1, payload, createdAt: '2027-01-10T18:00:00.000Z', failureCount: 0, problem: null };
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  await renderWithProviders(<View />);
  await emitServerEvent('connect');
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toBeNull());
}

test.each(version1Logs)('sends a version 1 $kind log', async ({ kind, method, path, pathFields, body }) => {
  const log = { ...pathFields, ...body };
  const requests = mockApi(method as 'put' | 'post', `/members/${MEMBER_ID}${path}`, log);

  await deliverStoredEntry('logs', { kind, log });

  expect(requests.map((request) => request.body)).toEqual([body]);
});

test('sends a version 1 message with its photo', async () => {
  const message = { id: RECORD_ID, memberId: MEMBER_ID, body: 'Is this right?', imageId: FILE_ID };
  const uploadRequests = mockApi('post', '/media', createMedia({ id: FILE_ID }));
  fakeSocket.emitWithAck.mockResolvedValue({ result: createMessage({ id: RECORD_ID }) });

  await deliverStoredEntry('messages', message);

  expect(uploadRequests[0]?.body).toMatchObject({ kind: 'message_image', id: FILE_ID });
  expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:send', message);
});

test.each([
  { kind: 'form_check', note: 'Third set', exerciseName: 'Goblet squat' },
  { kind: 'progress_photo', pose: 'front', photoCount: '1', isPrivate: 'false' },
])('sends a version 1 $kind upload', async (kindFields) => {
  const fields = { ...kindFields, id: FILE_ID, submissionId: RECORD_ID, date: '2027-01-10' };
  const requests = mockApi('post', '/media', createMedia({ id: FILE_ID }));

  await deliverStoredEntry('uploads', {
    submissionId: RECORD_ID,
    kind: fields.kind,
    title: 'Upload',
    files: [fields],
  });

  expect(requests.map(({ body }) => body)).toEqual([{ ...fields, fileUri: `file:///uploads/${FILE_ID}` }]);
});
