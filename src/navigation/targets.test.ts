import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { listTargetRoutes } from '../utils/targets';
import { SIGNED_IN_AUDIENCES } from './audiences';
import { createLinking } from './linking';
import { getAudienceRoutes } from './routes';

const ID = 'id-1';
const OTHER_ID = 'id-2';
const DATE = '2027-01-20';

test.each([
  [{ kind: 'notifications' }, '/notifications'],
  [{ kind: 'habit', habitKey: 'steps' }, '/habits/steps'],
  [{ kind: 'settings' }, '/settings'],
  [{ kind: 'subscription' }, '/subscription'],
  [{ kind: 'today' }, '/today'],
  [{ kind: 'training_week' }, '/week'],
  [{ kind: 'meals' }, '/meals'],
  [{ kind: 'meals', date: DATE }, `/meals/plan?date=${DATE}`],
  [{ kind: 'macro_targets' }, '/targets'],
  [{ kind: 'check_in_form' }, '/check-in'],
  [{ kind: 'check_in', checkInId: ID }, `/check-ins/${ID}`],
  [{ kind: 'form_checks' }, '/form-checks'],
  [{ kind: 'submission', submissionId: ID }, `/submissions/${ID}`],
  [{ kind: 'reviews' }, '/reviews'],
  [{ kind: 'messages' }, '/messages'],
  [{ kind: 'group_sessions' }, '/sessions'],
  [{ kind: 'group_session', sessionId: ID }, `/sessions/${ID}`],
  [{ kind: 'community' }, '/community'],
  [{ kind: 'community_guidelines' }, '/community/guidelines'],
  [{ kind: 'post', postId: ID }, `/community/posts/${ID}`],
  [{ kind: 'moderation' }, '/manage/moderation'],
  [{ kind: 'roster' }, '/roster'],
  [{ kind: 'member', memberId: ID }, `/members/${ID}`],
  [{ kind: 'member_plan', memberId: ID }, `/members/${ID}?tab=plan`],
  [{ kind: 'member_exercises', memberId: ID }, `/members/${ID}/exercises`],
  [{ kind: 'member_program', memberId: ID }, `/members/${ID}/program`],
  [{ kind: 'member_thread', memberId: ID }, `/members/${ID}/messages`],
  [{ kind: 'member_check_in', memberId: ID, checkInId: OTHER_ID }, `/members/${ID}/check-ins/${OTHER_ID}`],
  [{ kind: 'team' }, '/manage/team'],
  [{ kind: 'team_member', staffId: ID }, `/team/${ID}`],
])('%j opens the same screen as the deep link %s, for every audience', (target, path) => {
  for (const audience of SIGNED_IN_AUDIENCES) {
    const audienceRoutes = getAudienceRoutes(audience);
    const linkedState = getStateFromPath(path, createLinking(audienceRoutes).config);
    const expectedRoutes = linkedState ? [findFocusedRoute(linkedState)] : [];

    const routes = listTargetRoutes(target).filter(({ name }) => audienceRoutes.hasRoute(name));

    const summarizeRoute = ({ name, params }) => ({ audience, name, params: { ...params } });
    expect(routes.map(summarizeRoute)).toEqual(expectedRoutes.map(summarizeRoute));
  }
});
