import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Onboarding } from '../../api/generated';
import { Card, CardHeader, Chip, ListRow, RowGroup, TickMark } from '../../components';
import { useHabitSettings } from '../../hooks/habits/useHabits';
import { useClockValue } from '../../hooks/useLocalToday';
import { formatDateTime } from '../../utils/dates';

export const GettingStartedCard = memo(function GettingStartedCard({
  onboarding: { cohort },
}: {
  onboarding: Onboarding;
}) {
  const navigation = useNavigation();
  const isHealthConnected = useHabitSettings().data?.healthSync.isEnabled ?? false;
  const hasSessionPassed = useClockValue((now) => cohort !== null && new Date(cohort.sessionAt) <= now);

  return (
    <Card style={styles.card}>
      <CardHeader title="Getting started" />
      <RowGroup variant="plain">
        <ListRow
          title="Tell us about you"
          subtitle="Done"
          leading={<TickMark isChecked />}
          trailing={null}
          onPress={() => navigation.navigate('EditIntake')}
        />
        <ListRow
          title="Welcome session"
          subtitle={cohort ? formatDateTime(cohort.sessionAt) : "We'll book you into the next one"}
          leading={<TickMark isChecked={hasSessionPassed} />}
          trailing={
            hasSessionPassed ? null : (
              <Chip
                tone="amber"
                label={cohort ? `${cohort.seatedCount} of ${cohort.capacity}` : 'Waitlist'}
              />
            )
          }
          onPress={() => navigation.navigate('WelcomeSession')}
        />
        <ListRow
          title="Connect your health data"
          subtitle={isHealthConnected ? 'Done' : 'Steps and sleep fill in by themselves'}
          leading={<TickMark isChecked={isHealthConnected} />}
          onPress={() => navigation.navigate('HealthData')}
        />
      </RowGroup>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 2 } });
