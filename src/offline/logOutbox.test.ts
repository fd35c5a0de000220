import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { MEMBER_ID } from '../../test/factories/accounts';
import { listRows, startSimulation } from '../../test/outboxSimulation';
import { FAULTS } from '../../test/simulatedServer';
import { workoutStepArbitraries } from '../../test/simulatedWorkouts';
import type { WorkoutLog } from '../api/generated';
import { toLocalDate } from '../utils/dates';
import { createUpdatedAt } from '../utils/timestamps';
import { isTick } from './logKinds/workoutLog';
import { logOutbox } from './logOutbox';

const SEED = 20_270_111;
const HISTORY_COUNT = 500;
/** Server time reaches a sent `updatedAt` within its first retries, within later ones, or never. */
const CLOCK_SKEWS_MS = [200, 5000, 3_600_000];

const HABIT_AND_FOOD_STEPS = [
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
];

const WORKOUT_STEPS = [
  { weight: 10, arbitrary: fc.record({ type: fc.constant('logWorkout'), ...workoutStepArbitraries }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('logWorkoutOnOtherPhone'),
      isOnline: fc.boolean(),
      ...workoutStepArbitraries,
    }),
  },
];

const DELIVERY_STEPS = [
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
];

type Simulation = Awaited<ReturnType<typeof startSimulation>>;

const listWorkoutRows = (logs: WorkoutLog[]) => logs.map(({ id, rpe }) => `${id}=${rpe}`).sort();

/** Logs from the other phone show only after a later response, so the checks are weaker once there is one. */
function expectShownLogs(simulation: Simulation) {
  const day = simulation.getShownDay();
  const ticks = day.workoutLogs.filter(isTick);
  if (ticks.length > 0) expect(day.workoutLogs).toHaveLength(1);
  // A dead-lettered log is shown only in the list of unsent logs.
  if (simulation.hasDeadLettered() || simulation.server.hasReorderedLogs()) return;

  if (!simulation.hasGlassFromOtherPhone()) expect(listRows(day)).toEqual(simulation.listExpectedRows());
  if (!simulation.hasWorkoutFromOtherPhone())
    expect(listWorkoutRows(day.workoutLogs)).toEqual(listWorkoutRows(simulation.listExpectedWorkoutLogs()));
  if (simulation.getNewestOwnWorkoutWrite()?.isDeleted) expect(ticks).toEqual([]);
}

/** The phone agrees with the server, and both with the order of the steps unless clamping changed that order. */
function expectFinalLogs({ server, getShownDay, listExpectedRows, listExpectedWorkoutLogs }: Simulation) {
  const storedDay = server.getDay();
  expect(listRows(getShownDay())).toEqual(listRows(storedDay));
  expect(listWorkoutRows(getShownDay().workoutLogs)).toEqual(listWorkoutRows(storedDay.workoutLogs));
  if (server.hasReorderedLogs()) return;

  expect(listRows(storedDay)).toEqual(listExpectedRows());
  expect(listWorkoutRows(storedDay.workoutLogs)).toEqual(listWorkoutRows(listExpectedWorkoutLogs()));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test.each([
  ['habit or food log', 'correct', HABIT_AND_FOOD_STEPS, [0]],
  ['workout log', 'correct', WORKOUT_STEPS, [0]],
  ['habit or food log', 'ahead', HABIT_AND_FOOD_STEPS, CLOCK_SKEWS_MS],
  ['workout log', 'ahead', WORKOUT_STEPS, CLOCK_SKEWS_MS],
])(
  `neither loses nor duplicates a %s in ${HISTORY_COUNT} random histories with clocks that are %s`,
  async (_kind, _clock, logSteps, clockSkewsMs) => {
    const stepArbitrary = fc.oneof(...logSteps, ...DELIVERY_STEPS);
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 8, maxLength: 30, size: 'max' }),
        fc.constantFrom(...clockSkewsMs),
        async (steps, clockSkewMs) => {
          const simulation = await startSimulation(clockSkewMs);
          for (const step of steps) {
            await simulation.actions[step.type](step);
            expectShownLogs(simulation);
          }

          await simulation.drainOutbox();

          expect(logOutbox.store.getState()).toEqual([]);
          await simulation.actions.restart();
          expectFinalLogs(simulation);
          simulation.closeScope();
        },
      ),
      { seed: SEED, numRuns: HISTORY_COUNT },
    );
  },
  180_000,
);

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
