import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { DaySummary } from '../../../api/generated';
import {
  Button,
  Card,
  CardHeader,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SkeletonCards,
} from '../../../components';
import { useIsEnrolledMember } from '../../../hooks/useAccount';
import { useDaySummary } from '../../../hooks/useDays';
import { useLastLogDate } from '../../../hooks/useLastLogDate';
import { addDaysToDate, formatRelativeDay } from '../../../utils/dates';
import { DayPicker } from '../shared/DayPicker';
import { useSelectedDate } from '../shared/useSelectedDate';
import { CopyPreviousDayButton } from './CopyPreviousDayButton';
import { FoodLogRows } from './FoodLogRows';
import { LogFoodSheet } from './LogFoodSheet';
import { MacroRings } from './MacroRings';

export function FoodLogSegment() {
  const lastDate = useLastLogDate();
  const { date, selectDate } = useSelectedDate(lastDate);
  const isEditable = useIsEnrolledMember();
  const query = useDaySummary(date);
  return (
    <Screen onRefresh={query.refetch}>
      <DayPicker
        date={date}
        anchorDate={addDaysToDate(lastDate, -6)}
        maxDate={lastDate}
        onChange={selectDate}
      />
      <QueryView query={query} skeleton={<SkeletonCards heights={[174, 200]} />}>
        {(day) => <DayLog day={day} isEditable={isEditable} />}
      </QueryView>
    </Screen>
  );
}

function DayLog({ day, isEditable }: { day: DaySummary; isEditable: boolean }) {
  const navigation = useNavigation();
  const [isLogging, setIsLogging] = useState(false);
  const logAction = { label: 'Log food', icon: 'add', onPress: () => setIsLogging(true) } as const;
  return (
    <>
      <Card>
        <CardHeader title={formatRelativeDay(day.date)} action={isEditable ? logAction : undefined} />
        <MacroRings foodLogs={day.foodLogs} target={day.target} />
      </Card>
      {day.foodLogs.length > 0 ? (
        <FoodLogRows logs={day.foodLogs} isEditable={isEditable} />
      ) : (
        <RowGroup>
          <ListRow
            icon="nutrition"
            iconTone="muted"
            title="Nothing logged"
            subtitle={
              isEditable
                ? 'Tick a planned meal or log a food, and it shows up here.'
                : 'Choose an earlier day to see what you ate.'
            }
          />
        </RowGroup>
      )}
      {isEditable && <CopyPreviousDayButton day={day} />}
      <Button
        label="Your targets"
        icon="flag-outline"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Targets')}
      />
      <LogFoodSheet date={day.date} isVisible={isLogging} onClose={() => setIsLogging(false)} />
    </>
  );
}
