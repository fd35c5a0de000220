import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner, EmptyState, showToast } from '../../components';
import { useThread } from '../../hooks/messages/useMessages';
import { useAccount } from '../../hooks/useAccount';
import { enqueueMessage } from '../../offline/messageQueue';
import { reportError } from '../../services/errorReporting';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { Composer } from './Composer';
import { ContactHeader } from './ContactHeader';
import { ThreadView } from './ThreadView';

/** The signed-in member's thread. After a lapse it is read-only. */
export function CoachThread() {
  const navigation = useNavigation();
  const { id: memberId, member } = useAccount();
  // The cached account provides the coach's name offline.
  const {
    data: thread = {
      contact: member?.cover?.coach ?? member?.coach ?? null,
      hasCoach: Boolean(member?.coach),
    },
  } = useThread(memberId);
  const contactName = thread.contact ? getFirstName(thread.contact.displayName) : 'the team';

  if (member?.status === 'lapsed') {
    return (
      <ThreadView
        memberId={memberId}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            tone="muted"
            title="No messages"
            message="You and your coach didn't chat here."
          />
        }
        footer={
          <View style={styles.notice}>
            <Banner
              icon="lock-closed"
              message="Messaging needs a subscription."
              action={{
                label: 'Renew',
                onPress: () => navigation.navigate('Subscribe', undefined, { pop: true }),
              }}
            />
          </View>
        }
      />
    );
  }

  function sendGreeting(): void {
    const body = `Hi ${thread.contact ? contactName : 'there'}!`;
    enqueueMessage({ memberId, body }, null).catch((error) => {
      reportError('enqueueMessage', error);
      showToast("We couldn't save that message. Please try again.", { isError: true });
    });
  }

  return (
    <ThreadView
      memberId={memberId}
      contactId={thread.contact?.id}
      header={<ContactHeader thread={thread} />}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title={`Say hello to ${contactName}`}
          message={
            thread.hasCoach
              ? 'Ask anything, or tell her how today went.'
              : 'Ask anything while we find you a coach.'
          }
          action={{ label: 'Say hello', onPress: sendGreeting }}
        />
      }
      footer={<Composer memberId={memberId} placeholder={`Message ${contactName}`} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
