import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { HabitEntry, HabitSettings } from '../../api/generated';
import { Banner, Button, QueryFallback, RowGroup, Screen, SkeletonCards } from '../../components';
import { useHabitHistory, useHabitSettings } from '../../hooks/habits/useHabits';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { useLastLogDate } from '../../hooks/useLastLogDate';
import { formatDateWithYear } from '../../utils/dates';
import { listHabits, type Habit } from '../../utils/habitDefinitions';
import { findDayEntries } from '../../utils/habits';
import { AddHabitSheet } from './CustomHabitSheet';
import { HabitDetailCard } from './HabitDetailCard';
import { HabitEntrySheet } from './HabitEntrySheet';
import { HabitRow } from './HabitRow';
import { HabitSettingsRows } from './HabitSettingsRows';

export function HabitsScreen({ route }: StaticScreenProps<{ habitKey?: string } | undefined>) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Habits'>>();
  const history = useHabitHistory();
  const settings = useHabitSettings();
  const canEdit = useIsEnrolledMember();
  const refetch = () => Promise.all([history.refetch(), settings.refetch()]);

  return (
    <Screen onRefresh={refetch}>
      {history.data && settings.data ? (
        <HabitCards
          entries={history.data}
          settings={settings.data}
          selectedKey={route.params?.habitKey}
          onSelect={(habitKey) => navigation.setParams({ habitKey })}
        />
      ) : (
        <QueryFallback
          query={{ ...(history.data ? settings : history), refetch }}
          skeleton={<SkeletonCards heights={[360, 260]} />}
        />
      )}
      {canEdit && settings.data && <HabitSettingsRows />}
    </Screen>
  );
}

interface HabitCardsProps {
  entries: HabitEntry[];
  settings: HabitSettings;
  /** A deep link can carry any text. An unknown key selects the first habit. */
  selectedKey: string | undefined;
  onSelect: (habitKey: string) => void;
}

/** The selected habit expands in place, between the rows before and after it. */
function HabitCards({ entries, settings, selectedKey, onSelect }: HabitCardsProps) {
  const { id: memberId } = useAccount();
  const lastDate = useLastLogDate();
  const canEdit = useIsEnrolledMember();
  const [openSheet, setOpenSheet] = useState<'entry' | 'add' | null>(null);
  const [areStoppedShown, setAreStoppedShown] = useState(false);
  const allHabits = listHabits(settings);
  const habits = allHabits.filter(
    ({ key, custom }) => areStoppedShown || !custom?.isStopped || key === selectedKey,
  );
  const hiddenCount = allHabits.length - habits.length;
  const selectedHabit = habits.find(({ key }) => key === selectedKey) ?? habits[0];
  if (!selectedHabit) return null;
  const selectedIndex = habits.indexOf(selectedHabit);
  const closeSheet = () => setOpenSheet(null);

  function renderRows(rowHabits: Habit[]) {
    if (rowHabits.length === 0) return null;
    return (
      <RowGroup>
        {rowHabits.map((habit) => {
          const day = findDayEntries(entries, habit.key, lastDate);
          function openHabit() {
            onSelect(habit.key);
            // A custom habit is logged with one tap on its card.
            if (canEdit && day.value === null && !habit.custom) setOpenSheet('entry');
          }
          return <HabitRow key={habit.key} habit={habit} date={lastDate} day={day} onPress={openHabit} />;
        })}
      </RowGroup>
    );
  }

  return (
    <>
      {!canEdit && (
        <Banner tone="muted" icon="time" message={`Your habits up to ${formatDateWithYear(lastDate)}.`} />
      )}
      {renderRows(habits.slice(0, selectedIndex))}
      <HabitDetailCard habit={selectedHabit} entries={entries} onEdit={() => setOpenSheet('entry')} />
      {renderRows(habits.slice(selectedIndex + 1))}
      {canEdit && (
        <Button variant="secondary" icon="add" label="Add a habit" onPress={() => setOpenSheet('add')} />
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show stopped habits (${hiddenCount})`}
          onPress={() => setAreStoppedShown(true)}
        />
      )}
      <HabitEntrySheet habit={selectedHabit} isVisible={openSheet === 'entry'} onClose={closeSheet} />
      <AddHabitSheet
        memberId={memberId}
        existingHabits={settings.customHabits}
        isVisible={openSheet === 'add'}
        onClose={closeSheet}
        onSaved={({ id }) => onSelect(id)}
      />
    </>
  );
}
