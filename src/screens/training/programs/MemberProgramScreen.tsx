import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MemberOverview } from '../../../api/generated';
import {
  Banner,
  Button,
  ErrorBanner,
  QueryFallback,
  QueryView,
  Row,
  RowGroup,
  Screen,
  showToast,
  SkeletonCards,
  useDiscardGuard,
  WeekPager,
} from '../../../components';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { useMemberCatalog } from '../../../hooks/training/useMemberExercises';
import { useSchedule } from '../../../hooks/training/useSchedule';
import { addDaysToDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { MemberExercisesRow } from '../exercises/MemberExercisesRow';
import { describePause } from '../shared/scheduleLabels';
import { EditableDay } from './EditableDay';
import { HealthNotice } from './HealthNotice';
import { MemberTemplateSheet } from './MemberTemplateSheet';
import { formatDayTitle } from './programEdits';
import { useProgramEdits } from './useProgramEdits';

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
  const [isTemplateSheetVisible, setIsTemplateSheetVisible] = useState(false);
  const from = addDaysToDate(today, dayOffset);
  const schedule = useSchedule(memberId, from);
  const catalog = useMemberCatalog(memberId).data;
  const { hasEdits, findEdit, editDay, clearEdits, saveEdits, save, changes } = useProgramEdits(
    memberId,
    today,
  );
  useDiscardGuard(hasEdits);
  useLayoutEffect(() => navigation.setOptions({ title: `${firstName}'s workouts` }), [navigation, firstName]);

  const healthNotice = <HealthNotice intake={intake} />;
  return (
    <Screen
      onRefresh={schedule.refetch}
      header={<WeekPager from={from} onShift={(dayCount) => setDayOffset(dayOffset + dayCount)} />}
      footer={
        <>
          <ErrorBanner error={save.error} changes={changes} />
          {hasEdits ? (
            <Row>
              <Button label="Undo" variant="secondary" disabled={save.isPending} onPress={clearEdits} />
              <Button
                label={`Save and notify ${firstName}`}
                isLoading={save.isPending}
                onPress={() => saveEdits(() => showToast(`${firstName}'s workouts are updated`))}
                style={styles.saveButton}
              />
            </Row>
          ) : (
            <Button
              label="Apply a program"
              icon="calendar-outline"
              variant="secondary"
              onPress={() => setIsTemplateSheetVisible(true)}
            />
          )}
        </>
      }
    >
      {dayOffset < 0 ? (
        <Banner tone="blue" icon="time" message="Past days stay as they were." />
      ) : (
        <>
          {healthNotice}
          <RowGroup>
            <MemberExercisesRow memberId={memberId} />
          </RowGroup>
        </>
      )}
      <QueryView query={schedule} skeleton={SKELETON}>
        {(days) =>
          days.map((day) => (
            <EditableDay
              key={day.date}
              title={day.date === today ? 'Today' : formatDayTitle(day.date)}
              isToday={day.date === today}
              pauseLabel={describePause(day)}
              items={findEdit(day.date)?.items ?? (day.isPlanned ? day.items : null)}
              catalog={day.date < today ? undefined : catalog}
              pickerNotice={healthNotice}
              isReadOnly={day.date < today || save.isPending}
              onChange={(items) => editDay(day, items, days)}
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
