import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { isTick } from '../src/offline/logKinds/workoutLog';
import { createUpdatedAt } from '../src/utils/timestamps';
import { createDaySummary, createTodaySummary } from './factories/days';

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'status429',
  'status500',
  'status500AfterCommit',
  'status503',
] as const;

const LATENCY_MS = 50;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/**
 * An axios adapter that follows the server's rules for logs (idempotent, newer `updatedAt` wins) and for
 * tokens, with latency in both directions. It holds the logs of `date`, with one workout item. Each request
 * consumes the first of `faults`. The phones' clocks are `clockSkewMs` ahead of the server's.
 */
export function createSimulatedServer(date: string, clockSkewMs: number) {
  const rows = new Map<string, any>();
  const waterAdditions = new Map<string, any>();
  const workoutLogs = new Map<string, any>();
  const state = { faults: [] as (typeof FAULTS)[number][], isOnline: true, accessTokenVersion: 1 };

  /** The stored `updatedAt` by the sent one. */
  const acceptedTimes = new Map<string, string>();

  function acceptLog<Log extends { updatedAt: string }>(log: Log): Log {
    const serverTime = new Date(Date.parse(createUpdatedAt()) - clockSkewMs).toISOString();
    const updatedAt =
      acceptedTimes.get(log.updatedAt) ?? (log.updatedAt < serverTime ? log.updatedAt : serverTime);
    acceptedTimes.set(log.updatedAt, updatedAt);
    return { ...log, updatedAt };
  }

  /** Whether clamping ordered two logs differently from their sent `updatedAt`, because the older arrived last. */
  function hasReorderedLogs() {
    const times = [...acceptedTimes.keys()].sort().map((sentTime) => acceptedTimes.get(sentTime));
    return times.join() !== [...times].sort().join();
  }

  function upsertRow(key: string, log: { updatedAt: string }, table = rows) {
    const row = acceptLog(log);
    if (!table.has(key) || table.get(key).updatedAt <= row.updatedAt) table.set(key, row);
    return table.get(key);
  }

  /** The detailed logs, or else the newest row if it is a tick. */
  function listWorkoutLogs() {
    const logs = [...workoutLogs.values()];
    const detailedLogs = logs.filter((log) => !log.isDeleted && !isTick(log));
    if (detailedLogs.length > 0) return detailedLogs;
    return logs.filter((log) => !log.isDeleted && logs.every(({ updatedAt }) => updatedAt <= log.updatedAt));
  }

  function saveWorkoutLog(log: { id: string; updatedAt: string }) {
    const row = upsertRow(log.id, log, workoutLogs);
    const countedLogs = listWorkoutLogs();
    if (row.isDeleted || countedLogs.includes(row)) return row;
    return countedLogs[0] ?? { ...row, isDeleted: true };
  }

  function getWaterEntry() {
    const { value: enteredMl = null, updatedAt: enteredAt = '' } = rows.get('water_ml') ?? {};
    const additions = [...waterAdditions.values()]
      .filter(({ isDeleted, updatedAt }) => !isDeleted && updatedAt > enteredAt)
      .map(({ id, volumeMl, updatedAt }) => ({ id, volumeMl, addedAt: updatedAt }));
    const value = additions.reduce((sum, { volumeMl }) => (sum ?? 0) + volumeMl, enteredMl);
    const tally = { enteredMl, syncedMl: 0, additions };
    return { date, habitKey: 'water_ml', source: 'manual', value, tally };
  }

  function saveWaterAddition(addition: { id: string; volumeMl: number; updatedAt: string }) {
    const row = acceptLog(addition);
    if (!waterAdditions.get(row.id)?.isDeleted) waterAdditions.set(row.id, row);
    return getWaterEntry();
  }

  function getDay() {
    return createDaySummary({
      date,
      habitEntries: [getWaterEntry(), rows.get('steps')].filter((entry) => entry && entry.value !== null),
      workoutLogs: listWorkoutLogs(),
      foodLogs: [...rows.values()].filter(({ id, isDeleted }) => id && !isDeleted),
    });
  }

  function handleRequest({ url = '', data, headers }: InternalAxiosRequestConfig): [number, unknown] {
    const accessToken = `access-${state.accessTokenVersion}`;
    if (url.endsWith('/auth/refresh')) return [200, { accessToken, refreshToken: 'refresh' }];
    if (headers.Authorization !== `Bearer ${accessToken}`) return [401, { code: 'unauthenticated' }];
    if (url.includes('/today')) return [200, createTodaySummary({ day: getDay() })];

    const body = JSON.parse(data);
    if (url.endsWith('/habit-entries')) {
      const entry = upsertRow(body.habitKey, { ...body, source: 'manual' });
      return [200, body.habitKey === 'water_ml' ? getWaterEntry() : entry];
    }
    const id = url.split('/').at(-1) ?? '';
    if (url.includes('/water-additions/')) return [200, saveWaterAddition({ ...body, id })];
    if (url.includes('/workout-logs/')) return [200, saveWorkoutLog({ ...body, id })];
    return [200, upsertRow(id, { ...body, id })];
  }

  async function adapter(config: InternalAxiosRequestConfig) {
    const fault = state.isOnline ? state.faults.shift() : 'dropRequest';
    await waitForLatency();
    const isHandled = fault === undefined || fault === 'dropResponse' || fault === 'status500AfterCommit';
    const reply = isHandled ? handleRequest(config) : undefined;
    await waitForLatency();

    if (fault === 'dropRequest' || fault === 'dropResponse')
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const [status, data] = fault ? [Number(fault.match(/\d+/)), {}] : reply!;
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    return response;
  }

  return { adapter, state, getDay, hasReorderedLogs, saveWaterAddition, saveWorkoutLog };
}
