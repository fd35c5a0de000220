import { createCalendarFile } from './calendarFile';

const EVENT = {
  id: 'session-1',
  title: 'Group coaching',
  description: '',
  startsAt: '2027-01-13T23:30:00.000Z',
  durationMin: 60,
  joinUrl: 'https://meet.example.com/weekly',
};

const listUnfoldedLines = (file: string) => file.replaceAll('\r\n ', '').split('\r\n');

test('writes the start and end in UTC', () => {
  expect(listUnfoldedLines(createCalendarFile(EVENT))).toEqual(
    expect.arrayContaining(['DTSTART:20270113T233000Z', 'DTEND:20270114T003000Z']),
  );
});

test('keeps line breaks and delimiters in a title as text', () => {
  const file = createCalendarFile({ ...EVENT, title: 'Q&A; wins, \\ more\r\nEND:VEVENT' });

  expect(listUnfoldedLines(file)).toContain(String.raw`SUMMARY:Q&A\; wins\, \\ more\nEND:VEVENT`);
});

test('folds long lines at 75 bytes without splitting a character', () => {
  const title = '💪'.repeat(40);

  const file = Buffer.from(createCalendarFile({ ...EVENT, title })).toString();

  expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(listUnfoldedLines(file)).toContain(`SUMMARY:${title}`);
});
