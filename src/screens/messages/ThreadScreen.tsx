import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { getProblemCode } from '../../api/apiProblem';
import type { Thread } from '../../api/generated';
import { Banner, EmptyState, IconButton, Screen, ScreenFrame } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useThread } from '../../hooks/useMessages';
import { getFirstName } from '../../utils/names';
import { Composer } from './Composer';
import { ThreadView } from './ThreadView';

/** A member's thread, for staff. */
export function ThreadScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const { id: staffId } = useAccount();
  const { data: thread, error } = useThread(memberId);
  const memberName = thread?.member.displayName;
  const firstName = memberName ? getFirstName(memberName) : 'her';

  useLayoutEffect(() => {
    if (!memberName) return;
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

  if (getProblemCode(error) === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed"
          tone="muted"
          title="This chat has moved"
          message="She has another coach now, or has left Sorrel."
        />
      </Screen>
    );
  }

  const notice = thread && getNotice(thread, staffId);
  return (
    <ScreenFrame key={memberId} header={notice && <Banner tone="muted" message={notice} />}>
      <ThreadView
        memberId={memberId}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            title={`Say hello to ${firstName}`}
            message="A first message from you makes it easier for her to ask."
          />
        }
        footer={
          thread?.memberStatus !== 'pending_payment' && (
            <Composer memberId={memberId} placeholder={`Message ${firstName}`} />
          )
        }
      />
    </ScreenFrame>
  );
}

function getNotice({ memberStatus, hasCoach, contact }: Thread, staffId: string): string | null {
  if (memberStatus === 'pending_payment') return "She hasn't subscribed yet, so she can't get messages.";
  if (memberStatus === 'lapsed')
    return "Her subscription has ended. She can read your reply, but can't answer.";
  if (!hasCoach) return 'She has no coach yet, so the program leads answer her.';
  return contact && contact.id !== staffId
    ? `${getFirstName(contact.displayName)} is her coach. You write under your own name.`
    : null;
}
