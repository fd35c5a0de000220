import type { CurrentUser } from '../api/generated';
import { formatShortDate } from './dates';
import { getFirstName } from './names';

/** Describes the covering coach to the member; null unless the member's coach is away. */
export function describeCover(member: CurrentUser['member']): string | null {
  if (!member?.cover || !member.coach) return null;
  return `Covering for ${getFirstName(member.coach.displayName)} through ${formatShortDate(member.cover.lastDate)}`;
}
