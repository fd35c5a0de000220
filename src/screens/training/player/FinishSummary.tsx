import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ContentItem, WorkoutLog } from '../../../api/generated';
import {
  AppText,
  Button,
  FadeIn,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Stack,
  StatTile,
} from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { spacing, type Tone } from '../../../theme';
import { calculateVolumeKg, formatSet, groupExerciseEntries } from '../../../utils/exerciseSets';
import { formatNumber } from '../../../utils/numbers';
import { convertFromMetric, formatDuration, getUnitLabel, type UnitSystem } from '../../../utils/units';
import { formatDayInSentence } from './WorkoutSessionNotices';
import type { WorkoutSessionResult } from './workoutSessionProps';

const MAX_TILES_PER_ROW = 3;

export type FinishedSession = WorkoutSessionResult & Pick<WorkoutLog, 'id' | 'date' | 'durationSeconds'>;

interface Stat {
  value: string | number;
  label: string;
  tone: Tone;
}

/** The statistics that the log contains, in one row or two rows of equal length. */
function listStatRows({ exercises, rpe, durationSeconds }: FinishedSession, units: UnitSystem): Stat[][] {
  const exerciseCount = groupExerciseEntries(exercises).length;
  const setCount = exercises.flatMap(({ sets }) => sets).length;
  const volumeKg = calculateVolumeKg(exercises);

  const stats: Stat[] = [];
  if (durationSeconds)
    stats.push({ value: formatDuration(durationSeconds / 60), label: 'time', tone: 'primary' });
  if (setCount > 0) {
    stats.push({ value: exerciseCount, label: exerciseCount === 1 ? 'exercise' : 'exercises', tone: 'blue' });
    stats.push({ value: setCount, label: setCount === 1 ? 'set' : 'sets', tone: 'blue' });
  }
  if (volumeKg > 0) {
    const value = formatNumber(convertFromMetric('weight', volumeKg, units));
    stats.push({ value, label: `${getUnitLabel('weight', units)} lifted`, tone: 'amber' });
  }
  if (rpe) stats.push({ value: `${rpe}/10`, label: 'effort', tone: 'violet' });

  const rowLength = stats.length > MAX_TILES_PER_ROW ? Math.ceil(stats.length / 2) : stats.length;
  return [stats.slice(0, rowLength), stats.slice(rowLength)].filter((row) => row.length > 0);
}

export function FinishSummary({ item, session }: { item: ContentItem; session: FinishedSession }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { id, date, records, durationSeconds } = session;
  const isToday = date === useLocalToday();
  const isWorkout = item.type === 'workout';
  const statRows = isWorkout ? listStatRows(session, units) : [];
  const duration = durationSeconds ? formatDuration(durationSeconds / 60) : 'A moment';
  // Replaces this screen, whose figures the edit would outdate.
  const openEditor = () =>
    navigation.dispatch(
      StackActions.replace('WorkoutLogEditor', { workoutLogId: id, date, contentId: item.id }),
    );

  return (
    <Screen
      footer={
        <>
          <Button
            label="Back to Today"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
          {isWorkout && (
            <Button
              label="Edit log"
              icon="pencil"
              variant="text"
              style={styles.editButton}
              onPress={openEditor}
            />
          )}
        </>
      }
    >
      <Stack justify="center" style={styles.content}>
        <FadeIn style={styles.headline}>
          <IconDisc
            name={records.length > 0 ? 'trophy' : 'checkmark'}
            tone={records.length > 0 ? 'amber' : 'primary'}
            size={96}
          />
          <Stack gap={4}>
            <AppText variant="display" align="center" role="heading">
              {isWorkout ? 'Workout complete' : 'Session complete'}
            </AppText>
            <AppText tone="muted" align="center">
              {isWorkout ? 'You showed up for yourself.' : `${duration} that belonged only to you.`}
              {!isToday && `\nIt counts for ${formatDayInSentence(date)}.`}
            </AppText>
          </Stack>
        </FadeIn>
        {statRows.length > 0 && (
          <FadeIn index={1}>
            {statRows.map((stats, rowIndex) => (
              <Row key={rowIndex} align="stretch">
                {stats.map((stat) => (
                  <StatTile key={stat.label} {...stat} />
                ))}
              </Row>
            ))}
          </FadeIn>
        )}
        {records.length > 0 && (
          <FadeIn index={2}>
            <SectionHeader title={records.length === 1 ? 'New record' : 'New records'} />
            <RowGroup>
              {records.map(({ name, measure, set }) => (
                <ListRow
                  key={name + measure}
                  icon="trophy"
                  iconTone="amber"
                  title={name}
                  subtitle={formatSet(set, measure, units)}
                />
              ))}
            </RowGroup>
          </FadeIn>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  editButton: { marginVertical: -spacing.sm },
  headline: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
});
