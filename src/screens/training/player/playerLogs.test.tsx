import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createContentItem, createWorkoutLog } from '../../../../test/factories/training';
import {
  completeWorkout,
  pressButton,
  renderPlayer,
  resetPlayerState,
  setTime,
  tickSet,
  typeLoad,
  waitForLog,
} from '../../../../test/screens/player';

const LAST_SET = { loadKg: 14, reps: 10 };

beforeEach(resetPlayerState);

test('omits sets that are neither ticked nor typed', async () => {
  const { logRequests } = await renderPlayer();

  tickSet(1);
  await completeWorkout();

  await waitFor(() =>
    expect(logRequests[0].body).toMatchObject({ rpe: null, exercises: [{ sets: [LAST_SET] }] }),
  );
});

test('a workout session after a tick is saved with a new id', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), {
    workoutLogs: [createWorkoutLog({ id: 'tick' })],
  });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  await waitForLog(logRequests);
  expect(logRequests[0].params.id).not.toBe('tick');
});

test('a workout session of under a minute after a tick has no durationSeconds', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), { workoutLogs: [createWorkoutLog()] });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  expect((await waitForLog(logRequests)).durationSeconds).toBeNull();
});

test('a repeated workout session of under a minute has durationSeconds 0, so it is not a tick', async () => {
  const { logRequests } = await renderPlayer(createContentItem(), {
    workoutLogs: [createWorkoutLog({ rpe: 7 })],
  });
  await screen.findByText("You've done this today.");

  await completeWorkout();

  expect((await waitForLog(logRequests)).durationSeconds).toBe(0);
});

test('a saved log links to its editor', async () => {
  const log = createWorkoutLog();
  const { onNavigate } = await renderPlayer(createContentItem(), { workoutLogs: [log] });

  await pressButton('Edit log');

  expect(onNavigate).toHaveBeenCalledWith('WorkoutLogEditor', {
    workoutLogId: log.id,
    date: log.date,
    contentId: log.contentId,
  });
});

describe('typed sets without a tick', () => {
  test('are logged by default', async () => {
    const { logRequests } = await renderPlayer();

    typeLoad('20');
    await completeWorkout();

    const set = { loadKg: 20, reps: 10 };
    expect((await waitForLog(logRequests)).exercises[0].sets).toEqual([set, set]);
  });

  test('are omitted when their switch is off', async () => {
    const { logRequests } = await renderPlayer();
    typeLoad('20');
    await pressButton('Complete');

    fireEvent(await screen.findByLabelText('Log 2 sets you filled in'), 'valueChange', false);
    await pressButton('Save workout');
    await screen.findByText('Workout complete');

    expect((await waitForLog(logRequests)).exercises).toEqual([]);
  });
});

describe("the log's date", () => {
  test('is the start date when the workout spans midnight', async () => {
    setTime('2027-01-11T23:40');
    const { logRequests } = await renderPlayer();
    tickSet(1);

    setTime('2027-01-12T00:03');
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
    expect(screen.getByText(/It counts for yesterday/)).toBeOnTheScreen();
  });

  test('is the start date when a meditation spans midnight', async () => {
    setTime('2027-01-11T23:55');
    const item = createContentItem({ type: 'meditation', workoutStyle: null, exercises: [] });
    const { logRequests } = await renderPlayer(item);

    setTime('2027-01-12T00:03');
    await pressButton('Complete');
    await screen.findByText('Session complete');

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });

  test('is the start date after a restart past midnight', async () => {
    setTime('2027-01-11T23:40');
    const { unmount } = await renderPlayer();
    tickSet(1);
    unmount();

    setTime('2027-01-12T00:03');
    const { logRequests } = await renderPlayer();
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });

  test.each(['2027-01-10', '2027-01-12'])('is %s for the item opened on that date', async (date) => {
    const { logRequests } = await renderPlayer(createContentItem(), { date });

    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date });
  });

  test('can be changed to today', async () => {
    const { logRequests } = await renderPlayer(createContentItem(), { date: '2027-01-12' });

    await pressButton('Use today');
    await completeWorkout();

    expect(await waitForLog(logRequests)).toMatchObject({ date: '2027-01-11' });
  });
});
