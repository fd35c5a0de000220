import type { LocalDate } from '../dates.js';

export const PLAN_UPDATE_KINDS = ['targets', 'meal_plan', 'program'] as const;

/** A plan change, shown as a card in the member's thread. New targets have no end date. */
export interface PlanUpdate {
  kind: (typeof PLAN_UPDATE_KINDS)[number];
  from: LocalDate;
  to: LocalDate | null;
}

/** The member's coach and covering coach answer the thread. While `coachId` is null, any staff user with access does. */
export function isResponder(
  staffId: string,
  { coachId, coveringCoachId }: { coachId: string | null; coveringCoachId: string | null },
): boolean {
  return coachId === null || coachId === staffId || coveringCoachId === staffId;
}
