import {
  formatDateList,
  formatDateRange,
  formatLongDate,
  formatRelativeDay,
  formatRelativeTime,
  listDates,
  toLocalDate,
} from './dates';

const NOW = new Date(2027, 0, 11, 12);

describe('local dates', () => {
  it('keeps 23:55 in New York on its local date', () => {
    expect(toLocalDate('2026-12-18T04:55:00Z')).toBe('2026-12-17');
  });

  it('joins the consecutive dates of a list into ranges', () => {
    expect(formatDateList(['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-09'])).toBe('Jan 4–6, Jan 9');
  });

  it('formats a local date without shifting it', () => {
    expect(formatLongDate('2027-01-11')).toBe('Monday, January 11');
  });

  it('lists dates across a year boundary', () => {
    expect(listDates('2026-12-31', 2)).toEqual(['2026-12-31', '2027-01-01']);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-11', '2027-01-11', 'Jan 11'],
    ['2027-01-11', '2027-01-17', 'Jan 11–17'],
    ['2027-01-28', '2027-02-03', 'Jan 28 – Feb 3'],
  ])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-14', 'Thu, Jan 14'],
    ['2026-12-30', 'Dec 30, 2026'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatRelativeDay(date, NOW)).toBe(expectedText);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-11T12:03', 'just now'],
    ['2027-01-11T11:55', '5 min ago'],
    ['2027-01-11T09:00', '3 h ago'],
    ['2027-01-10T09:00', 'yesterday'],
    ['2027-01-07T09:00', '4 days ago'],
    ['2027-01-02T09:00', 'Jan 2'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatRelativeTime(timestamp, NOW)).toBe(expectedText);
  });
});
