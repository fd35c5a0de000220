import type { PauseReason, ProgramWeek, ScheduleDay, ScheduledItem } from '../../../api/generated';
import type { Option } from '../../../components';
import { formatShortDate, formatWeekday } from '../../../utils/dates';
import { describeContent } from './contentLabels';

export const PAUSE_REASON_OPTIONS: Option<PauseReason>[] = [
  { value: 'ill', label: 'Unwell', icon: 'thermometer-outline' },
  { value: 'away', label: 'Away', icon: 'airplane-outline' },
  { value: 'other', label: 'Other' },
];

/** Undefined for a day that is not paused. */
export function describePause({ isPaused, pauseReason, isWithoutAccess }: ScheduleDay): string | undefined {
  if (!isPaused) return isWithoutAccess ? 'Paused · no membership' : undefined;
  if (pauseReason === 'ill') return 'Paused · unwell';
  return pauseReason === 'away' ? 'Paused · away' : 'Paused';
}

export function describeScheduledItem(
  item: Parameters<typeof describeContent>[0] & Partial<ScheduledItem>,
): string {
  const origin = item.movedFromDate;
  const moveLine = origin ? `\nMoved from ${formatWeekday(origin)}, ${formatShortDate(origin)}` : '';
  return describeContent(item) + moveLine;
}

export function describeProgramWeek({ weekNumber, weekCount }: ProgramWeek): string {
  return `Week ${weekNumber} of ${weekCount}`;
}
