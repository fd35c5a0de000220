import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressSummary } from '../../../api/generated';
import {
  AppText,
  FadeIn,
  ListRow,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  Sheet,
  SkeletonCards,
  StatTile,
} from '../../../components';
import { useProgressPrefetch, useProgressSummary } from '../../../hooks/training/useProgress';
import { useAccount, useIsEnrolledMember, useIsWeightHidden } from '../../../hooks/useAccount';
import { getBuiltInIdentity } from '../../../utils/habitDefinitions';
import { HabitEntrySheet } from '../../habits/HabitEntrySheet';
import { FormChecksCard } from '../../media/formChecks/FormChecksCard';
import { PhotosCard } from '../../media/photos/PhotosCard';
import { ResultLinks } from './ResultLinks';
import { ResultsCard } from './ResultsCard';
import { TrainingLinks } from './TrainingLinks';
import { WeightTrendCard } from './WeightTrendCard';
import { WorkoutHistoryCard } from './WorkoutHistoryCard';

export function ProgressScreen() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  const canLog = useIsEnrolledMember();
  const isWeightHidden = useIsWeightHidden();
  const summary = useProgressSummary(memberId);
  useProgressPrefetch(memberId);
  const [isWeightSheetVisible, setIsWeightSheetVisible] = useState(false);
  const weighInAction = {
    label: 'Weigh in',
    icon: 'add',
    onPress: () => setIsWeightSheetVisible(true),
  } as const;

  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {summary.data ? (
        <FadeIn>
          <ResultsCard memberId={memberId} workoutDayCount={summary.data.workoutDayCount} />
          {!isWeightHidden && (
            <WeightTrendCard memberId={memberId} action={canLog ? weighInAction : undefined} />
          )}
        </FadeIn>
      ) : (
        <QueryFallback query={summary} skeleton={<SkeletonCards heights={[160, 300]} />} />
      )}
      <FadeIn index={1}>
        <ResultLinks memberId={memberId} />
        {summary.data && <ProgressTiles memberId={memberId} summary={summary.data} />}
        <RowGroup>
          <ListRow
            icon="water"
            iconTone="blue"
            title="Habits"
            subtitle="Water, sleep, steps and more"
            onPress={() => navigation.navigate('Habits')}
          />
          <ListRow
            icon="scale"
            iconTone="amber"
            title="Weigh-ins"
            subtitle={isWeightHidden ? 'The numbers are hidden' : 'Every weight, logged or synced'}
            onPress={() => navigation.navigate('WeighIns')}
          />
          <ListRow
            icon="flower"
            iconTone="error"
            title="Cycle and symptoms"
            subtitle="Private unless you share it"
            onPress={() => navigation.navigate('Cycle')}
          />
        </RowGroup>
      </FadeIn>
      {summary.data && (
        <FadeIn index={2}>
          <PhotosCard memberId={memberId} />
          <WorkoutHistoryCard memberId={memberId} />
          <TrainingLinks memberId={memberId} />
          <FormChecksCard memberId={memberId} />
        </FadeIn>
      )}
      <HabitEntrySheet
        habit={getBuiltInIdentity('weight_kg')}
        isVisible={isWeightSheetVisible}
        onClose={() => setIsWeightSheetVisible(false)}
      />
    </Screen>
  );
}

function ProgressTiles({ memberId, summary }: { memberId: string; summary: ProgressSummary }) {
  const navigation = useNavigation();
  const [isAdherenceSheetVisible, setIsAdherenceSheetVisible] = useState(false);
  const { streak, adherencePercent, recentRecordCount } = summary;
  return (
    <Row align="stretch">
      <StatTile
        value={streak.current}
        label="workout streak"
        tone="amber"
        onPress={() => navigation.navigate('Streak', { memberId })}
      />
      <StatTile
        value={adherencePercent === null ? '—' : `${adherencePercent}%`}
        label="last 7 days"
        tone="primary"
        onPress={() => setIsAdherenceSheetVisible(true)}
      />
      <StatTile
        value={recentRecordCount}
        label={recentRecordCount === 1 ? 'new record' : 'new records'}
        tone="blue"
        onPress={() => navigation.navigate('Records', { memberId })}
      />
      <Sheet
        isVisible={isAdherenceSheetVisible}
        onClose={() => setIsAdherenceSheetVisible(false)}
        title="Your last 7 days"
      >
        <AppText tone="muted">
          This is how much of your plan you followed: the sessions you completed, and the days you met your
          water goal at the time. Paused days and days without a membership are left out, and today counts
          only what you have already done.
        </AppText>
      </Sheet>
    </Row>
  );
}
