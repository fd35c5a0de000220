import { addMinutes } from 'date-fns';

interface CalendarEvent {
  id: string;
  title: string;
  description: string;
  startsAt: string;
  durationMin: number;
  joinUrl: string;
}

/** RFC 5545 allows 75 octets on a line, and a continuation line starts with a space. */
const MAX_LINE_BYTES = 74;

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 0;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}

function formatUtcTime(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** An iCalendar file with one event. Its UID is stable, so importing it again does not add a second event. */
export function createCalendarFile(event: CalendarEvent, now = new Date()): string {
  const startsAt = new Date(event.startsAt);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Sorrel//Group sessions//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${formatUtcTime(now)}`,
    `DTSTART:${formatUtcTime(startsAt)}`,
    `DTEND:${formatUtcTime(addMinutes(startsAt, event.durationMin))}`,
    `SUMMARY:${escapeText(event.title)}`,
    `DESCRIPTION:${escapeText(`${event.description}\n\nJoin: ${event.joinUrl}`.trim())}`,
    `LOCATION:${escapeText(event.joinUrl)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
