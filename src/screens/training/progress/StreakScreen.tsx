import type { StaticScreenProps } from '@react-navigation/native';

import { AppText, QueryView, Row, Screen, SkeletonCards, StatTile } from '../../../components';
import { useProgressSummary } from '../../../hooks/training/useProgress';
import { WorkoutCalendar } from './WorkoutCalendar';

export function StreakScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const summary = useProgressSummary(memberId);
  return (
    <Screen onRefresh={summary.refetch}>
      <QueryView query={summary} skeleton={<SkeletonCards heights={[68, 340]} />}>
        {({ streak, workoutDayCount }) => (
          <>
            <Row align="stretch">
              <StatTile value={streak.current} label="current streak" tone="amber" />
              <StatTile value={streak.best} label="best streak" tone="primary" />
              <StatTile
                value={workoutDayCount}
                label={workoutDayCount === 1 ? 'day trained' : 'days trained'}
                tone="blue"
              />
            </Row>
            <WorkoutCalendar memberId={memberId} />
            <AppText variant="caption" tone="muted" align="center">
              A streak counts planned workout days done in a row. Rest days, paused days and days without a
              membership never break it.
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
