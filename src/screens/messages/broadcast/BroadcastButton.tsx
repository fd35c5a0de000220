import { useNavigation } from '@react-navigation/native';

import type { RosterMember } from '../../../api/generated';
import { IconButton } from '../../../components';

/** Opens one message to the subscribed members among `members`. Renders nothing for fewer than two. */
export function BroadcastButton({ members }: { members: RosterMember[] }) {
  const navigation = useNavigation();
  const recipients = members
    .filter(({ status }) => status === 'active' || status === 'onboarding')
    .map(({ id, displayName }) => ({ id, displayName }));
  if (recipients.length < 2) return null;
  return (
    <IconButton
      icon="paper-plane-outline"
      label={`Message these ${recipients.length} members`}
      onPress={() => navigation.navigate('Broadcast', { members: recipients })}
    />
  );
}
