import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { memo } from 'react';

import type { TodaySummary } from '../../api/generated';
import { CountBadge, ListRow, RowGroup } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useClockValue } from '../../hooks/useLocalToday';
import { describeCover } from '../../utils/cover';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

type ConnectCardProps = Pick<TodaySummary, 'nextSession' | 'unreadMessageCount'>;

export const ConnectCard = memo(function ConnectCard({ nextSession, unreadMessageCount }: ConnectCardProps) {
  const navigation = useNavigation();
  const { member } = useAccount();
  // A summary that was cached offline can contain a group session that has ended.
  const hasEnded = useClockValue(
    (now) => nextSession !== null && addMinutes(nextSession.startsAt, nextSession.durationMin) < now,
  );

  return (
    <RowGroup>
      {nextSession && !hasEnded && (
        <ListRow
          title={nextSession.title}
          subtitle={formatDateTime(nextSession.startsAt)}
          icon="people"
          iconTone="amber"
          onPress={() => navigation.navigate('Tabs', { screen: 'Connect', params: { section: 'sessions' } })}
        />
      )}
      <ListRow
        title={(member?.cover?.coach ?? member?.coach)?.displayName ?? 'Your coaching team'}
        subtitle={
          unreadMessageCount > 0
            ? formatCount(unreadMessageCount, 'unread message')
            : (describeCover(member) ?? 'Ask anything, any time')
        }
        icon="chatbubbles"
        iconTone="violet"
        trailing={unreadMessageCount > 0 ? <CountBadge count={unreadMessageCount} /> : undefined}
        onPress={() => navigation.navigate('Tabs', { screen: 'Connect', params: { section: 'messages' } })}
      />
      {member?.status === 'active' && (
        <ListRow
          title="Your week"
          subtitle="See what's ahead, move a day or pause"
          icon="calendar"
          iconTone="blue"
          onPress={() => navigation.navigate('Week')}
        />
      )}
    </RowGroup>
  );
});
