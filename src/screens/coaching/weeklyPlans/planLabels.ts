import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { daysInWeek } from 'date-fns/constants';

import type { PlanBlocker, WeeklyPlan } from '../../../api/generated';
import { formatDateRange, formatShortDate, formatWeekday, parseDate } from '../../../utils/dates';
import { formatCount, formatNumber } from '../../../utils/numbers';

type BlockerOf<Reason> = Extract<PlanBlocker, { reason: Reason }>;

const CHANGED_INPUT_LABELS: Record<BlockerOf<'input_changed'>['input'], string> = {
  lifeStage: 'Her life stage changed',
  intake: 'Her intake answers changed',
  target: 'Her targets changed',
  cookingPreferences: 'Her cooking preferences changed',
  recipes: 'A recipe changed or she ruled it out',
};

const NUTRIENT_SUBJECTS: Record<BlockerOf<'off_target'>['nutrient'], string> = {
  kcal: 'Calories are',
  proteinG: 'Protein is',
  carbsG: 'Carbs are',
  fatG: 'Fat is',
};

/** `today`, `tomorrow`, `on Tuesday` within the coming week, else `on Jan 18`. */
export function formatNearDay(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseDate(date), parseDate(today));
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `on ${dayCount > 0 && dayCount < daysInWeek ? formatWeekday(date, 'long') : formatShortDate(date)}`;
}

function describeMiss({ nutrient, difference, dayCount }: BlockerOf<'off_target'>): string {
  const amount = `${formatNumber(Math.abs(difference))}${nutrient === 'kcal' ? '' : ' g'}`;
  return `${NUTRIENT_SUBJECTS[nutrient]} ${amount} ${difference > 0 ? 'over' : 'short'} on ${formatCount(dayCount, 'day')}`;
}

function describeProgramEnd({ program, today }: WeeklyPlan): string {
  const lastDate = program?.lastDate ?? today;
  return `Her program ${lastDate < today ? 'ended' : 'ends'} ${formatNearDay(lastDate, today)}`;
}

export function describeBlocker(blocker: PlanBlocker, plan: WeeklyPlan): string {
  switch (blocker.reason) {
    case 'pregnancy_review':
      return 'Review her plan for pregnancy or breastfeeding';
    case 'check_in_waiting':
      return 'Her check-in is waiting';
    case 'no_target':
      return 'She has no targets yet';
    case 'not_drafted':
      return 'Her week has no draft yet';
    case 'edited':
      return 'Edited by hand, not published yet';
    case 'start_passed':
      return "Her draft's first day has passed";
    case 'input_changed':
      return CHANGED_INPUT_LABELS[blocker.input];
    case 'off_target':
      return describeMiss(blocker);
    case 'partly_paused':
      return `She has paused ${formatCount(blocker.dayCount, 'day')} of that week`;
    case 'no_successor':
      return describeProgramEnd(plan);
    case 'pain_report':
      return `${describeProgramEnd(plan)}, and she reported pain`;
    case 'program_in_pregnancy':
      return `${describeProgramEnd(plan)}, and she is pregnant`;
    default:
      // A newer server can send a reason that this build lacks.
      blocker satisfies never;
      return 'Take a look before publishing';
  }
}

/** The lines under the member's name. */
export function describePlan(plan: WeeklyPlan): string {
  const { status, blockers, pausedRange, meals, program, today } = plan;
  if (status === 'lapsed') return 'Her membership has ended';
  if (status === 'paused' && pausedRange)
    return `Paused ${formatDateRange(pausedRange.from, pausedRange.to)}`;
  const [blocker, ...otherBlockers] = blockers;
  if (blocker) {
    return (
      describeBlocker(blocker, plan) + (otherBlockers.length > 0 ? `\u00a0+${otherBlockers.length}` : '')
    );
  }
  const successor = program?.successor;
  return [
    meals && `${formatCount(meals.recipeCount, 'recipe')} · ${formatCount(meals.groceryItemCount, 'item')}`,
    successor && `Starts ${successor.title} ${formatNearDay(successor.startDate, today)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The dates that the drafts of `plans` span; undefined without any. */
export function describeDraftedDates(plans: WeeklyPlan[]): string | undefined {
  const dates = plans.flatMap(({ meals }) => (meals?.recipeCount ? [meals.from, meals.to] : [])).sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  return from && to && `Drafted for ${formatDateRange(from, to)}.`;
}
