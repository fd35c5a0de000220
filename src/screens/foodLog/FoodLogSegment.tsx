import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { DaySummary } from '../../api/generated';
import { Button, Card, CardHeader, EmptyState, QueryView, Screen, SkeletonCards } from '../../components';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { useDaySummary } from '../../hooks/useDays';
import { addDaysToDate, formatRelativeDay } from '../../utils/dates';
import { DayPicker } from '../meals/DayPicker';
import { useSelectedDate } from '../meals/useSelectedDate';
import { CopyPreviousDayButton } from './CopyPreviousDayButton';
import { FoodLogRows } from './FoodLogRows';
import { LogFoodSheet } from './LogFoodSheet';
import { MacroRings } from './MacroRings';

export function FoodLogSegment() {
  const { today, date, selectDate } = useSelectedDate();
  const isEditable = useIsEnrolledMember();
  const query = useDaySummary(date);
  return (
    <Screen onRefresh={query.refetch}>
      <DayPicker date={date} anchorDate={addDaysToDate(today, -6)} maxDate={today} onChange={selectDate} />
      <QueryView query={query} skeleton={<SkeletonCards heights={[174, 50, 200]} />}>
        {(day) => <DayLog day={day} isEditable={isEditable} />}
      </QueryView>
    </Screen>
  );
}

function DayLog({ day, isEditable }: { day: DaySummary; isEditable: boolean }) {
  const navigation = useNavigation();
  const [isLogging, setIsLogging] = useState(false);
  return (
    <>
      <Card>
        <CardHeader
          title={formatRelativeDay(day.date)}
          action={{ label: 'Targets', icon: 'flag-outline', onPress: () => navigation.navigate('Targets') }}
        />
        <MacroRings foodLogs={day.foodLogs} target={day.target} />
      </Card>
      {isEditable && <Button label="Log food" icon="add" onPress={() => setIsLogging(true)} />}
      {day.foodLogs.length > 0 ? (
        <FoodLogRows logs={day.foodLogs} isEditable={isEditable} />
      ) : (
        <EmptyState
          icon="nutrition"
          tone="muted"
          title="Nothing logged"
          message={
            isEditable
              ? 'Tick a planned meal or log a food, and it shows up here.'
              : 'Choose an earlier day to see what you ate.'
          }
        />
      )}
      {isEditable && <CopyPreviousDayButton day={day} />}
      <LogFoodSheet date={day.date} isVisible={isLogging} onClose={() => setIsLogging(false)} />
    </>
  );
}
