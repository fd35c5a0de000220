import { GuidelinesScreen } from '../../screens/community/forum/GuidelinesScreen';
import { EditPostScreen, NewPostScreen } from '../../screens/community/forum/PostEditorScreens';
import { PostScreen } from '../../screens/community/forum/PostScreen';
import { HeldTermsScreen } from '../../screens/community/moderation/HeldTermsScreen';
import { SuspensionsScreen } from '../../screens/community/moderation/SuspensionsScreen';
import { TopicsScreen } from '../../screens/community/moderation/TopicsScreen';
import { LEAD_AUDIENCES, STAFF_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

const FORUM_AUDIENCES = ['member', ...STAFF_AUDIENCES] as const;

export const communityRoutes = {
  Post: defineScreen({
    component: PostScreen,
    title: 'Post',
    path: 'community/posts/:postId',
    audiences: FORUM_AUDIENCES,
  }),
  NewPost: defineScreen({
    component: NewPostScreen,
    title: 'New post',
    path: 'community/new',
    audiences: FORUM_AUDIENCES,
  }),
  EditPost: defineScreen({ component: EditPostScreen, title: 'Edit', audiences: FORUM_AUDIENCES }),
  Guidelines: defineScreen({
    component: GuidelinesScreen,
    title: 'Guidelines',
    path: 'community/guidelines',
    audiences: FORUM_AUDIENCES,
  }),
  ForumTopics: defineScreen({
    component: TopicsScreen,
    title: 'Topics',
    path: 'moderation/topics',
    audiences: LEAD_AUDIENCES,
  }),
  HeldTerms: defineScreen({
    component: HeldTermsScreen,
    title: 'Held terms',
    path: 'moderation/held-terms',
    audiences: LEAD_AUDIENCES,
  }),
  Suspensions: defineScreen({
    component: SuspensionsScreen,
    title: 'Suspended members',
    path: 'moderation/suspensions',
    audiences: LEAD_AUDIENCES,
  }),
};
