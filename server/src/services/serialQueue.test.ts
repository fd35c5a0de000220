import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createSerialQueue } from './serialQueue.js';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];
  const runTask = async (name) => {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  };

  await Promise.all(['first', 'second'].map((name) => enqueueTask(() => runTask(name))));

  expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
});

test('a rejected task rejects only its own caller', async () => {
  const enqueueTask = createSerialQueue();
  const error = new Error('task failed');

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(error)),
    enqueueTask(() => Promise.resolve(1)),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 1 },
  ]);
});
