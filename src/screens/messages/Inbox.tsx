import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InboxThread } from '../../api/generated';
import { ChipGroup, EmptyState, ListScreen, RowGroupItem, SectionHeader } from '../../components';
import { useInbox, type InboxScope } from '../../hooks/messages/useInbox';
import { useRefusedMessages } from '../../hooks/messages/useMessages';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { InboxRow } from './InboxRow';
import { RefusedMessages } from './RefusedMessages';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'mine', label: 'Mine' },
] as const;

function createSection(title: string, threads: InboxThread[]) {
  return threads.map((thread, index) => ({
    thread,
    title,
    isFirst: index === 0,
    isLast: index === threads.length - 1,
  }));
}

export function Inbox() {
  const navigation = useNavigation();
  const isCoach = useAccount().role === 'coach';
  const [scope, setScope] = useState<InboxScope>(isCoach ? 'mine' : 'all');
  const { query, waitingThreads, answeredThreads } = useInbox(scope);
  const refusedMessages = useRefusedMessages();
  const items = waitingThreads &&
    answeredThreads && [
      ...createSection('Waiting for a reply', waitingThreads),
      ...createSection('Answered', answeredThreads),
    ];

  return (
    <ListScreen
      query={query}
      items={items}
      variant="plain"
      header={
        !isCoach && (
          <ChipGroup label="Whose members" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        )
      }
      listHeader={refusedMessages.length > 0 && <RefusedMessages entries={refusedMessages} />}
      keyExtractor={({ title, thread }) => `${title}:${thread.member.id}`}
      renderItem={({ thread, title, isFirst, isLast }) => (
        <View style={[styles.item, isLast && styles.sectionEnd]}>
          {isFirst && <SectionHeader title={title} />}
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            <InboxRow thread={thread} />
          </RowGroupItem>
        </View>
      )}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title="No messages yet"
          message="When a member writes, she appears here. Whoever has waited longest comes first."
          action={{
            label: 'Open the roster',
            onPress: () => navigation.navigate('Tabs', { screen: 'Roster' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
});
