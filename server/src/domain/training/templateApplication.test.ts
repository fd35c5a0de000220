import { expect, test } from 'vitest';
import { listDayReplacements, planReplacements } from './templateApplication.js';

const YESTERDAY = '2027-01-10';
const TODAY = '2027-01-11';

const createItem = (id, fields = {}) => ({
  id,
  title: id,
  movedFromDate: null,
  isCompleted: false,
  ...fields,
});
const createDay = (date, items) => ({
  date,
  items,
  templateId: null,
  isStaffEdited: false,
  isPlanned: true,
  isPaused: false,
});

/** The item ids of `TODAY` after applying a template that gives it `contentIds`. */
function planToday(schedule, contentIds) {
  const itemsByDate = new Map([[TODAY, contentIds.map((id) => createItem(id))]]);
  const application = { templateId: 'template-1', today: TODAY, itemsByDate, schedule };
  const [day] = planReplacements(application, listDayReplacements(application));
  return day.items.map(({ id }) => id);
}

test('keeps an item that was moved from a past day', () => {
  const schedule = [createDay(TODAY, [createItem('legs', { movedFromDate: YESTERDAY })])];

  expect(planToday(schedule, ['core'])).toEqual(['core', 'legs']);
});

test('does not restore an item that was moved to a day that has passed', () => {
  const schedule = [
    createDay(YESTERDAY, [createItem('legs', { movedFromDate: TODAY })]),
    createDay(TODAY, []),
  ];

  expect(planToday(schedule, ['legs'])).toEqual([]);
});

test('adds template items up to MAX_ITEMS_PER_DAY', () => {
  const schedule = [createDay(TODAY, [createItem('legs', { isCompleted: true })])];

  expect(planToday(schedule, ['1', '2', '3', '4', '5', '6'])).toEqual(['1', '2', '3', '4', '5', 'legs']);
});
