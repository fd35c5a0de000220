import AsyncStorage from '@react-native-async-storage/async-storage';

import { configureApiClient } from '../src/api/apiClient';
import { restoreAuthSession } from '../src/api/authSession';
import type { DaySummary } from '../src/api/generated';
import { getTodaySummaryOptions } from '../src/api/generated/@tanstack/react-query.gen';
import { client } from '../src/api/generated/client.gen';
import { openAccountScope } from '../src/offline/accountScope';
import { applyPendingLogs, enqueueLog, logOutbox } from '../src/offline/logOutbox';
import { toLocalDate } from '../src/utils/dates';
import { createUpdatedAt } from '../src/utils/timestamps';
import { MEMBER_ID } from './factories/accounts';
import { API_URL } from './mockApi';
import { createSimulatedServer } from './simulatedServer';
import { createOfflinePhone, createWorkoutHistory } from './simulatedWorkouts';
import { createCredentials, createMemoryTokenStorage } from './testServices';

const GLASS_ML = 250;

/** One sorted line per row, so that a duplicated row shows as a repeated line. */
export function listRows({ habitEntries, foodLogs }: DaySummary): string[] {
  return [
    ...habitEntries.map(({ habitKey, value }) => `${habitKey}=${value}`),
    ...foodLogs.map(({ id, proteinG }) => `${id}=${proteinG}`),
  ].sort();
}

/** The real auth session, API client, query cache and outbox, against a simulated server. */
export async function startSimulation(clockSkewMs = 0) {
  await AsyncStorage.clear();
  const date = toLocalDate();
  const server = createSimulatedServer(date, clockSkewMs);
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

  const getShownDay = () =>
    applyPendingLogs(
      todayOptions.queryKey,
      queryClient.getQueryData(todayOptions.queryKey),
      logOutbox.store.getState(),
    ).day;
  const workouts = createWorkoutHistory(date);
  const thisPhone = {
    listLogs: () => getShownDay().workoutLogs,
    saveLog: (log) => enqueueLog('workoutLog', log),
  };
  const otherPhone = createOfflinePhone(server);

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
    logWorkout: (step) => workouts.runStep(thisPhone, step),
    async logWorkoutOnOtherPhone(step) {
      if (step.isOnline) otherPhone.synchronize();
      await workouts.runStep(otherPhone, step);
      if (step.isOnline) otherPhone.synchronize();
    },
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
    getShownDay,
    listExpectedWorkoutLogs: workouts.listExpectedLogs,
    hasWorkoutFromOtherPhone: () => workouts.hasWriteFrom(otherPhone),
    getNewestOwnWorkoutWrite: () => workouts.findNewestWrite(thisPhone),
    /** Ends the faults, and runs until the outbox has nothing left to send. */
    async drainOutbox() {
      Object.assign(server.state, { faults: [], isOnline: true });
      await jest.runAllTimersAsync();
      await actions.retryDeadLettered();
      await jest.runAllTimersAsync();
      otherPhone.synchronize();
      if (!hasGlassFromOtherPhone() && !workouts.hasWriteFrom(otherPhone)) return;
      actions.refetch();
      await jest.runAllTimersAsync();
    },
    closeScope: () => scope.close(),
  };
}
