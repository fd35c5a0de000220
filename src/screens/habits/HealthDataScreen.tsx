import { AppText, ListRow, QueryView, RowGroup, Screen, SectionHeader, SkeletonRows } from '../../components';
import { useHabitSettings } from '../../hooks/habits/useHabits';
import { useLastHealthSync, useSyncHealth } from '../../hooks/habits/useHealthSync';
import { useServices } from '../../services/services';
import { HABIT_NAMES } from '../../utils/habits';
import { BackgroundHealthRow } from './BackgroundHealthRow';
import { HABIT_APPEARANCE } from './habitAppearance';
import { HealthSyncSwitch } from './HealthSyncSwitch';

const SYNCED_HABITS = [
  { habitKey: 'steps', description: 'Counted once across your devices' },
  { habitKey: 'sleep_min', description: 'Counted on the day you wake up' },
  { habitKey: 'weight_kg', description: 'The last weigh-in of each day' },
  { habitKey: 'water_ml', description: 'What you log in other apps' },
] as const;

export function HealthDataScreen() {
  const { healthSource } = useServices();
  const settings = useHabitSettings();
  const { mutate: syncHealth } = useSyncHealth();
  const { outcome } = useLastHealthSync();

  return (
    <Screen onRefresh={settings.refetch}>
      <QueryView query={settings} skeleton={<SkeletonRows rowCount={1} />}>
        {({ healthSync }) => (
          <HealthSyncSwitch healthSync={healthSync}>
            {healthSync.isEnabled && outcome !== 'unavailable' && (
              <ListRow
                title={outcome === 'denied' ? 'Ask for access again' : 'Sync now'}
                icon="sync"
                trailing={null}
                onPress={() => syncHealth(outcome === 'denied' ? 'connect' : 'sync')}
              />
            )}
          </HealthSyncSwitch>
        )}
      </QueryView>
      {(outcome === 'synced' || outcome === 'noData') && <BackgroundHealthRow />}
      <SectionHeader title="What Sorrel reads" />
      <RowGroup>
        {SYNCED_HABITS.map(({ habitKey, description }) => (
          <ListRow
            key={habitKey}
            title={HABIT_NAMES[habitKey]}
            subtitle={description}
            icon={HABIT_APPEARANCE[habitKey].icon}
            iconTone={HABIT_APPEARANCE[habitKey].tone}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted">
        Sorrel never writes to {healthSource.name}. Your coaching team sees these daily totals, and a value
        that you enter yourself always shows first.
      </AppText>
    </Screen>
  );
}
