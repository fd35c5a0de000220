import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { ExerciseHistoryEntry, ExerciseSummary } from '../../../api/generated';
import {
  AppText,
  Card,
  CardHeader,
  Chip,
  EmptyState,
  ExerciseFigure,
  ListRow,
  ListScreen,
  Row,
  Stack,
  TrendChart,
} from '../../../components';
import { useExerciseHistory } from '../../../hooks/training/useProgress';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { formatSet } from '../../../utils/exerciseSets';
import { describeRecordLoad } from '../shared/exerciseLabels';
import { createExerciseChart } from './exerciseChart';

export function ExerciseHistoryScreen({
  route,
}: StaticScreenProps<{ memberId: string; exerciseId: string }>) {
  const { memberId, exerciseId } = route.params;
  const navigation = useNavigation();
  const { units } = useAccount();
  const today = useMemberToday();
  const summariesQuery = useExerciseSummaries(memberId);
  const historyQuery = useExerciseHistory(memberId, exerciseId);
  const summary = summariesQuery.data?.find((other) => other.exerciseId === exerciseId);
  const entries = summariesQuery.data && historyQuery.data;
  useLayoutEffect(
    () => navigation.setOptions({ title: summary?.name ?? 'History' }),
    [navigation, summary?.name],
  );

  return (
    <ListScreen
      query={summariesQuery.data ? historyQuery : summariesQuery}
      items={entries}
      variant="rows"
      keyExtractor={({ id }) => id}
      listHeader={
        summary && (
          <>
            <BestSetCard summary={summary} today={today} />
            {entries && <ChartCard summary={summary} entries={entries} />}
          </>
        )
      }
      renderItem={({ id, date, rpe, sets }) => (
        <ListRow
          title={`${formatRelativeDay(date, today)}${rpe ? ` · Effort ${rpe}` : ''}`}
          subtitle={sets
            .map((set) => formatSet(set, summary?.measure ?? 'reps', units).replaceAll(' ', '\u00a0'))
            .join(',  ')}
          trailing={id === summary?.bestLogId && <Chip icon="trophy" tone="amber" label="Best" />}
        />
      )}
      emptyState={
        <EmptyState
          icon="trending-up"
          title="No sets here yet"
          message="Logged sets appear here once they have synced."
        />
      }
    />
  );
}

function BestSetCard({ summary, today }: { summary: ExerciseSummary; today: string }) {
  const { units } = useAccount();
  return (
    <Card>
      <Row>
        <ExerciseFigure demonstration={summary.demonstration ?? null} isAnimated style={styles.figure} />
        <Stack flex gap={2}>
          <AppText variant="overline" tone="amber">
            Personal record
          </AppText>
          <AppText variant="title">{formatSet(summary.bestSet, summary.measure, units)}</AppText>
          <AppText variant="caption" tone="muted">
            {[describeRecordLoad(summary), formatRelativeDay(summary.bestDate, today)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}

function ChartCard({ summary, entries }: { summary: ExerciseSummary; entries: ExerciseHistoryEntry[] }) {
  const chart = createExerciseChart(entries, summary, useAccount().units);
  if (!chart) return null;
  return (
    <Card>
      <CardHeader title={chart.title} subtitle={chart.summary} />
      <TrendChart points={chart.points} summary={`${chart.title}. ${chart.summary}`} />
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { width: 116, height: 100 } });
