import type { NotificationTarget } from '../api/generated';

/** The subject of a server notification, or of a local habit reminder. */
export type Target = NotificationTarget;

type StackParamList = ReactNavigation.RootParamList;
type TabParamList = {
  [Tab in Extract<StackParamList['Tabs'], { screen: string }> as Tab['screen']]: Tab['params'];
};

type RouteOf<ParamList, Kind> = {
  [Name in keyof ParamList]: { kind: Kind; name: Name } & (undefined extends ParamList[Name]
    ? { params?: ParamList[Name] }
    : { params: ParamList[Name] });
}[keyof ParamList];

type TargetRoute = RouteOf<StackParamList, 'stack'> | RouteOf<TabParamList, 'tab'>;

function listConnectTabs(section: 'messages' | 'sessions' | 'community'): TargetRoute[] {
  return [
    { kind: 'tab', name: 'Connect', params: { section } },
    { kind: 'tab', name: 'StaffConnect', params: { section } },
  ];
}

/** The routes that show `target`. An audience has at most one of them. */
export function listTargetRoutes(target: Target): TargetRoute[] {
  switch (target.kind) {
    case 'notifications':
      return [{ kind: 'stack', name: 'Notifications' }];
    case 'settings':
      return [{ kind: 'stack', name: 'Settings' }];
    case 'subscription':
      return [{ kind: 'stack', name: 'Subscription' }];
    case 'today':
      return [{ kind: 'tab', name: 'Today' }];
    case 'habit':
      return [{ kind: 'stack', name: 'Habits', params: { habitKey: target.habitKey } }];
    case 'training_week':
      return [{ kind: 'stack', name: 'Week' }];
    case 'meals': {
      const { date } = target;
      return [{ kind: 'tab', name: 'Meals', params: date ? { section: 'plan', date } : undefined }];
    }
    case 'macro_targets':
      return [{ kind: 'stack', name: 'Targets' }];
    case 'check_in_form':
      return [{ kind: 'stack', name: 'CheckIn' }];
    case 'check_in':
      return [{ kind: 'stack', name: 'CheckInDetail', params: { checkInId: target.checkInId } }];
    case 'form_checks':
      return [{ kind: 'stack', name: 'FormChecks' }];
    case 'submission':
      return [
        { kind: 'stack', name: 'Submission', params: { submissionId: target.submissionId } },
        { kind: 'stack', name: 'Review', params: { submissionId: target.submissionId } },
      ];
    case 'reviews':
      return [{ kind: 'tab', name: 'Reviews' }];
    case 'messages':
      return [...listConnectTabs('messages'), { kind: 'tab', name: 'MessageHistory' }];
    case 'group_sessions':
      return listConnectTabs('sessions');
    case 'group_session':
      return [{ kind: 'stack', name: 'GroupSession', params: { sessionId: target.sessionId } }];
    case 'community':
      return listConnectTabs('community');
    case 'community_guidelines':
      return [{ kind: 'stack', name: 'Guidelines' }];
    case 'post':
      return [{ kind: 'stack', name: 'Post', params: { postId: target.postId } }];
    case 'moderation':
      return [{ kind: 'tab', name: 'Manage', params: { section: 'moderation' } }];
    case 'roster':
      return [{ kind: 'tab', name: 'Roster' }];
    case 'weekly_plans':
      return [{ kind: 'stack', name: 'WeeklyPlans' }];
    case 'member':
      return [{ kind: 'stack', name: 'MemberDetail', params: { memberId: target.memberId } }];
    case 'member_plan':
      return [{ kind: 'stack', name: 'MemberDetail', params: { memberId: target.memberId, tab: 'plan' } }];
    case 'member_exercises':
      return [{ kind: 'stack', name: 'MemberExercises', params: { memberId: target.memberId } }];
    case 'member_program':
      return [{ kind: 'stack', name: 'MemberProgram', params: { memberId: target.memberId } }];
    case 'member_thread':
      return [{ kind: 'stack', name: 'Thread', params: { memberId: target.memberId } }];
    case 'member_check_in': {
      const { memberId, checkInId } = target;
      return [{ kind: 'stack', name: 'CheckInReview', params: { memberId, checkInId } }];
    }
    case 'absences':
      return [{ kind: 'stack', name: 'AwayDates' }];
    case 'team':
      return [{ kind: 'tab', name: 'Manage', params: { section: 'team' } }];
    case 'team_member':
      return [{ kind: 'stack', name: 'TeamMember', params: { staffId: target.staffId } }];
    default:
      // Exhaustive at compile time. At run time, a newer server can send a kind that this build lacks.
      target satisfies never;
      return [];
  }
}
