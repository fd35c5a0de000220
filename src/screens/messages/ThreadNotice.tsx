import { StyleSheet, View } from 'react-native';

import type { Thread } from '../../api/generated';
import { Banner, requestConfirmation, showToast } from '../../components';
import { useMarkThreadAnswered, useMessages } from '../../hooks/messages/useMessages';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { HiddenWeightNotice } from './HiddenWeightNotice';

function getStatusNotice({ memberStatus, hasCoach }: Thread, otherCoachName: string | null): string | null {
  if (memberStatus === 'pending_payment') return "She hasn't subscribed yet, so she can't get messages.";
  if (memberStatus === 'lapsed')
    return "Her subscription isn't active. She can read your reply, but can't answer.";
  if (!hasCoach) return 'She has no coach yet, so the program leads answer her.';
  return otherCoachName && `${otherCoachName} is coaching her. You write under your own name.`;
}

/** Shows staff the responsible coach, and can mark as answered a thread that still waits after a lead's message or a broadcast. */
export function ThreadNotice({ thread }: { thread: Thread }) {
  const { member, memberStatus, hasCoach, isWeightHidden, contact, waitingSince } = thread;
  const { id: staffId } = useAccount();
  const markAnswered = useMarkThreadAnswered();
  const lastMessage = useMessages(member.id).data?.find(({ planUpdate }) => !planUpdate);
  const otherCoachName =
    hasCoach && contact && contact.id !== staffId ? getFirstName(contact.displayName) : null;
  const isLastFromTeammate = lastMessage?.isFromMember === false && lastMessage.sender?.id !== staffId;
  const canMarkAnswered =
    waitingSince !== null &&
    lastMessage &&
    (otherCoachName !== null || isLastFromTeammate || lastMessage.isBroadcast);
  const statusNotice =
    canMarkAnswered && memberStatus !== 'lapsed' ? null : getStatusNotice(thread, otherCoachName);

  async function confirmThreadAnswered(seenUntil: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Mark as answered?',
      message: `${getFirstName(member.displayName)} will leave ${otherCoachName ? `${otherCoachName}'s` : 'your'} waiting list until she writes again.`,
      confirmLabel: 'Yes, answered',
    });
    if (!isConfirmed) return;
    markAnswered.mutate(
      { path: { memberId: member.id }, body: { seenUntil } },
      { onSuccess: () => showToast('Marked as answered') },
    );
  }

  if (!statusNotice && !canMarkAnswered && !isWeightHidden) return null;
  return (
    <View style={styles.notices}>
      {isWeightHidden && <HiddenWeightNotice />}
      {statusNotice && <Banner tone="muted" message={statusNotice} />}
      {canMarkAnswered && (
        <Banner
          icon="time"
          message={`Still waiting for ${otherCoachName ?? 'you'}.`}
          action={{ label: 'Mark answered', onPress: () => void confirmThreadAnswered(lastMessage.sentAt) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
