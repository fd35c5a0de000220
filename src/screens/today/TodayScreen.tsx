import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { TodaySummary } from '../../api/generated';
import { FadeIn, QueryFallback, Screen, SkeletonCards } from '../../components';
import { useTodaySummary } from '../../hooks/useDays';
import { getBuiltInIdentity, type Habit } from '../../utils/habitDefinitions';
import { GraceBanner } from '../billing/GraceBanner';
import { CheckInPromptCard } from '../coaching/checkIns/CheckInPromptCard';
import { CycleTodayRow } from '../cycle/CycleTodayRow';
import { HabitEntrySheet } from '../habits/HabitEntrySheet';
import { AnnouncementCard } from './AnnouncementCard';
import { ConnectCard } from './ConnectCard';
import { GettingStartedCard } from './GettingStartedCard';
import { Greeting } from './Greeting';
import { HabitTiles } from './HabitTiles';
import { MacrosCard } from './MacrosCard';
import { NextMealCard } from './NextMealCard';
import { ProgramSection } from './ProgramSection';
import { TodayFallback } from './TodayFallback';
import { UnsavedSessionBanner } from './UnsavedSessionBanner';

interface HabitSheetOpener {
  onOpenHabit: (habit: Habit) => void;
}

/** Holds the habit sheet, so that it stays open when the summary replaces `TodayFallback`. */
export function TodayScreen() {
  const queryClient = useQueryClient();
  // `habit` outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ habit: getBuiltInIdentity('water_ml'), isVisible: false });
  const openSheet = useCallback((habit: Habit) => setSheet({ habit, isVisible: true }), []);
  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      <Greeting />
      <GraceBanner />
      <UnsavedSessionBanner />
      <TodayContent onOpenHabit={openSheet} />
      <HabitEntrySheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Screen>
  );
}

function TodayContent({ onOpenHabit }: HabitSheetOpener) {
  const query = useTodaySummary();
  if (query.data) return <TodayCards {...query.data} onOpenHabit={onOpenHabit} />;
  const queryFallback = (
    <QueryFallback query={query} skeleton={<SkeletonCards heights={[132, 64, 168, 108, 64]} />} />
  );
  // Unlike `error`, the count survives a refetch, so the habit tiles stay mounted.
  return query.errorUpdateCount > 0 ? (
    <TodayFallback query={query} onOpenHabit={onOpenHabit}>
      {queryFallback}
    </TodayFallback>
  ) : (
    queryFallback
  );
}

/** Each card is memoized and receives only its part of the summary, so a log re-renders only the cards that show it. */
function TodayCards({
  day,
  habitGoals,
  customHabits,
  onboarding,
  checkInPrompt,
  nextSession,
  unreadMessageCount,
  announcements: [announcement],
  onOpenHabit,
}: TodaySummary & HabitSheetOpener) {
  const { date } = day;
  return (
    <>
      <FadeIn>
        <ProgramSection
          date={date}
          program={day.program}
          workoutLogs={day.workoutLogs}
          isOnboarding={onboarding !== null}
          hasMeals={day.meals.length > 0}
        />
        {onboarding && <GettingStartedCard onboarding={onboarding} />}
      </FadeIn>
      {(!onboarding || day.target) && (
        <FadeIn index={1}>
          <MacrosCard date={date} foodLogs={day.foodLogs} target={day.target} />
          <NextMealCard meals={day.meals} foodLogs={day.foodLogs} target={day.target} />
        </FadeIn>
      )}
      <FadeIn index={2}>
        <HabitTiles
          date={date}
          entries={day.habitEntries}
          goals={habitGoals}
          customHabits={customHabits}
          onOpenHabit={onOpenHabit}
        />
        <CycleTodayRow date={date} />
      </FadeIn>
      <FadeIn index={3}>
        {checkInPrompt && <CheckInPromptCard prompt={checkInPrompt} />}
        {announcement && <AnnouncementCard {...announcement} />}
        <ConnectCard nextSession={nextSession} unreadMessageCount={unreadMessageCount} />
      </FadeIn>
    </>
  );
}
