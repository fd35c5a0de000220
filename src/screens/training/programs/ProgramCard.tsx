import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ScheduleDay } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardFallback,
  CardHeader,
  Chip,
  ListRow,
  RowGroup,
  Stack,
  TextDisc,
} from '../../../components';
import { useSchedule } from '../../../hooks/training/useSchedule';
import { spacing } from '../../../theme';
import { addDaysToDate, formatDateRange, formatWeekday } from '../../../utils/dates';
import { MemberExercisesRow } from '../exercises/MemberExercisesRow';
import { describePause, describeProgramWeek } from '../shared/scheduleLabels';
import { MemberTemplateSheet } from './MemberTemplateSheet';

interface ProgramCardProps {
  memberId: string;
  firstName: string;
  /** The member's local date. */
  today: string;
}

/** The staff view of the member's next seven program days. */
export function ProgramCard({ memberId, firstName, today }: ProgramCardProps) {
  const navigation = useNavigation();
  const schedule = useSchedule(memberId, today);
  const [isTemplateSheetVisible, setIsTemplateSheetVisible] = useState(false);
  const days = schedule.data;
  const programWeek = days?.[0]?.programWeek;

  return (
    <Card>
      <CardHeader
        title="Workouts"
        subtitle={[
          formatDateRange(today, addDaysToDate(today, daysInWeek - 1)),
          programWeek && describeProgramWeek(programWeek),
        ]
          .filter(Boolean)
          .join(' · ')}
        action={{ label: 'Edit days', onPress: () => navigation.navigate('MemberProgram', { memberId }) }}
      />
      {!days ? (
        <CardFallback query={schedule} skeletonHeight={160} />
      ) : days.some(({ isPlanned, isPaused }) => isPlanned || isPaused) ? (
        <Stack style={styles.rows}>
          <RowGroup variant="plain">
            {days.map((day) => (
              <DayRow key={day.date} day={day} />
            ))}
          </RowGroup>
        </Stack>
      ) : (
        <AppText variant="caption" tone="muted">{`${firstName} has no workouts planned this week.`}</AppText>
      )}
      <MemberExercisesRow memberId={memberId} />
      <Button
        label="Apply a program"
        icon="calendar-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsTemplateSheetVisible(true)}
      />
      <MemberTemplateSheet
        isVisible={isTemplateSheetVisible}
        onClose={() => setIsTemplateSheetVisible(false)}
        member={{ id: memberId, name: firstName }}
      />
    </Card>
  );
}

function DayStatusChip({ day }: { day: ScheduleDay }) {
  const pauseLabel = describePause(day);
  if (pauseLabel) return <Chip label={pauseLabel} tone="amber" />;
  if (day.items.length > 0 && day.items.every(({ isCompleted }) => isCompleted))
    return <Chip label="Done" tone="primary" />;
  return day.items.some(({ movedFromDate }) => movedFromDate) ? <Chip label="Moved" tone="blue" /> : null;
}

function DayRow({ day }: { day: ScheduleDay }) {
  const [firstItem, ...otherItems] = day.items;
  return (
    <ListRow
      leading={<TextDisc text={formatWeekday(day.date)} />}
      title={firstItem?.title ?? (day.isPlanned ? 'Rest day' : 'Not planned')}
      titleTone={firstItem ? 'default' : 'muted'}
      subtitle={otherItems.map(({ title }) => title).join(', ')}
      trailing={<DayStatusChip day={day} />}
    />
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
