import { createDaySummary } from '../../../test/factories/days';
import { createWorkoutLog } from '../../../test/factories/training';
import { workoutLogKind } from './workoutLog';

const tick = createWorkoutLog({ id: 'tick' });
const detailedLog = createWorkoutLog({ id: 'detailed', rpe: 7 });

function applyLog(workoutLogs, log) {
  const [day] = workoutLogKind.apply.listDaySummaries(
    [createDaySummary({ date: log.date, workoutLogs })],
    log,
  );
  return day.workoutLogs;
}

test('a detailed log replaces the tick of its item', () => {
  expect(applyLog([tick], detailedLog)).toEqual([detailedLog]);
});

test('a tick replaces the tick of its item', () => {
  const newerTick = { ...tick, id: 'newer' };

  expect(applyLog([tick], newerTick)).toEqual([newerTick]);
});

test('a detailed log keeps the tick of another item', () => {
  expect(applyLog([{ ...tick, contentId: 'other' }], detailedLog)).toHaveLength(2);
});

test('a detailed log keeps another detailed log of its item', () => {
  expect(applyLog([{ ...detailedLog, id: 'first' }], detailedLog)).toHaveLength(2);
});

test('the deletion of a detailed log keeps a tick that is not older', () => {
  expect(applyLog([tick], { ...detailedLog, isDeleted: true })).toEqual([tick]);
});

test('a tick is not added beside a detailed log', () => {
  expect(applyLog([detailedLog], tick)).toEqual([detailedLog]);
});

test('a log whose details are cleared is removed beside a detailed log', () => {
  expect(applyLog([detailedLog, { ...tick, rpe: 5 }], tick)).toEqual([detailedLog]);
});

test('the deletion of an uncached log removes an older tick', () => {
  const deletion = { ...detailedLog, isDeleted: true, updatedAt: '2027-01-11T09:00:00.000Z' };

  expect(applyLog([tick], deletion)).toEqual([]);
});
