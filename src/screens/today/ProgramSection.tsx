import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { ContentItem, DaySummary } from '../../api/generated';
import {
  AppText,
  Banner,
  Card,
  CoverArt,
  EmptyState,
  ListRow,
  RowGroup,
  Tick,
  Touchable,
} from '../../components';
import { isItemCompleted, setItemCompleted } from '../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../hooks/useAccount';
import { ContentCover } from '../media/shared/ContentCover';
import { describeContent } from '../training/shared/contentLabels';
import { describeProgramWeek } from '../training/shared/scheduleLabels';
import { UpNextCard } from './UpNextCard';
import { useDoubleTapGuard } from './useDoubleTapGuard';

type ProgramSectionProps = Pick<DaySummary, 'date' | 'program' | 'workoutLogs'> & {
  isOnboarding: boolean;
  hasMeals: boolean;
};

export const ProgramSection = memo(function ProgramSection({
  program,
  isOnboarding,
  hasMeals,
  ...day
}: ProgramSectionProps) {
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  if (!program) return hasMeals ? <NoWorkoutRow /> : <NoProgramCard isOnboarding={isOnboarding} />;
  if (program.isPaused || program.items.length === 0) return <DayOffCard isPaused={program.isPaused} />;

  const nextItem = program.items.find(({ id }) => !isItemCompleted(day, id));
  const otherItems = program.items.filter((item) => item !== nextItem);
  const openPlayer = ({ id }: ContentItem) =>
    navigation.navigate('Player', { contentId: id, date: day.date });
  const renderTick = ({ id, title }: ContentItem) => (
    <Tick
      label={`${title} done`}
      isChecked={isItemCompleted(day, id)}
      onChange={(isCompleted) => setItemCompleted(day, id, isCompleted)}
    />
  );

  return (
    <>
      {program.programWeek && (
        <AppText variant="overline" tone="muted" numberOfLines={1}>
          {`${describeProgramWeek(program.programWeek)} · ${program.programWeek.title}`}
        </AppText>
      )}
      {nextItem ? (
        <UpNextCard
          key={nextItem.id}
          item={nextItem}
          onComplete={() => guardTap(() => setItemCompleted(day, nextItem.id, true))}
          onPress={() => openPlayer(nextItem)}
        />
      ) : (
        <Banner tone="primary" icon="sparkles" title="Today's plan is done." message="Well earned." />
      )}
      {otherItems.length > 0 && (
        <RowGroup>
          {otherItems.map((item) => (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={describeContent(item)}
              leading={<ContentCover item={item} height={44} />}
              control={renderTick(item)}
              onPress={() => openPlayer(item)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
});

/** A single row, which keeps the day's meals in view. */
function NoWorkoutRow() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="barbell"
        title="No workout planned today"
        subtitle="The whole Library is yours"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </RowGroup>
  );
}

function NoProgramCard({ isOnboarding }: { isOnboarding: boolean }) {
  const navigation = useNavigation();
  const hasCoach = Boolean(useAccount().member?.coach);
  return (
    <Card>
      <EmptyState
        icon="sparkles"
        title="Your coach is building your plan."
        message={
          isOnboarding
            ? 'Workouts and meals will appear here after your welcome session.'
            : 'Until it’s here, the whole Library is yours.'
        }
        action={
          isOnboarding
            ? {
                label: hasCoach ? 'Say hello to your coach' : 'Say hello',
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'Connect', params: { section: 'messages' } }),
              }
            : {
                label: 'Browse the Library',
                onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
              }
        }
      />
    </Card>
  );
}

function DayOffCard({ isPaused }: { isPaused: boolean }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Week')}>
      <CoverArt type="neutral" icon={isPaused ? 'pause' : 'cafe'} height={132}>
        <AppText variant="title">{isPaused ? 'Your plan is paused' : 'Rest day'}</AppText>
        <AppText variant="caption" tone="muted">
          {isPaused ? 'Your streak is safe. Tap to resume.' : 'Recovery is part of the plan. See your week.'}
        </AppText>
      </CoverArt>
    </Touchable>
  );
}
