import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { dataChangedEvent } from '../../src/schemas/dataChanges.js';
import { createLeadFixtures, listGroupSessions } from './weeklySessionSupport.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context, clock, createMember } = server;
const { resetAccounts, createGroupSession } = createLeadFixtures(server);

let lead;
beforeEach(async () => {
  lead = await resetAccounts();
});

describe('recordings', () => {
  const insertRecording = () =>
    insertMedia(context, { kind: 'session_recording', source: getSampleUrl('60-seconds.mp4') });
  const saveRecording = ({ id, version }, mediaId) =>
    lead.api.put(`/group-sessions/${id}/recording`).send({ mediaId, version });

  test('a member can play the recording of a past group session', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const member = await createMember();

    await saveRecording(session, await insertRecording());

    const [{ recording }] = await listGroupSessions(member, 'past');
    expect((await member.api.get(recording.url)).type).toBe('video/mp4');
  });

  test('replacing a recording deletes the former file', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const formerId = await insertRecording();
    await saveRecording(session, formerId);
    const [recordedSession] = await listGroupSessions(lead, 'past');

    await saveRecording(recordedSession, await insertRecording());

    expect((await lead.api.get(`/media/${formerId}`)).status).toBe(404);
  });

  test('a stale removal keeps a recording that arrived meanwhile', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const recordingId = await insertRecording();
    await saveRecording(session, recordingId);

    const { body } = await saveRecording(session, null);

    expect(body.code).toBe('edit_conflict');
    expect(await listGroupSessions(lead, 'past')).toMatchObject([{ recording: { id: recordingId } }]);
  });

  test('a removal emits data:changed for group sessions', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    await saveRecording(session, await insertRecording());
    const [recordedSession] = await listGroupSessions(lead, 'past');
    const emit = vi.spyOn(context.socketHub, 'emit');

    await saveRecording(recordedSession, null);

    expect(emit).toHaveBeenCalledWith('everyone', dataChangedEvent, { topic: 'groupSessions' });
  });

  test('a repeated save succeeds', async () => {
    const session = await createGroupSession();
    clock.advance({ weeks: 1 });
    const recordingId = await insertRecording();
    await saveRecording(session, recordingId);

    expect((await saveRecording(session, recordingId)).status).toBe(204);
  });

  test('a future group session accepts no recording', async () => {
    expect((await saveRecording(await createGroupSession(), await insertRecording())).body.code).toBe(
      'session_not_started',
    );
  });
});
