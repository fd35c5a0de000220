import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { MEMBER_ID } from '../../test/factories/accounts';
import { API_URL } from '../../test/mockApi';
import { createSimulatedServer, FAULTS } from '../../test/simulatedServer';
import { createCredentials, createMemoryTokenStorage } from '../../test/testServices';
import { configureApiClient } from '../api/apiClient';
import { restoreAuthSession } from '../api/authSession';
import type { DaySummary } from '../api/generated';
import { getTodaySummaryOptions } from '../api/generated/@tanstack/react-query.gen';
import { client } from '../api/generated/client.gen';
import { toLocalDate } from '../utils/dates';
import { createUpdatedAt } from '../utils/timestamps';
import { openAccountScope } from './accountScope';
import { applyPendingLogs, enqueueLog, logOutbox } from './logOutbox';

const SEED = 20_270_111;
const HISTORY_COUNT = 500;
const GLASS_ML = 250;

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('logHabit'),
      habitKey: fc.constantFrom('water_ml', 'steps'),
      value: fc.option(fc.nat(9000)),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('addWater') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('undoWater', 'addWaterOnOtherPhone') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('addFood'), proteinG: fc.nat(3) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('editFood'),
      index: fc.nat(),
      proteinG: fc.nat(99),
      isDeleted: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('advanceTime'),
      durationMs: fc.constantFrom(30, 60, 110, 1200, 60_000),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('injectFaults'),
      fault: fc.constantFrom(...FAULTS),
      count: fc.constantFrom(1, 2, 6),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('restart', 'refetch', 'expireToken', 'toggleNetwork', 'retryDeadLettered'),
    }),
  },
);

/** One sorted line per row, so that a duplicated row shows as a repeated line. */
function listRows({ habitEntries, foodLogs }: DaySummary): string[] {
  return [
    ...habitEntries.map(({ habitKey, value }) => `${habitKey}=${value}`),
    ...foodLogs.map(({ id, proteinG }) => `${id}=${proteinG}`),
  ].sort();
}

/** The real auth session, API client, query cache and outbox, against a simulated server. */
async function startSimulation() {
  await AsyncStorage.clear();
  const date = toLocalDate();
  const server = createSimulatedServer(date);
  const tokenStorage = createMemoryTokenStorage(createCredentials(MEMBER_ID));
  configureApiClient(API_URL);
  client.setConfig({ adapter: server.adapter });
  await restoreAuthSession(tokenStorage);

  const todayOptions = getTodaySummaryOptions({ path: { memberId: MEMBER_ID }, query: { date } });
  const expectedValues = new Map<string, number | null>();
  const foodIds: string[] = [];
  /** The additions since the last water total. */
  let glasses: { id: string; isFromOtherPhone: boolean }[] = [];
  let glassCount = 0;
  let scope = openAccountScope(MEMBER_ID);
  let { queryClient } = await scope.ready;

  function saveFood(id: string, proteinG: number, isDeleted: boolean) {
    expectedValues.set(id, isDeleted ? null : proteinG);
    return enqueueLog('foodLog', {
      id,
      date,
      name: 'Oats',
      grams: null,
      proteinG,
      carbsG: 0,
      fatG: 0,
      isDeleted,
      updatedAt: createUpdatedAt(),
    });
  }

  function createGlass(isFromOtherPhone: boolean) {
    const id = `glass-${++glassCount}`;
    glasses.push({ id, isFromOtherPhone });
    return createAddition(id, false);
  }
  const createAddition = (id: string, isDeleted: boolean) => ({
    id,
    date,
    volumeMl: GLASS_ML,
    isDeleted,
    updatedAt: createUpdatedAt(),
  });

  function listExpectedRows() {
    const values = new Map(expectedValues);
    if (glasses.length > 0) values.set('water_ml', (values.get('water_ml') ?? 0) + glasses.length * GLASS_ML);
    return [...values]
      .filter(([, value]) => value !== null)
      .map(([key, value]) => `${key}=${value}`)
      .sort();
  }
  const hasGlassFromOtherPhone = () => glasses.some(({ isFromOtherPhone }) => isFromOtherPhone);
  const listDeadLettered = () => logOutbox.store.getState().filter(({ problem }) => problem);

  const actions = {
    logHabit({ habitKey, value }) {
      expectedValues.set(habitKey, value);
      if (habitKey === 'water_ml') glasses = [];
      return enqueueLog('habitEntry', { date, habitKey, value, updatedAt: createUpdatedAt() });
    },
    addWater: () => enqueueLog('waterAddition', createGlass(false)),
    addWaterOnOtherPhone: () => server.saveWaterAddition(createGlass(true)),
    undoWater() {
      const glass = glasses.findLast(({ isFromOtherPhone }) => !isFromOtherPhone);
      glasses = glasses.filter((other) => other !== glass);
      return glass && enqueueLog('waterAddition', createAddition(glass.id, true));
    },
    addFood: ({ proteinG }) =>
      saveFood(`food-${foodIds.push(`food-${foodIds.length + 1}`)}`, proteinG, false),
    editFood: ({ index, proteinG, isDeleted }) =>
      foodIds.length > 0 && saveFood(foodIds[index % foodIds.length], proteinG, isDeleted),
    advanceTime: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    injectFaults: ({ fault, count }) => server.state.faults.push(...Array(count).fill(fault)),
    expireToken: () => server.state.accessTokenVersion++,
    toggleNetwork: () => (server.state.isOnline = !server.state.isOnline),
    refetch: () => void queryClient.prefetchQuery({ ...todayOptions, staleTime: 0 }),
    retryDeadLettered: () => Promise.all(listDeadLettered().map(logOutbox.retry)),
    async restart() {
      scope.close();
      await restoreAuthSession(tokenStorage);
      scope = openAccountScope(MEMBER_ID);
      ({ queryClient } = await scope.ready);
    },
  };

  actions.refetch();
  await jest.runAllTimersAsync();

  return {
    actions,
    server,
    hasDeadLettered: () => listDeadLettered().length > 0,
    hasGlassFromOtherPhone,
    listExpectedRows,
    listShownRows: () =>
      listRows(
        applyPendingLogs(
          todayOptions.queryKey,
          queryClient.getQueryData(todayOptions.queryKey),
          logOutbox.store.getState(),
        ).day,
      ),
    /** Ends the faults, and runs until the outbox has nothing left to send. */
    async drainOutbox() {
      Object.assign(server.state, { faults: [], isOnline: true });
      await jest.runAllTimersAsync();
      await actions.retryDeadLettered();
      await jest.runAllTimersAsync();
      if (!hasGlassFromOtherPhone()) return;
      actions.refetch();
      await jest.runAllTimersAsync();
    },
    closeScope: () => scope.close(),
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test(`neither loses nor duplicates a log in ${HISTORY_COUNT} random histories`, async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 30, size: 'max' }), async (steps) => {
      const simulation = await startSimulation();
      for (const step of steps) {
        await simulation.actions[step.type](step);
        // A dead-lettered log is shown only in the list of unsent logs.
        // An addition from the other phone shows only after the next response.
        if (!simulation.hasDeadLettered() && !simulation.hasGlassFromOtherPhone())
          expect(simulation.listShownRows()).toEqual(simulation.listExpectedRows());
      }

      await simulation.drainOutbox();

      expect(logOutbox.store.getState()).toEqual([]);
      expect(listRows(simulation.server.getDay())).toEqual(simulation.listExpectedRows());
      await simulation.actions.restart();
      expect(simulation.listShownRows()).toEqual(simulation.listExpectedRows());
      simulation.closeScope();
    }),
    { seed: SEED, numRuns: HISTORY_COUNT },
  );
}, 180_000);

test('keeps a dead-lettered addition when the next one is acknowledged', async () => {
  const { actions, server, drainOutbox, closeScope } = await startSimulation();
  await actions.addWater();
  await actions.addWater();
  await jest.runAllTimersAsync();
  actions.injectFaults({ fault: 'status500', count: 5 });
  await actions.addWater();
  await actions.addWater();
  await jest.runAllTimersAsync();
  expect(listRows(server.getDay())).toEqual(['water_ml=750']);

  await drainOutbox();

  expect(listRows(server.getDay())).toEqual(['water_ml=1000']);
  closeScope();
});

test('sends a water total in the queue format of version 1, below later additions', async () => {
  const { actions, server, drainOutbox, closeScope } = await startSimulation();
  const log = { habitKey: 'water_ml', date: toLocalDate(), value: 750, updatedAt: createUpdatedAt() };
  const entry = {
    id: 1,
    payload: { kind: 'habitEntry', log },
    createdAt: log.updatedAt,
    failureCount: 5,
    problem: { kind: 'serverError' },
  };
  await AsyncStorage.setItem(`queue:logs:${MEMBER_ID}:1`, JSON.stringify(entry));
  await actions.restart();
  await actions.addWater();

  await drainOutbox();

  expect(listRows(server.getDay())).toEqual(['water_ml=1000']);
  closeScope();
});
