import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';

/** Links an admin to the setup checklist, since this is the first screen in a new organization. */
export function EmptyRoster() {
  const navigation = useNavigation();
  const isAdmin = useAccount().role === 'admin';
  const openChecklist = () =>
    navigation.navigate('Tabs', { screen: 'Manage', params: { section: 'program' } });
  return (
    <EmptyState
      icon="people"
      title="No members yet"
      message="New members appear here once they have a seat in a welcome session."
      action={isAdmin ? { label: 'Set up your program', onPress: openChecklist } : undefined}
    />
  );
}
