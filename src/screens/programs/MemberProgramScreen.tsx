import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MemberOverview } from '../../api/generated';
import {
  Button,
  ErrorBanner,
  QueryFallback,
  QueryView,
  Row,
  Screen,
  showToast,
  SkeletonCards,
  useDiscardGuard,
  WeekPager,
} from '../../components';
import { useMemberOverview } from '../../hooks/useRoster';
import { useSaveProgramDays, useSchedule } from '../../hooks/useSchedule';
import { addDaysToDate, formatShortDate, formatWeekday } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { describePause } from '../training/scheduleLabels';
import { EditableDay, type DayItem } from './EditableDay';
import { HealthNotice } from './HealthNotice';
import { MemberTemplateSheet } from './MemberTemplateSheet';

const SKELETON = <SkeletonCards heights={[164, 104, 48, 164]} />;

export function MemberProgramScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const overview = useMemberOverview(route.params.memberId);
  if (overview.data) return <ProgramEditor member={overview.data} />;
  return (
    <Screen>
      <QueryFallback query={overview} skeleton={SKELETON} />
    </Screen>
  );
}

function ProgramEditor({ member: { id: memberId, displayName, today, intake } }: { member: MemberOverview }) {
  const navigation = useNavigation();
  const firstName = getFirstName(displayName);
  const [dayOffset, setDayOffset] = useState(0);
  const [editedItemsByDate, setEditedItemsByDate] = useState<Record<string, DayItem[]>>({});
  const [isTemplateSheetVisible, setIsTemplateSheetVisible] = useState(false);
  const from = addDaysToDate(today, dayOffset);
  const schedule = useSchedule(memberId, from);
  const save = useSaveProgramDays();
  const editedDays = Object.entries(editedItemsByDate).map(([date, items]) => ({
    date,
    contentIds: items.map(({ id }) => id),
  }));
  useDiscardGuard(editedDays.length > 0);
  useLayoutEffect(() => navigation.setOptions({ title: `${firstName}'s workouts` }), [navigation, firstName]);

  function saveDays() {
    const savedItemsByDate = editedItemsByDate;
    save.mutate(
      { path: { memberId }, body: { days: editedDays } },
      {
        onSuccess: () => {
          // A day edited during the request stays unsaved.
          setEditedItemsByDate((current) =>
            Object.fromEntries(
              Object.entries(current).filter(([date, items]) => items !== savedItemsByDate[date]),
            ),
          );
          showToast(`${firstName}'s workouts are updated`);
        },
      },
    );
  }

  const healthNotice = <HealthNotice intake={intake} />;
  return (
    <Screen
      onRefresh={schedule.refetch}
      header={<WeekPager from={from} onShift={(dayCount) => setDayOffset(dayOffset + dayCount)} />}
      footer={
        editedDays.length > 0 ? (
          <>
            <ErrorBanner error={save.error} />
            <Row>
              <Button
                label="Undo"
                variant="secondary"
                disabled={save.isPending}
                onPress={() => setEditedItemsByDate({})}
              />
              <Button
                label={`Save and notify ${firstName}`}
                isLoading={save.isPending}
                onPress={saveDays}
                style={styles.saveButton}
              />
            </Row>
          </>
        ) : (
          <Button
            label="Apply a program"
            icon="calendar-outline"
            variant="secondary"
            onPress={() => setIsTemplateSheetVisible(true)}
          />
        )
      }
    >
      {healthNotice}
      <QueryView query={schedule} skeleton={SKELETON}>
        {(days) =>
          days.map((day) => (
            <EditableDay
              key={day.date}
              title={
                day.date === today ? 'Today' : `${formatWeekday(day.date)}, ${formatShortDate(day.date)}`
              }
              isToday={day.date === today}
              pauseLabel={day.isPaused ? describePause(day) : undefined}
              items={editedItemsByDate[day.date] ?? (day.isPlanned ? day.items : null)}
              pickerNotice={healthNotice}
              onChange={(items) => setEditedItemsByDate({ ...editedItemsByDate, [day.date]: items })}
            />
          ))
        }
      </QueryView>
      <MemberTemplateSheet
        isVisible={isTemplateSheetVisible}
        onClose={() => setIsTemplateSheetVisible(false)}
        member={{ id: memberId, name: firstName }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
