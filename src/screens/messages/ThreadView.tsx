import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryFallback, ScreenFrame, Skeleton, SkeletonGroup, Stack, useBottomInset } from '../../components';
import { useLiveThread, useMessages, useUnsentMessages } from '../../hooks/messages/useMessages';
import { useAccount } from '../../hooks/useAccount';
import { radii, spacing } from '../../theme';
import { MessageList } from './MessageList';
import { createThreadItems } from './threadItems';

interface ThreadViewProps {
  memberId: string;
  /** The staff member whose messages need no name above them. */
  contactId?: string;
  header?: ReactNode;
  emptyState: ReactNode;
  /** The composer, or the reason that there is none. It stays above the keyboard. */
  footer: ReactNode;
}

export function ThreadView({ memberId, contactId, header, emptyState, footer }: ThreadViewProps) {
  const { id: viewerId } = useAccount();
  const bottomInset = useBottomInset();
  const query = useMessages(memberId);
  const unsentMessages = useUnsentMessages(memberId);
  const messages = query.data;
  useLiveThread(memberId, messages);

  const items = useMemo(
    () => createThreadItems(messages ?? [], unsentMessages, { viewerId, memberId, contactId }),
    [messages, unsentMessages, viewerId, memberId, contactId],
  );

  return (
    <ScreenFrame>
      {header}
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          {items.length > 0 ? (
            // A list that first showed only unsent messages starts again at the bottom when the history arrives.
            <MessageList key={messages ? 'history' : 'unsent'} items={items} query={query} />
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
              {messages ? emptyState : <QueryFallback query={query} skeleton={<ThreadSkeleton />} />}
            </ScrollView>
          )}
          {footer}
        </KeyboardAvoidingView>
      </View>
    </ScreenFrame>
  );
}

function ThreadSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={64} width="72%" radius={radii.cover} />
      <Stack align="flex-end">
        <Skeleton height={42} width="56%" radius={radii.cover} />
      </Stack>
      <Skeleton height={42} width="48%" radius={radii.cover} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
