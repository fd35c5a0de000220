import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { useAccount, useIsLeadOrAdmin } from '../../../hooks/useAccount';

/** The next step, by role, in a forum that has no open topic. */
export function NoTopicsState() {
  const navigation = useNavigation();
  const { role } = useAccount();
  const isModerator = useIsLeadOrAdmin();

  if (isModerator) {
    return (
      <EmptyState
        icon="albums"
        title="Open the community"
        message="Members can post as soon as there's a topic. Wins makes a good first one."
        action={{ label: 'Add a topic', onPress: () => navigation.navigate('ForumTopics') }}
      />
    );
  }
  if (role === 'coach') {
    return (
      <EmptyState
        icon="people"
        title="The community opens soon"
        message="Ask the program lead to add its first topic."
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="The community opens soon"
      message="There's no topic to post in yet. Your coach would love to hear from you meanwhile."
      action={{
        label: 'Message your coach',
        onPress: () => navigation.navigate('Tabs', { screen: 'Connect', params: { section: 'messages' } }),
      }}
    />
  );
}
