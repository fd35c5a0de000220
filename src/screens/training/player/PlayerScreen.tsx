import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useState } from 'react';

import type { ContentItem } from '../../../api/generated';
import { EmptyState, QueryFallback, requestConfirmation, Screen, SkeletonCards } from '../../../components';
import { usePlayableItem } from '../../../hooks/training/useContentItems';
import { useMemberExercises } from '../../../hooks/training/useMemberExercises';
import { createWorkoutLog } from '../../../hooks/training/useWorkoutLogs';
import { useDaySummary } from '../../../hooks/useDays';
import { isTick } from '../../../offline/logKinds/workoutLog';
import { useIsOffline } from '../../../stores/connectivity';
import type { MemberExercise } from '../../../utils/memberExercises';
import { FinishSummary, type FinishedSession } from './FinishSummary';
import { MindfulnessSession } from './MindfulnessSession';
import { useWorkoutDraft } from './useWorkoutDraft';
import { WorkoutSession } from './WorkoutSession';
import { WorkoutSessionNotices } from './WorkoutSessionNotices';
import type { WorkoutSessionResult } from './workoutSessionProps';

/** With less active time, the workout counts as untracked and its log has no duration. */
const MIN_TRACKED_SECONDS = 60;

/** `date` is the day of the schedule on which the item was opened. */
export function PlayerScreen({ route }: StaticScreenProps<{ contentId: string; date?: string }>) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = usePlayableItem(route.params.contentId);
  const item = query.data;
  const memberExercises = useMemberExercises(item?.exercises);
  const [finishedSession, setFinishedSession] = useState<FinishedSession | null>(null);
  // `WorkoutSession` sets the header while it is mounted.
  const isWorkoutActive = item?.type === 'workout' && memberExercises !== undefined && !finishedSession;
  useLayoutEffect(() => {
    if (!isWorkoutActive) navigation.setOptions({ title: item?.title ?? '', headerRight: undefined });
  }, [navigation, item?.title, isWorkoutActive]);

  const skeleton = <SkeletonCards heights={[196, 24, 230, 64]} />;
  if (!item) {
    return (
      <Screen>
        {isOffline ? (
          <EmptyState
            icon="cloud-offline"
            tone="amber"
            title="This one needs a connection"
            message="Your plan for the week ahead opens without one."
          />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </Screen>
    );
  }
  if (!memberExercises) return <Screen>{skeleton}</Screen>;
  return finishedSession ? (
    <FinishSummary item={item} session={finishedSession} />
  ) : (
    <ActiveSession
      item={item}
      memberExercises={memberExercises}
      openedDate={route.params.date}
      onFinish={setFinishedSession}
    />
  );
}

interface ActiveSessionProps {
  item: ContentItem;
  memberExercises: MemberExercise[];
  openedDate: string | undefined;
  onFinish: (session: FinishedSession) => void;
}

function ActiveSession({ item, memberExercises, openedDate, onFinish }: ActiveSessionProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { draft, wasResumed, updateDraft, discardDraft } = useWorkoutDraft(item, openedDate);
  const { date } = draft;
  const savedLogs =
    useDaySummary(date).data?.workoutLogs.filter(({ contentId }) => contentId === item.id) ?? [];
  const [restartCount, setRestartCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);

  async function completeWorkoutSession({ records, ...result }: WorkoutSessionResult) {
    setIsSaving(true);
    const activeSeconds = Math.round(updateDraft().activeMs / 1000);
    // A log without details would merge into a detailed one, so a repeated workout session has a duration.
    const untrackedSeconds = savedLogs.some((log) => !isTick(log)) ? 0 : null;
    const durationSeconds = activeSeconds < MIN_TRACKED_SECONDS ? untrackedSeconds : activeSeconds;
    const log = { ...result, id: randomUUID(), date, durationSeconds };
    const isSaved = await createWorkoutLog({ ...log, contentId: item.id });
    setIsSaving(false);
    if (!isSaved) return;
    void notificationAsync(NotificationFeedbackType.Success);
    discardDraft();
    onFinish({ ...log, records });
  }

  async function restartWorkoutSession() {
    const isConfirmed = await requestConfirmation({
      title: 'Start over?',
      message: "This clears your place and anything you've ticked in this session.",
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    setRestartCount(restartCount + 1);
  }

  const Session = item.type === 'workout' ? WorkoutSession : MindfulnessSession;
  const notices = (
    <WorkoutSessionNotices
      date={date}
      savedLog={isSaving ? undefined : savedLogs.at(-1)}
      isWorkout={item.type === 'workout'}
      wasResumed={wasResumed}
      onRestart={restartWorkoutSession}
      onChangeDate={(nextDate) => updateDraft({ date: nextDate })}
    />
  );
  return (
    <Session
      key={restartCount}
      item={item}
      memberExercises={memberExercises}
      draft={draft}
      updateDraft={updateDraft}
      notices={notices}
      isSaving={isSaving}
      onComplete={completeWorkoutSession}
    />
  );
}
