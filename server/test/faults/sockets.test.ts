import { expect, test } from 'vitest';
import { connectUser } from '../messages/support.js';
import { startFaultServer } from './faultServer.js';

const { createCoachedMember, startProcess, url } = await startFaultServer();

test('a message crosses two server processes', async () => {
  const { coach, member } = await createCoachedMember();
  const coachApp = await connectUser((await startProcess()).url, coach);

  await (await connectUser(url, member)).sendMessage(member.id, 'Hello');

  await expect.poll(coachApp.listReceivedBodies).toEqual(['Hello']);
});

test('a message that is repeated after its process is killed is stored once', async () => {
  const { member } = await createCoachedMember();
  const killedProcess = await startProcess();
  const { result: message } = await (
    await connectUser(killedProcess.url, member)
  ).sendMessage(member.id, 'Hello');
  await killedProcess.stop('SIGKILL');
  const memberApp = await connectUser(url, member);

  await memberApp.sendMessage(member.id, 'Hello', { id: message.id });

  expect((await memberApp.joinThread(member.id)).result.items).toEqual([message]);
});
