import { CohortEditorScreen } from '../../screens/groupSessions/CohortEditorScreen';
import { GroupSessionEditorScreen } from '../../screens/groupSessions/GroupSessionEditorScreen';
import { GroupSessionScreen } from '../../screens/groupSessions/GroupSessionScreen';
import { LEAD_AUDIENCES, STAFF_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const groupSessionsRoutes = {
  GroupSession: defineScreen({
    component: GroupSessionScreen,
    title: 'Session',
    path: 'sessions/:sessionId',
    audiences: ['member', ...STAFF_AUDIENCES],
  }),
  SessionEditor: defineScreen({
    component: GroupSessionEditorScreen,
    title: 'New session',
    path: 'sessions/new',
    audiences: LEAD_AUDIENCES,
  }),
  CohortEditor: defineScreen({
    component: CohortEditorScreen,
    title: 'New cohort',
    path: 'cohorts/new',
    audiences: LEAD_AUDIENCES,
  }),
};
