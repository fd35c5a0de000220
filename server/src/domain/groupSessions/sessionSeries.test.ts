import { describe, expect, test } from 'vitest';
import { findChanges, findFreeWeek, planSeriesEdit } from './sessionSeries.js';

const DETAILS = {
  title: 'Group coaching',
  description: '',
  durationMin: 60,
  joinUrl: 'https://meet.example.com',
  hostId: null,
};

const createOccurrence = (seriesDate: string, startsAt: string) => ({
  ...DETAILS,
  id: seriesDate,
  seriesDate,
  startsAt: new Date(startsAt),
  overriddenFields: [],
  cancelledAt: null,
});

test('findChanges compares startsAt by value', () => {
  const stored = createOccurrence('2027-01-13', '2027-01-13T23:00:00Z');

  expect(findChanges(stored, { title: 'New', startsAt: new Date(stored.startsAt) })).toEqual({
    title: 'New',
  });
});

test.each([
  [['2027-01-10'], '2027-01-20'],
  [['2027-01-09', '2027-01-17'], '2027-01-13'],
  [['2027-01-16', '2027-01-20'], '2027-01-27'],
])('findFreeWeek from 2027-01-13 with %j occupied is %s', (occupiedDates, expectedDate) => {
  expect(findFreeWeek('2027-01-13', occupiedDates)).toBe(expectedDate);
});

describe('planSeriesEdit in New York', () => {
  function planStartTimes(startsAt: string) {
    const { laterEdits } = planSeriesEdit({
      series: { ...DETAILS, localTime: '18:00', timezone: 'America/New_York', nextDate: '2027-03-24' },
      session: createOccurrence('2027-03-03', '2027-03-03T23:00:00Z'),
      otherSessions: [
        createOccurrence('2027-03-10', '2027-03-10T23:00:00Z'),
        createOccurrence('2027-03-17', '2027-03-17T22:00:00Z'),
      ],
      changes: { startsAt: new Date(startsAt) },
      now: new Date('2027-03-01T12:00:00Z'),
    });
    return laterEdits.map(({ changes }) => changes.startsAt?.toISOString().slice(5, 16));
  }

  test('keeps a new wall-clock time across daylight saving', () => {
    expect(planStartTimes('2027-03-03T22:00:00Z')).toEqual(['03-10T22:00', '03-17T21:00']);
  });

  test('keeps the dates when a new time crosses midnight in UTC only', () => {
    expect(planStartTimes('2027-03-04T01:00:00Z')).toEqual(['03-11T01:00', '03-18T00:00']);
  });

  test('returns to a wall-clock time after the week in which daylight saving skips it', () => {
    expect(planStartTimes('2027-03-07T07:30:00Z')).toEqual(['03-14T07:30', '03-21T06:30']);
  });
});
