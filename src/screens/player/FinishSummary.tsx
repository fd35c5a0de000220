import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ContentItem } from '../../api/generated';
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
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { formatSet } from '../../utils/exerciseSets';
import { formatNumber } from '../../utils/numbers';
import { convertFromMetric, formatDuration, getUnitLabel } from '../../utils/units';
import type { SessionResult } from './sessionProps';

export type FinishedSession = SessionResult & { durationSeconds: number | null };

export function FinishSummary({ item, session }: { item: ContentItem; session: FinishedSession }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { exercises, records, rpe, durationSeconds } = session;
  const isWorkout = item.type === 'workout';
  const duration = formatDuration(durationSeconds === null ? item.durationMin : durationSeconds / 60);
  const setCount = exercises.flatMap(({ sets }) => sets).length;
  const volumeKg = exercises
    .flatMap(({ measure, sets }) => (measure === 'reps' ? sets : []))
    .reduce((sum, { loadKg, reps }) => sum + (loadKg ?? 0) * reps, 0);

  return (
    <Screen
      footer={
        <Button
          label="Back to Today"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
        />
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
              {isWorkout ? 'You showed up for yourself today.' : `${duration} that belonged only to you.`}
            </AppText>
          </Stack>
        </FadeIn>
        {isWorkout && (
          <FadeIn index={1}>
            <Row align="stretch">
              <StatTile
                value={duration}
                label={durationSeconds === null ? 'workout' : 'time'}
                tone="primary"
              />
              {setCount > 0 ? (
                <StatTile value={setCount} label={setCount === 1 ? 'set' : 'sets'} tone="blue" />
              ) : (
                <StatTile value={item.exercises.length} label="exercises" tone="blue" />
              )}
              {volumeKg > 0 ? (
                <StatTile
                  value={formatNumber(convertFromMetric('weight', volumeKg, units))}
                  label={`${getUnitLabel('weight', units)} lifted`}
                  tone="amber"
                />
              ) : (
                <StatTile value={rpe === null ? '—' : `${rpe}/10`} label="effort" tone="amber" />
              )}
            </Row>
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
  headline: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
});
