import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, ListRow, RowGroup, Screen, SectionHeader } from '../../components';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import { useStore } from './stores';
import { describeSuspension } from './suspensionTexts';

function LockNotice() {
  const navigation = useNavigation();
  const plan = useSubscription(useAccount().id).data?.plan;
  const store = useStore(plan?.store);
  if (plan?.suspension) {
    const { actionLabel, ...texts } = describeSuspension(plan.suspension, plan, store.name);
    return <EmptyState {...texts} action={{ label: actionLabel, onPress: store.openManagement }} />;
  }
  return (
    <EmptyState
      icon="lock-closed"
      title="Today is locked"
      message="Subscribe to get your daily plan, your meals and your coach back."
      action={{
        label: 'See plans',
        onPress: () => navigation.navigate('Subscribe', undefined, { pop: true }),
      }}
    />
  );
}

export function LockedTodayScreen() {
  const navigation = useNavigation();
  const memberId = useAccount().id;
  return (
    <Screen>
      <Card>
        <LockNotice />
      </Card>
      <SectionHeader title="Still yours" />
      <RowGroup>
        <ListRow
          icon="barbell"
          title="Workouts"
          onPress={() => navigation.navigate('WorkoutHistory', { memberId })}
        />
        <ListRow
          icon="water"
          iconTone="blue"
          title="Habits"
          onPress={() => navigation.navigate('Habits', {})}
        />
        <ListRow
          icon="clipboard"
          iconTone="violet"
          title="Check-ins"
          onPress={() => navigation.navigate('CheckIns')}
        />
        <ListRow
          icon="download"
          iconTone="amber"
          title="Export my data"
          onPress={() => navigation.navigate('ExportData')}
        />
      </RowGroup>
    </Screen>
  );
}
