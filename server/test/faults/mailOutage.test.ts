import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { connectSocket } from '../support/testServer.js';
import { createClient, startFaultServer } from './faultServer.js';

const { context, createMember, createStaff, databaseUrl, startProcess } = await startFaultServer();

async function startProcessWithMailServer(mailServer) {
  const listener = mailServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  const releaseProcess = await startProcess(databaseUrl, {
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  });
  const adminApi = createClient(releaseProcess, await createStaff('admin'));
  return {
    releaseProcess,
    inviteCoach: (email) =>
      adminApi.post('/team/invitations').send({ id: crypto.randomUUID(), email, role: 'coach' }).expect(204),
    findInvitation: async (email) =>
      (await adminApi.get('/team')).body.invitations.find((invitation) => invitation.email === email),
  };
}

test('an invitation that the mail server refuses shows as undelivered', async () => {
  const { inviteCoach, findInvitation } = await startProcessWithMailServer(
    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, respond) => respond(new Error('unknown mailbox')),
    }).on('error', () => {}),
  );

  await inviteCoach('refused@example.com');

  await expect.poll(() => findInvitation('refused@example.com')).toMatchObject({ isUndelivered: true });
});

test('a send to a mail server that hangs times out', async () => {
  const { inviteCoach, findInvitation } = await startProcessWithMailServer(createServer());

  await inviteCoach('timeout@example.com');

  await expect
    .poll(() => findInvitation('timeout@example.com'), { timeout: 40_000, interval: 500 })
    .toMatchObject({ isUndelivered: true });
});

test('other jobs run while every mail job waits for a server that hangs', async () => {
  const connections = [];
  const { releaseProcess, inviteCoach } = await startProcessWithMailServer(
    createServer((connection) => connections.push(connection)),
  );
  const member = await createMember();
  const notification = once(await connectSocket(releaseProcess.url, member.accessToken), 'notification:new');
  await Promise.all(['first', 'second', 'third'].map((name) => inviteCoach(`${name}@example.com`)));
  await expect.poll(() => connections.length).toBe(3);

  await notifyUsers(context, [member.id], {
    category: 'plan',
    title: 'Not mail',
    body: '',
    target: { kind: 'today' },
  });

  await notification;
  expect(connections.map(({ destroyed }) => destroyed)).toEqual([false, false, false]);
});
