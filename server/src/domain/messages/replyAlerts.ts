import { addHours } from 'date-fns/addHours';

/** The hours of waiting after which each alert is due. */
export const REPLY_ALERT_HOURS = { reminder: 20, escalation: 24 } as const;

type ReplyAlert = keyof typeof REPLY_ALERT_HOURS;

interface ThreadWait {
  waitingSince: Date | null;
  /** The time of the thread's latest alert, which can belong to an earlier wait. */
  alertedAt: Date | null;
}

/** The alerts that have become due since `alertedAt`, earliest first. */
export function listDueAlerts({ waitingSince, alertedAt }: ThreadWait, now: Date): ReplyAlert[] {
  if (!waitingSince) return [];
  return (['reminder', 'escalation'] as const).filter((alert) => {
    const dueAt = addHours(waitingSince, REPLY_ALERT_HOURS[alert]);
    return dueAt <= now && (alertedAt === null || alertedAt < dueAt);
  });
}
