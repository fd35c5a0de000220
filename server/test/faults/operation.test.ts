import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { Agent } from 'node:http';
import { createServer } from 'node:net';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createReleaseEnvironment } from '../../dev/releaseProcess.js';
import { startFaultServer } from './faultServer.js';

const { databaseUrl, startProcess } = await startFaultServer();

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const isServing = (url) =>
  fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts the server without reading its log, and waits until it serves. */
async function spawnServer(command, commandArguments, stdout) {
  const PORT = String(await findFreePort());
  const env = { ...process.env, ...(await createReleaseEnvironment(databaseUrl)), PORT };
  const child = spawn(command, commandArguments, { env, stdio: ['ignore', stdout, 'inherit'] });
  onTestFinished(() => void child.kill('SIGTERM'));
  const url = `http://127.0.0.1:${PORT}`;
  await expect.poll(() => isServing(url), { timeout: 60_000, interval: 250 }).toBe(true);
  return { child, url };
}

describe('with the log on a full disk', () => {
  const spawnOnFullDisk = () => spawnServer('sh', ['start.sh'], openSync('/dev/full', 'w'));

  test('requests are answered', async () => {
    const { url } = await spawnOnFullDisk();

    const results = await Promise.all(Array.from({ length: 50 }, () => isServing(url)));

    expect(results).not.toContain(false);
  });

  test('SIGTERM stops the process', async () => {
    const { child } = await spawnOnFullDisk();

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

test('SIGTERM to npm start stops the server', async () => {
  const { child, url } = await spawnServer('npm', ['start'], 'ignore');

  child.kill('SIGTERM');

  await expect.poll(() => isServing(url)).toBe(false);
});

test('HOST limits the listening address', async () => {
  const { url } = await startProcess(databaseUrl, { HOST: '127.0.0.2' });

  expect([await isServing(url), await isServing(url.replace('127.0.0.1', '127.0.0.2'))]).toEqual([
    false,
    true,
  ]);
});

describe('the sign-up limit, with default settings', () => {
  /** Sends one sign-up per forwarded address, from `localAddress`, and returns the refused ones. */
  async function listRefusedSignUps(localAddress, forwardedAddresses) {
    const { url } = await startProcess();
    const agent = new Agent({ localAddress });
    const responses = await Promise.all(
      forwardedAddresses.map((address) =>
        supertest(url).post('/auth/signup').agent(agent).set('X-Forwarded-For', address).send({}),
      ),
    );
    return responses.filter(({ status }) => status === 429);
  }
  const createAddresses = (prefix) => Array.from({ length: 100 }, (_, index) => `${prefix}.${index + 1}`);

  test('counts each client behind a local proxy separately', async () => {
    expect(await listRefusedSignUps('127.0.0.1', createAddresses('192.0.2'))).toHaveLength(0);
  });

  test('ignores the address that a direct client claims', async () => {
    expect(await listRefusedSignUps('127.0.0.2', createAddresses('198.51.100'))).toHaveLength(70);
  });

  test('responds with Retry-After', async () => {
    const [refusal] = await listRefusedSignUps('127.0.0.1', Array(31).fill('203.0.113.1'));

    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(3500);
  });
});
