import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { HabitEntry, HabitKey, HabitSettings } from '../../api/generated';
import { Banner, QueryFallback, RowGroup, Screen, SkeletonCards } from '../../components';
import { useHabitHistory, useHabitSettings } from '../../hooks/habits/useHabits';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { useLastLogDate } from '../../hooks/useLastLogDate';
import { formatDateWithYear } from '../../utils/dates';
import { findDayEntries, getGoalsForDate, HABIT_KEYS } from '../../utils/habits';
import { HabitDetailCard } from './HabitDetailCard';
import { HabitEntrySheet } from './HabitEntrySheet';
import { HabitRow } from './HabitRow';
import { HabitSettingsRows } from './HabitSettingsRows';

export function HabitsScreen({ route }: StaticScreenProps<{ habitKey?: HabitKey } | undefined>) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Habits'>>();
  const history = useHabitHistory();
  const settings = useHabitSettings();
  const canEdit = useIsEnrolledMember();
  // A deep link can carry any text.
  const selectedKey = HABIT_KEYS.find((habitKey) => habitKey === route.params?.habitKey) ?? 'water_ml';
  const refetch = () => Promise.all([history.refetch(), settings.refetch()]);

  return (
    <Screen onRefresh={refetch}>
      {history.data && settings.data ? (
        <HabitCards
          entries={history.data}
          settings={settings.data}
          selectedKey={selectedKey}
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
  selectedKey: HabitKey;
  onSelect: (habitKey: HabitKey) => void;
}

/** The selected habit expands in place, between the rows before and after it. */
function HabitCards({ entries, settings, selectedKey, onSelect }: HabitCardsProps) {
  const lastDate = useLastLogDate();
  const canEdit = useIsEnrolledMember();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const goals = getGoalsForDate(settings, lastDate);
  const selectedIndex = HABIT_KEYS.indexOf(selectedKey);

  function renderRows(habitKeys: HabitKey[]) {
    if (habitKeys.length === 0) return null;
    return (
      <RowGroup>
        {habitKeys.map((habitKey) => {
          const day = findDayEntries(entries, habitKey, lastDate);
          function openHabit() {
            onSelect(habitKey);
            setIsSheetVisible(canEdit && day.value === null);
          }
          return <HabitRow key={habitKey} habitKey={habitKey} day={day} goals={goals} onPress={openHabit} />;
        })}
      </RowGroup>
    );
  }

  return (
    <>
      {!canEdit && (
        <Banner tone="muted" icon="time" message={`Your habits up to ${formatDateWithYear(lastDate)}.`} />
      )}
      {renderRows(HABIT_KEYS.slice(0, selectedIndex))}
      <HabitDetailCard
        habitKey={selectedKey}
        entries={entries}
        settings={settings}
        onEdit={() => setIsSheetVisible(true)}
      />
      {renderRows(HABIT_KEYS.slice(selectedIndex + 1))}
      <HabitEntrySheet
        habitKey={selectedKey}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
