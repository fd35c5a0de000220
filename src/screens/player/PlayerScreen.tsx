import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useState } from 'react';

import type { ContentItem } from '../../api/generated';
import { Banner, QueryFallback, requestConfirmation, Screen, SkeletonCards } from '../../components';
import { usePlayableItem } from '../../hooks/useContentItems';
import { useDaySummary } from '../../hooks/useDays';
import { useLocalToday } from '../../hooks/useLocalToday';
import { createWorkoutLog } from '../../hooks/useWorkoutLogs';
import { FinishSummary, type FinishedSession } from './FinishSummary';
import { MindfulnessSession } from './MindfulnessSession';
import type { SessionResult } from './sessionProps';
import { useWorkoutDraft } from './useWorkoutDraft';
import { WorkoutSession } from './WorkoutSession';

/** Less active time means that she trained without the player, so the log gets no duration. */
const MIN_TRACKED_SECONDS = 60;

export function PlayerScreen({ route }: StaticScreenProps<{ contentId: string }>) {
  const navigation = useNavigation();
  const query = usePlayableItem(route.params.contentId);
  const item = query.data;
  const [finishedSession, setFinishedSession] = useState<FinishedSession | null>(null);
  useLayoutEffect(() => navigation.setOptions({ title: item?.title ?? '' }), [navigation, item?.title]);

  if (!item) {
    return (
      <Screen>
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[196, 24, 230, 64]} />} />
      </Screen>
    );
  }
  return finishedSession ? (
    <FinishSummary item={item} session={finishedSession} />
  ) : (
    <ActiveSession item={item} onFinish={setFinishedSession} />
  );
}

function ActiveSession({
  item,
  onFinish,
}: {
  item: ContentItem;
  onFinish: (session: FinishedSession) => void;
}) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const today = useLocalToday();
  const todayLogs =
    useDaySummary(today).data?.workoutLogs.filter(({ contentId }) => contentId === item.id) ?? [];
  const { draft, wasResumed, updateDraft, discardDraft } = useWorkoutDraft(item.id);
  const [restartCount, setRestartCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);

  async function completeSession({ records, ...result }: SessionResult) {
    setIsSaving(true);
    const activeSeconds = Math.round(updateDraft().activeMs / 1000);
    const durationSeconds = activeSeconds < MIN_TRACKED_SECONDS ? null : activeSeconds;
    // A bare tick from Today stands for this same session, so its log is filled in instead of duplicated.
    const tickLog = todayLogs.find(
      (log) => log.durationSeconds === null && log.rpe === null && log.exercises.length === 0,
    );
    const isSaved = await createWorkoutLog({
      ...(tickLog && { id: tickLog.id }),
      ...result,
      date: today,
      contentId: item.id,
      durationSeconds,
    });
    setIsSaving(false);
    if (!isSaved) return;
    void notificationAsync(NotificationFeedbackType.Success);
    discardDraft();
    onFinish({ ...result, records, durationSeconds });
  }

  async function restartSession() {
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
  const notices = wasResumed ? (
    <Banner
      tone="blue"
      icon="play-circle"
      message="Picking up where you left off."
      action={{ label: 'Start over', onPress: restartSession }}
    />
  ) : (
    todayLogs.length > 0 &&
    !isSaving && <Banner tone="primary" icon="checkmark-circle" message="You've done this today." />
  );
  return (
    <Session
      key={restartCount}
      item={item}
      draft={draft}
      updateDraft={updateDraft}
      notices={notices}
      isSaving={isSaving}
      onComplete={completeSession}
    />
  );
}
