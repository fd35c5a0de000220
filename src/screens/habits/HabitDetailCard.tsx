import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HabitEntry, HabitKey, HabitSettings } from '../../api/generated';
import { Button, Card, Row, SegmentedControl } from '../../components';
import { HABIT_HISTORY_DAYS } from '../../hooks/habits/useHabits';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { useLastLogDate } from '../../hooks/useLastLogDate';
import { spacing } from '../../theme';
import { addDaysToDate, listDates } from '../../utils/dates';
import {
  findDayEntries,
  formatHabitValue,
  getGoalsForDate,
  HABIT_NAMES,
  hasDailyGoal,
} from '../../utils/habits';
import { HabitChart } from './HabitChart';
import { HabitGoalSheet } from './HabitGoalSheet';
import { HabitRow } from './HabitRow';
import { SyncedValueOffer } from './SyncedValueOffer';
import { WaterQuickAdd } from './WaterQuickAdd';

const RANGE_OPTIONS = [7, HABIT_HISTORY_DAYS].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

interface HabitDetailCardProps {
  habitKey: HabitKey;
  entries: HabitEntry[];
  settings: HabitSettings;
  onEdit: () => void;
}

export function HabitDetailCard({ habitKey, entries, settings, onEdit }: HabitDetailCardProps) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const canEdit = useIsEnrolledMember();
  const lastDate = useLastLogDate();
  const [dayCount, setDayCount] = useState(7);
  const [isGoalSheetVisible, setIsGoalSheetVisible] = useState(false);
  const day = findDayEntries(entries, habitKey, lastDate);
  const goals = getGoalsForDate(settings, lastDate);
  const name = HABIT_NAMES[habitKey].toLowerCase();
  const isWater = habitKey === 'water_ml';

  return (
    <Card>
      <View style={styles.header}>
        <HabitRow habitKey={habitKey} day={day} goals={goals} />
      </View>
      {canEdit && hasDailyGoal(habitKey) && (
        <SyncedValueOffer habitKey={habitKey} date={lastDate} day={day} />
      )}
      <HabitChart
        habitKey={habitKey}
        dates={listDates(addDaysToDate(lastDate, 1 - dayCount), dayCount)}
        entries={entries}
        settings={settings}
      />
      <SegmentedControl options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
      {canEdit && (
        <Row gap={8} wrap>
          {isWater && <WaterQuickAdd date={lastDate} day={day} />}
          <Button
            variant="secondary"
            size="small"
            label={isWater ? 'Edit' : `${day.value === null ? 'Log' : 'Edit'} ${name}`}
            accessibilityLabel={isWater ? 'Edit water' : undefined}
            style={styles.button}
            onPress={onEdit}
          />
        </Row>
      )}
      {canEdit && hasDailyGoal(habitKey) && (
        <>
          <Button
            variant="text"
            icon="flag-outline"
            label={`Daily goal: ${formatHabitValue(habitKey, goals[habitKey], units)}`}
            style={styles.textButton}
            onPress={() => setIsGoalSheetVisible(true)}
          />
          <HabitGoalSheet
            habitKey={habitKey}
            goal={goals[habitKey]}
            isVisible={isGoalSheetVisible}
            onClose={() => setIsGoalSheetVisible(false)}
          />
        </>
      )}
      {habitKey === 'weight_kg' && (
        <Button
          variant="text"
          icon="list"
          label="All weigh-ins"
          style={styles.textButton}
          onPress={() => navigation.navigate('WeighIns')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md },
  button: { flexGrow: 1 },
  textButton: { marginVertical: -spacing.sm },
});
