import { useNavigation } from '@react-navigation/native';

import type { DaySummary } from '../../../api/generated';
import { Card, CardHeader, ListRow, QueryView, RowGroup, Screen, SkeletonCards } from '../../../components';
import { useIsEnrolledMember } from '../../../hooks/useAccount';
import { useDaySummary } from '../../../hooks/useDays';
import { useLastLogDate } from '../../../hooks/useLastLogDate';
import { formatRelativeDay } from '../../../utils/dates';
import { ReservedKcalNote } from '../meals/ReservedKcalNote';
import { useSelectedDate } from '../shared/useSelectedDate';
import { LogDayPicker } from './LogDayPicker';
import { MacroRings } from './MacroRings';
import { SlotCard } from './SlotCard';
import { groupBySlot } from './slotGroups';
import { SlotList } from './SlotList';

export function FoodLogSegment() {
  const navigation = useNavigation();
  const lastDate = useLastLogDate();
  const { date, selectDate } = useSelectedDate(lastDate);
  const query = useDaySummary(date);
  return (
    <Screen onRefresh={query.refetch}>
      <LogDayPicker date={date} onChange={selectDate} />
      <QueryView query={query} skeleton={<SkeletonCards heights={[174, 64, 64, 64, 64]} />}>
        {(day) => <DayLog day={day} isAhead={day.date > lastDate} />}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="stats-chart"
          title="Weekly averages"
          subtitle="Calories, protein and fiber"
          onPress={() => navigation.navigate('FoodWeek')}
        />
        <ListRow
          icon="flag"
          iconTone="blue"
          title="Your targets"
          onPress={() => navigation.navigate('Targets')}
        />
      </RowGroup>
    </Screen>
  );
}

function DayLog({ day, isAhead }: { day: DaySummary; isAhead: boolean }) {
  const navigation = useNavigation();
  const isEditable = useIsEnrolledMember();
  const openAddFood = () => navigation.navigate('AddFood', { date: day.date });
  return (
    <>
      <Card>
        <CardHeader
          title={formatRelativeDay(day.date)}
          subtitle={isAhead ? "You're logging ahead. It counts when the day comes." : undefined}
          action={isEditable ? { label: 'Log food', icon: 'add', onPress: openAddFood } : undefined}
        />
        <MacroRings foodLogs={day.foodLogs} target={day.target} />
        <ReservedKcalNote day={day} />
      </Card>
      {isEditable ? <SlotList day={day} /> : <ReadOnlySlots day={day} />}
    </>
  );
}

function ReadOnlySlots({ day }: { day: DaySummary }) {
  if (day.foodLogs.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="nutrition"
          iconTone="muted"
          title="Nothing logged"
          subtitle="Choose an earlier day to see what you ate."
        />
      </RowGroup>
    );
  }
  return groupBySlot(day.foodLogs)
    .filter(({ logs }) => logs.length > 0)
    .map((group) => <SlotCard key={group.label} group={group} />);
}
