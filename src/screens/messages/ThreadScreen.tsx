import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { EmptyState, IconButton, Screen } from '../../components';
import { useRefusedMessages, useThread } from '../../hooks/messages/useMessages';
import { useIsNotFound } from '../../hooks/useIsNotFound';
import { getFirstName } from '../../utils/names';
import { Composer } from './Composer';
import { RefusedMessages, THREAD_MOVED_REASON } from './RefusedMessages';
import { ThreadNotice } from './ThreadNotice';
import { ThreadView } from './ThreadView';
import { WeekStrip } from './WeekStrip';

/** A member's thread, for staff. */
export function ThreadScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const refusedMessages = useRefusedMessages().filter(({ payload }) => payload.memberId === memberId);
  const query = useThread(memberId);
  const thread = query.data;
  const hasMoved = useIsNotFound(query);
  const memberName = thread?.member.displayName;
  const firstName = memberName ? getFirstName(memberName) : 'her';

  useLayoutEffect(() => {
    if (!memberName) return navigation.setOptions({ headerRight: undefined });
    navigation.setOptions({
      title: memberName,
      headerRight: () => (
        <IconButton
          icon="person-outline"
          label="Open her profile"
          onPress={() => navigation.navigate('MemberDetail', { memberId }, { pop: true })}
        />
      ),
    });
  }, [navigation, memberId, memberName]);

  if (hasMoved) {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed"
          tone="muted"
          title="This chat has moved"
          message={
            refusedMessages.length > 0 ? 'Your message stays here until you delete it.' : THREAD_MOVED_REASON
          }
        />
        {refusedMessages.length > 0 && <RefusedMessages entries={refusedMessages} />}
      </Screen>
    );
  }

  return (
    <ThreadView
      key={memberId}
      memberId={memberId}
      header={
        thread && (
          <>
            {thread.memberStatus === 'active' && <WeekStrip memberId={memberId} />}
            <ThreadNotice thread={thread} />
          </>
        )
      }
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title={`Say hello to ${firstName}`}
          message="A first message from you makes it easier for her to ask."
        />
      }
      footer={
        thread?.memberStatus !== 'pending_payment' && (
          <Composer memberId={memberId} memberName={memberName} placeholder={`Message ${firstName}`} />
        )
      }
    />
  );
}
