import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen } from '../../components';

export function LockedTodayScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="lock-closed"
        title="Today is locked"
        message="Your history is in the other tabs. Subscribe to get your plan and your coach back."
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Subscribe', undefined, { pop: true }),
        }}
      />
    </Screen>
  );
}
