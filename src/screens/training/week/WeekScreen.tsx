import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';

import type { ScheduleDay } from '../../../api/generated';
import {
  Button,
  Chip,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  SkeletonCards,
  WeekPager,
} from '../../../components';
import { useSchedule } from '../../../hooks/training/useSchedule';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate, formatRelativeDay } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { ContentCover } from '../../media/shared/ContentCover';
import { DayCard } from '../shared/DayCard';
import { describePause, describeScheduledItem } from '../shared/scheduleLabels';
import { MoveSheet, type MoveSource } from './MoveSheet';
import { PauseSheet } from './PauseSheet';
import { ResumeSheet } from './ResumeSheet';

export function WeekScreen() {
  const navigation = useNavigation();
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const [dayOffset, setDayOffset] = useState(0);
  const [moveSource, setMoveSource] = useState<MoveSource | null>(null);
  const [resumeDate, setResumeDate] = useState<string | null>(null);
  const [isPauseSheetVisible, setIsPauseSheetVisible] = useState(false);
  const from = addDaysToDate(today, dayOffset);
  const schedule = useSchedule(memberId, from);
  const hasPlan = schedule.data?.some(({ isPlanned, isPaused }) => isPlanned || isPaused);

  return (
    <Screen
      onRefresh={schedule.refetch}
      header={
        <WeekPager
          from={from}
          isFirstWeek={dayOffset - daysInWeek < -LIMITS.MAX_DAYS_BACK}
          isLastWeek={dayOffset + daysInWeek >= LIMITS.MAX_DAYS_AHEAD}
          onShift={(dayCount) => setDayOffset(dayOffset + dayCount)}
        />
      }
      footer={
        // A later week can be paused before it is planned.
        (hasPlan || dayOffset > 0) && (
          <Button
            label="Pause some days"
            icon="pause"
            variant="secondary"
            onPress={() => setIsPauseSheetVisible(true)}
          />
        )
      }
    >
      <QueryView query={schedule} skeleton={<SkeletonCards heights={[164, 104, 48, 164]} />}>
        {(days) =>
          hasPlan ? (
            days.map((day) => (
              <WeekDay
                key={day.date}
                day={day}
                onMove={setMoveSource}
                onResume={() => setResumeDate(day.date)}
              />
            ))
          ) : (
            <EmptyState
              icon="sparkles"
              title={dayOffset < 0 ? 'Nothing was planned that week.' : 'Your coach is building your plan.'}
              message="The Library is open whenever you feel like moving."
              action={{
                label: 'Browse the Library',
                onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
              }}
            />
          )
        }
      </QueryView>
      <MoveSheet source={moveSource} onClose={() => setMoveSource(null)} />
      <ResumeSheet date={resumeDate} onClose={() => setResumeDate(null)} />
      <PauseSheet
        dayOffset={dayOffset}
        isVisible={isPauseSheetVisible}
        onClose={() => setIsPauseSheetVisible(false)}
      />
    </Screen>
  );
}

interface WeekDayProps {
  day: ScheduleDay;
  onMove: (source: MoveSource) => void;
  onResume: () => void;
}

function WeekDay({ day, onMove, onResume }: WeekDayProps) {
  const navigation = useNavigation();
  const { date, items, isPaused, isPlanned } = day;

  return (
    <DayCard
      title={formatRelativeDay(date)}
      isToday={date === useLocalToday()}
      emptyLabel={items.length > 0 ? undefined : isPlanned ? 'Rest day' : 'Not planned yet'}
      pauseLabel={describePause(day)}
      action={isPaused ? { label: 'Resume', onPress: onResume } : undefined}
    >
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={item.title}
          titleTone={isPaused ? 'muted' : 'default'}
          subtitle={describeScheduledItem(item)}
          leading={<ContentCover item={item} height={44} style={isPaused && { opacity: 0.45 }} />}
          onPress={() => navigation.navigate('Player', { contentId: item.id, date })}
          control={
            item.isCompleted ? (
              <Chip label="Done" tone="primary" icon="checkmark" />
            ) : (
              <Button
                label="Move"
                accessibilityLabel={`Move ${item.title}, ${formatRelativeDay(date)}`}
                variant="text"
                onPress={() => onMove({ item, date })}
              />
            )
          }
        />
      ))}
    </DayCard>
  );
}
