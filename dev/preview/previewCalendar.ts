import type { Calendar } from '../../src/services/calendar';
import { formatDateTime } from '../../src/utils/dates';

/** Shows the event in a browser dialog, in place of the system's event editor. */
export function createPreviewCalendar(): Calendar {
  return {
    async openEventEditor({ title, startDate, location }) {
      window.alert(['New calendar event', title, formatDateTime(startDate), location].join('\n'));
      return 'opened';
    },
  };
}
