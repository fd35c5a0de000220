import { randomUUID } from 'node:crypto';
import { START_TIME } from '../support/fakeClock.js';
import { FOOD_FIELDS, LOG_FIELDS, prepareRequest } from './requests.js';

/** The second is clamped, which also writes to `users`. */
const UPDATE_TIMES = [START_TIME, new Date('2030-01-01')];

/** Food, workout, body and habit logs, with their goals. */
export const LOG_ACTIONS = {
  saveFoodLog: ({ member, pick }) =>
    prepareRequest(member, 'put', `${member.path}/food-logs/${randomUUID()}`, {
      ...FOOD_FIELDS,
      grams: null,
      updatedAt: pick(UPDATE_TIMES),
    }),
  saveOwnFood: ({ member }) =>
    prepareRequest(member, 'put', `${member.path}/own-foods/${member.id}`, {
      ...FOOD_FIELDS,
      kind: 'food',
      items: [{ ...FOOD_FIELDS, grams: null }],
      portions: [],
      cookedGrams: null,
      servingCount: null,
      barcode: null,
      isStarred: false,
    }),
  saveMeasurement: ({ member }) =>
    prepareRequest(member, 'put', `${member.path}/measurements`, { ...LOG_FIELDS, site: 'waist', value: 80 }),
  saveWeightGoal: ({ member, pick }) =>
    prepareRequest(member, 'put', `${member.path}/weight-goal`, { goalKg: pick([62, 64]) }),
  deleteWeightGoal: ({ member }) => prepareRequest(member, 'delete', `${member.path}/weight-goal`),
  saveWorkoutLog: ({ member, contentId }) =>
    prepareRequest(member, 'put', `${member.path}/workout-logs/${randomUUID()}`, {
      ...LOG_FIELDS,
      contentId,
      completedAt: START_TIME,
      rpe: 5,
    }),
  async saveSecondWorkoutTick({ member, contentId }) {
    const tick = { ...LOG_FIELDS, contentId, completedAt: START_TIME, rpe: null };
    await member.api.put(`${member.path}/workout-logs/${randomUUID()}`).send(tick);
    return prepareRequest(member, 'put', `${member.path}/workout-logs/${randomUUID()}`, tick);
  },
  saveWeight: ({ member, pick }) =>
    prepareRequest(member, 'put', `${member.path}/habit-entries`, {
      ...LOG_FIELDS,
      habitKey: 'weight_kg',
      value: pick([69, 70]),
    }),
  async saveCycleDay({ member, pick }) {
    const logId = (await member.api.put('/me/cycle-log')).body.log?.id ?? randomUUID();
    return prepareRequest(member, 'put', '/me/cycle-log/days', {
      ...LOG_FIELDS,
      logId,
      isPeriod: true,
      symptoms: [],
      updatedAt: pick(UPDATE_TIMES),
    });
  },
  eraseCycleLog: ({ member }) => prepareRequest(member, 'delete', '/me/cycle-log'),
  assignHabit: ({ admin, member, pick }) =>
    prepareRequest(admin, 'put', `${member.path}/custom-habits/${randomUUID()}`, {
      title: 'Vegetables',
      kind: 'count',
      unit: 'servings',
      dailyGoal: pick([3, 5]),
      weekdays: [1, 3, 5],
      isStopped: false,
    }),
  async addToCount({ member }) {
    const { customHabits = [] } = (await member.api.get(`${member.path}/habit-settings`)).body;
    return prepareRequest(member, 'put', `${member.path}/count-additions/${randomUUID()}`, {
      ...LOG_FIELDS,
      habitKey: customHabits[0]?.id ?? randomUUID(),
    });
  },
  saveHabitGoal: ({ member, pick }) =>
    prepareRequest(member, 'patch', `${member.path}/habit-settings`, {
      goals: { steps: pick([6000, 9000]) },
    }),
};
