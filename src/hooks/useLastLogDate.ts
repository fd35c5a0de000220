import { toLocalDate } from '../utils/dates';
import { useAccount } from './useAccount';
import { useLocalToday } from './useLocalToday';

/** The last date that can have logs: today, or the day on which a lapsed member's access ended. */
export function useLastLogDate(): string {
  const { member } = useAccount();
  const today = useLocalToday();
  if (member?.status !== 'lapsed' || !member.entitlement) return today;
  const endDate = toLocalDate(member.entitlement.accessEndsAt);
  return endDate < today ? endDate : today;
}
