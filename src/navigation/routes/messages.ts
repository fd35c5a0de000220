import { useMessageBadgeCount } from '../../hooks/messages/useInbox';
import { BroadcastScreen } from '../../screens/messages/broadcast/BroadcastScreen';
import { CoachThread } from '../../screens/messages/CoachThread';
import { ConnectScreen } from '../../screens/messages/ConnectScreen';
import { SavedRepliesScreen } from '../../screens/messages/savedReplies/SavedRepliesScreen';
import { ThreadScreen } from '../../screens/messages/ThreadScreen';
import { STAFF_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

const connectTab = {
  component: ConnectScreen,
  title: 'Connect',
  path: ':section(messages|sessions|community)',
  initialParams: { section: 'messages' },
  icon: 'chatbubbles',
  useBadgeCount: useMessageBadgeCount,
} as const;

export const messagesRoutes = {
  Connect: defineTab({ ...connectTab, audiences: ['member'], order: 5 }),
  StaffConnect: defineTab({ ...connectTab, audiences: STAFF_AUDIENCES, order: 3 }),
  MessageHistory: defineTab({
    component: CoachThread,
    title: 'Messages',
    path: 'messages',
    audiences: ['lapsed'],
    icon: 'chatbubbles',
    order: 5,
  }),
  SavedReplies: defineScreen({
    component: SavedRepliesScreen,
    title: 'Saved replies',
    path: 'saved-replies',
    audiences: STAFF_AUDIENCES,
  }),
  Broadcast: defineScreen({
    component: BroadcastScreen,
    title: 'Message members',
    audiences: STAFF_AUDIENCES,
  }),
  Thread: defineScreen({
    component: ThreadScreen,
    title: 'Messages',
    path: 'members/:memberId/messages',
    audiences: STAFF_AUDIENCES,
  }),
};
