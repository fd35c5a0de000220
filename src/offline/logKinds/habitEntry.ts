import {
  removeSyncedWeighIn,
  saveCountAddition,
  saveHabitEntry,
  saveWaterAddition,
  type CountAdditionInput,
  type HabitEntry,
  type HabitEntryInput,
  type HabitTally,
  type WaterAdditionInput,
  type WeighInRemoval,
  type WeightEntries,
} from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { findDayEntries, HABIT_NAMES, isBuiltInHabitKey } from '../../utils/habits';
import { LIMITS } from '../../utils/limits';
import { applyToDay, replaceRow, type LogKind } from './logKind';

/** An acknowledged log carries the server's entry, which includes what other phones have logged. */
type WithStoredEntry<Log> = Log & { storedEntry?: HabitEntry };
type HabitLog = HabitEntryInput & { customName?: string };
type WaterAddition = WaterAdditionInput & { id: string };
type CountAddition = CountAdditionInput & { id: string; customName: string };

const getEntryKey = (date: string, habitKey: string) => `${date}:${habitKey}`;

/** Builds the `apply` functions for every operation that returns habit entries. */
function applyToEntries<Log extends { date: string }>(
  update: (entries: HabitEntry[], log: Log) => HabitEntry[],
): LogKind<Log>['apply'] {
  return {
    ...applyToDay<Log>((day, log) => ({ ...day, habitEntries: update(day.habitEntries, log) })),
    listHabitEntries: (entries, log, { query }) =>
      log.date >= query.from && log.date <= query.to ? update(entries, log) : entries,
  };
}

function replaceManualEntry(entries: HabitEntry[], entry: HabitEntry): HabitEntry[] {
  return replaceRow(
    entries,
    ({ date, habitKey, source }) => date === entry.date && habitKey === entry.habitKey && source === 'manual',
    entry.value === null ? null : entry,
  );
}

/** Predicts the water or count entry that a pending log results in. */
function updateTally(
  entries: HabitEntry[],
  { date, habitKey }: Pick<HabitEntry, 'date' | 'habitKey'>,
  update: (tally: HabitTally) => HabitTally,
) {
  const { manualValue, syncedValue, tally: currentTally } = findDayEntries(entries, habitKey, date);
  const tally = update(
    currentTally?.additions.length
      ? currentTally
      : { enteredMl: manualValue, syncedMl: syncedValue ?? 0, additions: [] },
  );
  const { enteredMl, syncedMl, additions } = tally;
  const value =
    additions.length === 0
      ? enteredMl
      : Math.min(
          additions.reduce((sum, { volumeMl }) => sum + volumeMl, enteredMl ?? syncedMl),
          habitKey === 'water_ml' ? LIMITS.MAX_WATER_ML : Infinity,
        );
  return replaceManualEntry(entries, { date, habitKey, source: 'manual', value, tally });
}

function applyManualEntry(entries: HabitEntry[], log: WithStoredEntry<HabitEntryInput>): HabitEntry[] {
  const { date, habitKey, value, updatedAt, storedEntry } = log;
  if (storedEntry) return replaceManualEntry(entries, storedEntry);
  if (!findDayEntries(entries, habitKey, date).tally)
    return replaceManualEntry(entries, { date, habitKey, value, source: 'manual' });
  return updateTally(entries, log, (tally) => ({
    ...tally,
    enteredMl: value,
    additions: tally.additions.filter(({ addedAt }) => addedAt > updatedAt),
  }));
}

function applyAddition(
  entries: HabitEntry[],
  log: WithStoredEntry<CountAdditionInput & { id: string }>,
  amount: number,
): HabitEntry[] {
  const { id, isDeleted, updatedAt, storedEntry } = log;
  if (storedEntry) return replaceManualEntry(entries, storedEntry);
  const addition = isDeleted ? null : { id, volumeMl: amount, addedAt: updatedAt };
  return updateTally(entries, log, (tally) => ({
    ...tally,
    additions: replaceRow(tally.additions, (other) => other.id === id, addition),
  }));
}

function applyWeighInRemoval(entries: HabitEntry[], log: WeighInRemoval): HabitEntry[] {
  return entries.filter(
    ({ date, habitKey, source, value }) =>
      !(habitKey === 'weight_kg' && source !== 'manual' && date === log.date && value === log.value),
  );
}

function isInWeightPage({ cursor, nextCursor }: WeightEntries, date: string): boolean {
  return (!cursor || date < cursor) && (!nextCursor || date >= nextCursor);
}

export const habitEntryKind: LogKind<WithStoredEntry<HabitLog>> = {
  getRowKey: ({ date, habitKey }) => getEntryKey(date, habitKey),
  describe: ({ habitKey, customName = 'Habit', date }) =>
    `${isBuiltInHabitKey(habitKey) ? HABIT_NAMES[habitKey] : customName} for ${formatShortDate(date)}`,
  async send({ customName, ...body }, memberId) {
    const { data } = await saveHabitEntry({ path: { memberId }, body });
    return { ...body, customName, storedEntry: data };
  },
  apply: {
    ...applyToEntries(applyManualEntry),
    getWeightEntries: (response, log) =>
      log.habitKey === 'weight_kg' && isInWeightPage(response, log.date)
        ? { ...response, entries: applyManualEntry(response.entries, log) }
        : response,
  },
  invalidates: ['getProgressSummary', 'getWeightTrend', 'getResults', 'getOwnExpenditure'],
};

export const waterAdditionKind: LogKind<WithStoredEntry<WaterAddition>> = {
  getRowKey: ({ id }) => id,
  getParentRow: ({ date }) => ({ kind: 'habitEntry', rowKey: getEntryKey(date, 'water_ml') }),
  describe: ({ date, isDeleted }) => `Water ${isDeleted ? 'undone' : 'added'} for ${formatShortDate(date)}`,
  async send({ id, ...body }, memberId) {
    const { data } = await saveWaterAddition({ path: { memberId, additionId: id }, body });
    return { id, ...body, storedEntry: data };
  },
  apply: applyToEntries((entries, log) =>
    applyAddition(entries, { ...log, habitKey: 'water_ml' }, log.volumeMl),
  ),
  invalidates: ['getProgressSummary'],
};

export const countAdditionKind: LogKind<WithStoredEntry<CountAddition>> = {
  getRowKey: ({ id }) => id,
  getParentRow: ({ date, habitKey }) => ({ kind: 'habitEntry', rowKey: getEntryKey(date, habitKey) }),
  describe: ({ customName, date, isDeleted }) =>
    `${customName} ${isDeleted ? 'undone' : '+1'} for ${formatShortDate(date)}`,
  async send({ id, customName, ...body }, memberId) {
    const { data } = await saveCountAddition({ path: { memberId, additionId: id }, body });
    return { id, customName, ...body, storedEntry: data };
  },
  apply: applyToEntries((entries, log) => applyAddition(entries, log, 1)),
};

export const weighInRemovalKind: LogKind<WeighInRemoval> = {
  getRowKey: ({ date, value }) => `${date}:${value}`,
  describe: ({ date }) => `Weigh-in removed for ${formatShortDate(date)}`,
  async send(log, memberId) {
    await removeSyncedWeighIn({ path: { memberId }, body: log });
    return log;
  },
  apply: {
    ...applyToEntries(applyWeighInRemoval),
    getWeightEntries: (response, log) => ({
      ...response,
      entries: applyWeighInRemoval(response.entries, log),
    }),
  },
  invalidates: ['getProgressSummary', 'getWeightTrend', 'getResults', 'getOwnExpenditure'],
};
