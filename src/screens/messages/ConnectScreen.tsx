import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';

import { ScreenFrame, SegmentedControl } from '../../components';
import { useMessageBadgeCount } from '../../hooks/messages/useInbox';
import { useAccount } from '../../hooks/useAccount';
import { CommunitySegment } from '../community/forum/CommunitySegment';
import { GroupSessionsSegment } from '../groupSessions/GroupSessionsSegment';
import { CoachThread } from './CoachThread';
import { Inbox } from './Inbox';

type ConnectParams = { section: 'messages' | 'sessions' | 'community' };

export function ConnectScreen({ route }: StaticScreenProps<ConnectParams>) {
  const { section } = route.params;
  const navigation = useNavigation<NavigationProp<{ Connect: ConnectParams }, 'Connect'>>();
  const isMember = useAccount().role === 'member';
  const unreadCount = useMessageBadgeCount();

  const options = [
    {
      value: 'messages',
      label: isMember ? 'Coach' : 'Inbox',
      badgeCount: section === 'messages' ? 0 : unreadCount,
    },
    { value: 'sessions', label: 'Sessions' },
    { value: 'community', label: 'Community' },
  ] as const;

  return (
    <ScreenFrame
      header={
        <SegmentedControl
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'messages' && (isMember ? <CoachThread /> : <Inbox />)}
      {section === 'sessions' && <GroupSessionsSegment />}
      {section === 'community' && <CommunitySegment />}
    </ScreenFrame>
  );
}
