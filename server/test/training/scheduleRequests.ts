import { addLocalDays } from '../../src/domain/dates.js';
import { TODAY } from '../support/fakeClock.js';

export const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);

/** Requests on one member's schedule. Dates are offsets from `TODAY`. */
export function createScheduleRequests(member, staff) {
  const path = `/members/${member.id}/schedule`;
  const getDays = async (fromOffset, toOffset = fromOffset) =>
    (await staff.api.get(path).query({ from: getDate(fromOffset), to: getDate(toOffset) })).body;
  const saveDays = (days, user = staff) => user.api.patch(path).send({ days });

  /** The input that gives a day `items`, with the day's current version. */
  async function createDayInput(dayOffset, items) {
    const [{ date, version }] = await getDays(dayOffset);
    return { date, version, contentIds: items.map(({ id }) => id) };
  }

  return {
    getDays,
    saveDays,
    createDayInput,
    editDay: async (dayOffset, items) => saveDays([await createDayInput(dayOffset, items)]),
    listTitles: async (fromOffset, toOffset?) =>
      (await getDays(fromOffset, toOffset)).map(({ items }) => items.map(({ title }) => title)),
    moveItem: (item, fromOffset, toOffset) =>
      member.api
        .post(`${path}/moves`)
        .send({ contentId: item.id, fromDate: getDate(fromOffset), toDate: getDate(toOffset) }),
    pauseDays: (fromOffset, toOffset) =>
      member.api
        .post(`${path}/pauses`)
        .send({ range: { from: getDate(fromOffset), to: getDate(toOffset) }, reason: 'ill' }),
  };
}
