import { memo, useState } from 'react';

import type { HabitEntry, HabitGoals, HabitKey } from '../../api/generated';
import { Row } from '../../components';
import { findDayEntries } from '../../utils/habits';
import { HabitEntrySheet } from '../habits/HabitEntrySheet';
import { SyncedValueOffer } from '../habits/SyncedValueOffer';
import { AllHabitsTile, CompactHabitTile, HabitTile } from './HabitTile';

const TILE_HABIT_KEYS = ['water_ml', 'steps', 'sleep_min'] as const;

interface HabitTilesProps {
  date: string;
  entries: HabitEntry[];
  goals: HabitGoals;
}

export const HabitTiles = memo(function HabitTiles({ date, entries, goals }: HabitTilesProps) {
  // `habitKey` outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ habitKey: 'water_ml' as HabitKey, isVisible: false });
  const openSheet = (habitKey: HabitKey) => setSheet({ habitKey, isVisible: true });

  return (
    <>
      <Row align="stretch" gap={8}>
        {TILE_HABIT_KEYS.map((habitKey) => (
          <HabitTile
            key={habitKey}
            habitKey={habitKey}
            date={date}
            day={findDayEntries(entries, habitKey, date)}
            goal={goals[habitKey]}
            onPress={() => openSheet(habitKey)}
          />
        ))}
      </Row>
      {TILE_HABIT_KEYS.map((habitKey) => (
        <SyncedValueOffer
          key={habitKey}
          habitKey={habitKey}
          date={date}
          day={findDayEntries(entries, habitKey, date)}
        />
      ))}
      <Row align="stretch" gap={8}>
        {(['weight_kg', 'mood_1_5'] as const).map((habitKey) => (
          <CompactHabitTile
            key={habitKey}
            habitKey={habitKey}
            value={findDayEntries(entries, habitKey, date).value}
            onPress={() => openSheet(habitKey)}
          />
        ))}
        <AllHabitsTile />
      </Row>
      <HabitEntrySheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
});
