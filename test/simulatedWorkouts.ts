import fc from 'fast-check';

import type { WorkoutLog } from '../src/api/generated';
import { isTick } from '../src/offline/logKinds/workoutLog';
import { createUpdatedAt } from '../src/utils/timestamps';
import { createWorkoutLog } from './factories/training';

type Action = 'tick' | 'untick' | 'play' | 'edit' | 'delete' | 'undo';

interface WorkoutStep {
  action: Action;
  index: number;
  /** Null clears the details of an edited log. */
  rpe: number | null;
}

interface Phone {
  listLogs: () => WorkoutLog[];
  saveLog: (log: WorkoutLog) => unknown;
}

export const workoutStepArbitraries = {
  action: fc.constantFrom<Action>('tick', 'untick', 'play', 'edit', 'delete', 'undo'),
  index: fc.nat(3),
  rpe: fc.constantFrom(null, 8),
};

/** The rules for one item and date, for a `write` that is newer than all `logs`. */
function applyNewestWrite(logs: WorkoutLog[], write: WorkoutLog): WorkoutLog[] {
  const detailedLogs = logs.filter((log) => log.id !== write.id && !isTick(log));
  const isCounted = !write.isDeleted && (!isTick(write) || detailedLogs.length === 0);
  return isCounted ? [...detailedLogs, write] : detailedLogs;
}

/** Turns steps into the writes that the screens make for one item on `date`, and records them in order. */
export function createWorkoutHistory(date: string) {
  const writes: { phone: Phone; log: WorkoutLog }[] = [];
  const deletedLogsByPhone = new Map<Phone, WorkoutLog[]>();

  function createWrites(phone: Phone, { action, index, rpe }: WorkoutStep): WorkoutLog[] {
    const logs = phone.listLogs();
    const selectedLogs = logs.filter((_log, logIndex) => logIndex === index % logs.length);
    const newLog = createWorkoutLog({ id: `workout-${writes.length}`, date });
    const toDeletion = (log: WorkoutLog) => ({ ...log, isDeleted: true });
    return {
      tick: logs.length === 0 ? [newLog] : [],
      untick: logs.map(toDeletion),
      play: [{ ...newLog, rpe: 5 }],
      edit: selectedLogs.map((log) => ({ ...log, rpe })),
      delete: selectedLogs.map(toDeletion),
      undo: (deletedLogsByPhone.get(phone) ?? []).map((log) => ({ ...log, isDeleted: false })),
    }[action];
  }

  async function runStep(phone: Phone, step: WorkoutStep): Promise<void> {
    const stepWrites = createWrites(phone, step).map((log) => ({ ...log, updatedAt: createUpdatedAt() }));
    deletedLogsByPhone.set(
      phone,
      stepWrites.filter(({ isDeleted }) => isDeleted),
    );
    writes.push(...stepWrites.map((log) => ({ phone, log })));
    for (const write of stepWrites) await phone.saveLog(write);
  }

  return {
    runStep,
    hasWriteFrom: (phone: Phone) => writes.some((write) => write.phone === phone),
    /** The newest of all writes, if `phone` made it. */
    findNewestWrite: (phone: Phone) => (writes.at(-1)?.phone === phone ? writes.at(-1)?.log : undefined),
    /** The logs that the writes give in the order in which they were made. */
    listExpectedLogs: () => writes.map(({ log }) => log).reduce(applyNewestWrite, []),
  };
}

/** A phone that exchanges logs with `server` only in `synchronize`. */
export function createOfflinePhone(server: {
  saveWorkoutLog: (log: WorkoutLog) => unknown;
  getDay: () => { workoutLogs: WorkoutLog[] };
}) {
  const pendingWrites: WorkoutLog[] = [];
  let cachedLogs: WorkoutLog[] = [];
  return {
    listLogs: () => pendingWrites.reduce(applyNewestWrite, cachedLogs),
    saveLog: (log: WorkoutLog) => pendingWrites.push(log),
    synchronize() {
      pendingWrites.splice(0).forEach(server.saveWorkoutLog);
      cachedLogs = server.getDay().workoutLogs;
    },
  };
}
