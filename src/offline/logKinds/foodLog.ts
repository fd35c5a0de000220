import {
  saveEatenMeal,
  saveFoodLog,
  type EatenMealInput,
  type FoodLog,
  type FoodLogInput,
  type MealSlot,
} from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { applyToDay, replaceRow, type LogKind } from './logKind';

/** `pictureId` is for display until the next refetch. The server neither reads nor acknowledges it. */
type Picture = Pick<FoodLog, 'pictureId'>;
type QueuedFoodLog = FoodLogInput & Picture & { id: string };
type QueuedEatenMeal = EatenMealInput & Picture & { date: string; slot: MealSlot };

function describeFood({ name, date, isDeleted }: QueuedFoodLog | QueuedEatenMeal): string {
  return `${isDeleted ? 'Removed ' : ''}${name}, ${formatShortDate(date)}`;
}

/** The values of the fields that an eaten meal, or a log queued by an earlier release, does not have. */
const DEFAULT_FIELDS = {
  slot: null,
  quantity: null,
  unit: null,
  kcalWithoutMacros: 0,
  fiberG: null,
  recipeId: null,
};

function toFoodLog(log: QueuedFoodLog): FoodLog {
  return { ...DEFAULT_FIELDS, ...log, plannedSlot: null, servings: null };
}

export const foodLogKind: LogKind<QueuedFoodLog> = {
  getRowKey: ({ id }) => id,
  describe: describeFood,
  async send({ id, pictureId, ...body }, memberId) {
    const { data } = await saveFoodLog({ path: { memberId, foodLogId: id }, body });
    return { ...data, pictureId };
  },
  apply: {
    ...applyToDay((day, log) => ({
      ...day,
      foodLogs: replaceRow(day.foodLogs, ({ id }) => id === log.id, log.isDeleted ? null : toFoodLog(log)),
    })),
    listRecentFoods(logs, log) {
      const otherLogs = logs.filter(({ id }) => id !== log.id);
      return log.isDeleted ? otherLogs : [toFoodLog(log), ...otherLogs];
    },
  },
};

export const eatenMealKind: LogKind<QueuedEatenMeal> = {
  getRowKey: ({ date, slot }) => `${date}:${slot}`,
  describe: describeFood,
  async send(log, memberId) {
    const { date, slot, pictureId, ...body } = log;
    const { data } = await saveEatenMeal({ path: { memberId, date, slot }, body });
    return {
      ...data,
      slot,
      pictureId,
      recipeId: data.recipeId ?? log.recipeId,
      servings: data.servings ?? log.servings,
    };
  },
  apply: applyToDay((day, { slot, ...log }) => {
    // The server identifies a snapshot by date and slot, and assigns its id.
    const row: FoodLog = {
      ...DEFAULT_FIELDS,
      id: `${log.date}-${slot}`,
      ...log,
      grams: null,
      plannedSlot: slot,
    };
    const foodLogs = replaceRow(
      day.foodLogs,
      ({ plannedSlot }) => plannedSlot === slot,
      log.isDeleted ? null : row,
    );
    return { ...day, foodLogs };
  }),
};
