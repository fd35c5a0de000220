import { START_TIME, TODAY } from '../support/fakeClock.js';

export const LOG_FIELDS = { date: TODAY, updatedAt: START_TIME, isDeleted: false };
export const FOOD_FIELDS = { ...LOG_FIELDS, name: 'Toast', proteinG: 5, carbsG: 20, fatG: 2 };

export async function getBody(user, path, query = {}) {
  return (await user.api.get(path).query(query)).body;
}

/** Returns a function that sends the request. */
export function prepareRequest(user, method, path, body?) {
  return async () => user.api[method](path).send(body);
}
