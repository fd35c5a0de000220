import { LIMITS } from '../utils/limits';
import { MEDIA_LIMITS } from '../utils/mediaLimits';
import { formatCount } from '../utils/numbers';
import { toApiProblem, type ApiProblem } from './apiProblem';
import type { Media, ProblemCode } from './generated';

export const HABIT_LIMIT_MESSAGE = `Up to ${LIMITS.MAX_ACTIVE_CUSTOM_HABITS} extra habits can run at once. Stop one first.`;

export const MESSAGES_BY_CODE: Partial<Record<ProblemCode, string>> = {
  already_staff: 'Someone on the team already uses this email address.',
  check_in_already_replied: 'This check-in already has a reply.',
  broadcast_already_sent:
    'Your first try did go out, before you changed it. Send again only if they should get both.',
  check_in_not_due: "Your next check-in isn't open yet.",
  coach_has_members: 'This account still coaches members. An admin can hand them over under Manage → Team.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used:
    'That code has already been used. If you set a password with it, sign in. If not, ask for a new one.',
  cohort_capacity_too_low: 'More members than that already have a seat.',
  cohort_unavailable: 'That session has just filled up. Please pick another.',
  day_already_passed: 'A day that you changed has ended for her, so it stays as it was.',
  exercise_name_taken: 'The catalog already has an exercise with that name. It may be archived.',
  day_full: 'That day is full. Choose another day.',
  day_paused: 'That day is paused. Resume it first, or choose another day.',
  deficit_not_allowed:
    "While you're pregnant or breastfeeding, your calories can't go under maintenance. Message your coach if you'd like to talk it over.",
  deficit_not_confirmed: "She's pregnant or breastfeeding, so a deficit needs your confirmation.",
  edit_conflict: 'This changed in the meantime. Check it, then try again.',
  email_taken: 'That email already has an account.',
  email_unconfirmed: 'Confirm your email first.',
  habit_limit_reached: HABIT_LIMIT_MESSAGE,
  image_too_many_pixels: `That photo is too large. Photos can be up to ${LIMITS.MAX_IMAGE_PIXELS / 1_000_000} megapixels.`,
  intake_required: 'Tell us about you first.',
  invalid_confirmation_code: "That code isn't right. Check your latest email.",
  invalid_credentials: "That email and password don't match.",
  invalid_invitation_code:
    "That code doesn't match this email address, or it's expired or used. Check both, or sign in if you've already joined.",
  invalid_purchase: "The store didn't recognize that purchase.",
  invalid_request: "Something in there doesn't look right. Check it and try again.",
  invalid_reset_code: "That code isn't right. Check your latest email.",
  invitee_is_subscribed:
    'This email address belongs to a subscribed member. A team account needs a different one.',
  item_already_completed: "You've already done this one, so it stays on its day.",
  item_already_scheduled: 'That day already has this session. Choose another day.',
  item_not_scheduled: 'Your plan has changed since you opened it. Pull down to refresh.',
  last_admin: 'The program needs an admin. Make someone else an admin first.',
  limit_reached: 'This day or list is full. Remove something you no longer need, then try again.',
  log_date_in_future: "That day hasn't come yet. Check the date on your phone.",
  long_code_required: 'Too many wrong codes were tried. Enter the long code from the same email instead.',
  goal_weight_too_low: "That's below a healthy weight for your height, so Sorrel won't set it as a goal.",
  loss_goal_not_allowed: "Sorrel doesn't set a goal to lose weight during pregnancy.",
  macros_exceed_weight: 'The protein, carbs and fat weigh more than the food itself.',
  meal_already_eaten: 'That meal is already marked as eaten, so it stays as it is.',
  meal_date_past: 'That day has passed, so its meals can no longer change.',
  meal_plan_conflict:
    'A meal in this draft has something she avoids, or was archived. Replace it, then publish.',
  meal_plan_replaces_groceries:
    'Some of these meals are now on her grocery list. Check what changes before you send them.',
  meal_plan_unchanged: 'This draft has already been published or discarded.',
  meal_swap_invalid: 'That swap no longer fits this meal. Please choose another.',
  meal_target_required: 'Set her daily targets first, then draft her meals.',
  media_conflict: "That upload didn't finish. Please try again.",
  media_limit_reached:
    'Your space for photos and videos is full. Delete an older form check or photo set, then try again.',
  media_not_ready: "That file hasn't finished uploading. Please add it again.",
  media_storage_unavailable: "We can't store new files right now. Please try again later.",
  media_too_large: 'That file is too large. Try a smaller one.',
  // `getUploadProblemMessage` has the text for a video.,
  media_unsupported: "We can't open that photo. Try a JPEG or PNG.",
  member_not_subscribed: 'She has no active subscription, so this has to wait.',
  not_found: "We couldn't find that. It may have been removed.",
  own_post: "That's your own post.",
  pin_limit_reached: `A topic can have ${LIMITS.MAX_PINNED_POSTS_PER_TOPIC} pinned posts. Unpin one first.`,
  posting_suspended: 'Your posting is paused for now.',
  purchase_owned_by_another_account:
    'This subscription belongs to a different Sorrel account. Sign out, then sign in with the account that bought it.',
  recipe_library_empty: 'No recipe in the library suits her yet. Add recipes under Content.',
  recipe_not_allowed: 'That recipe is archived or has something she avoids.',
  too_many_ingredients: `A recipe can have up to ${LIMITS.MAX_INGREDIENT_COUNT} ingredients. Paste only the ingredient lines.`,
  recipe_title_taken: 'Another recipe already has this title. It may be among the archived ones.',
  request_too_large: "That's too large to send.",
  role_forbidden: "Your account can't do that.",
  schedule_date_out_of_range: 'You can change days from last week up to three months ahead.',
  session_in_past: 'That time has already passed. Pick a later one.',
  session_not_editable: "This session has already started or been cancelled, so it can't change.",
  session_not_started: 'You can add a recording once the session has started.',
  absence_in_past: 'Those dates have passed. Choose a last day from today on.',
  absence_overlaps: 'These dates overlap other away dates. Change those instead.',
  absent_coach_covering:
    'These dates overlap days of covering for a colleague. That cover needs to change first.',
  covering_coach_away: 'She is away on some of those days. Choose someone else.',
  staff_hosts_sessions:
    'This account still hosts upcoming sessions. An admin can hand them over under Manage → Team.',
  status_forbidden: 'That needs an active subscription.',
  store_unavailable: "We can't reach the store right now. Please try again in a moment.",
  target_required: 'Set her daily targets first.',
  template_already_ended: 'From that date the program would already be over. Choose a later start.',
  topic_closed: "That topic isn't open for new posts.",
  topic_name_taken: 'Another topic already has that name.',
  video_has_cuts: 'That video has a part cut out of the middle. Save it as a new video, then send that one.',
  video_too_long: `That video is too long. Form checks can be up to ${LIMITS.MAX_VIDEO_SECONDS} seconds.`,
};

const MESSAGES_BY_KIND: Record<ApiProblem['kind'], string> = {
  offline: "You're offline.",
  unauthenticated: "We couldn't confirm your sign-in. Please try again.",
  rateLimited: 'Too many tries. Wait a few minutes, then try again.',
  refused: "That didn't go through. Please try again.",
  serverError: 'Something went wrong on our side. Please try again in a moment.',
  unexpected: 'Something went wrong. Please try again.',
};

function formatWait(waitSeconds: number): string {
  const minuteCount = Math.ceil(waitSeconds / 60);
  return minuteCount > 90
    ? formatCount(Math.ceil(minuteCount / 60), 'hour')
    : formatCount(minuteCount, 'minute');
}

export function getProblemMessage(problem: ApiProblem): string {
  if (problem.kind === 'rateLimited' && problem.retryAfterSeconds)
    return `Too many tries. Try again in ${formatWait(problem.retryAfterSeconds)}.`;
  const code = 'code' in problem ? problem.code : undefined;
  return (code && MESSAGES_BY_CODE[code]) ?? MESSAGES_BY_KIND[problem.kind];
}

/** Returns the text that the user reads for any thrown `error`. */
export function getErrorMessage(error: unknown): string {
  return getProblemMessage(toApiProblem(error));
}

/** Like `getProblemMessage`, with advice that fits the type of the uploaded file. */
export function getUploadProblemMessage(kind: Media['kind'], problem: ApiProblem): string {
  const isUnsupported = problem.kind === 'refused' && problem.code === 'media_unsupported';
  return isUnsupported && MEDIA_LIMITS[kind].type === 'video'
    ? "We can't play that video. Try an MP4 or MOV file (H.264 or HEVC)."
    : getProblemMessage(problem);
}
