import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, ListRow, RowGroup, Screen, SectionHeader } from '../../components';
import { useAccount } from '../../hooks/useAccount';

export function LockedTodayScreen() {
  const navigation = useNavigation();
  const memberId = useAccount().id;
  return (
    <Screen>
      <Card>
        <EmptyState
          icon="lock-closed"
          title="Today is locked"
          message="Subscribe to get your daily plan, your meals and your coach back."
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Subscribe', undefined, { pop: true }),
          }}
        />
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
