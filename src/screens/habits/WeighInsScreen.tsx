import type { HabitEntry } from '../../api/generated';
import { AppText, Chip, EmptyState, IconButton, ListRow, ListScreen, showToast } from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { saveHabitValue, useWeightEntries } from '../../hooks/habits/useHabits';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { formatDateWithYear } from '../../utils/dates';
import { SOURCE_NAMES } from './habitAppearance';
import { requestWeighInRemoval } from './requestWeighInRemoval';

export function WeighInsScreen() {
  const query = useWeightEntries();
  const canEdit = useIsEnrolledMember();
  const entries =
    query.data && [...query.data.entries].sort((first, second) => second.date.localeCompare(first.date));

  return (
    <ListScreen
      query={query}
      items={entries}
      variant="rows"
      keyExtractor={({ date, source }) => `${date}:${source}`}
      renderItem={(entry) => <WeighInRow entry={entry} canEdit={canEdit} />}
      listHeader={
        canEdit && entries?.length ? (
          <AppText variant="caption" tone="muted">
            {"See one that isn't yours? Remove it, and it stays out of your trend."}
          </AppText>
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon="scale"
          tone="amber"
          title="No weigh-ins yet"
          message="Each one that you log or sync will be listed here."
        />
      }
    />
  );
}

function WeighInRow({ entry: { date, source, value }, canEdit }: { entry: HabitEntry; canEdit: boolean }) {
  const formatValue = useHabitFormat();
  const weightKg = value ?? 0;
  const weightText = formatValue('weight_kg', weightKg, 'Weigh-in');
  const isManual = source === 'manual';

  async function clearManualEntry() {
    if (await saveHabitValue('weight_kg', date, null))
      showToast('Weigh-in removed', { onUndo: () => saveHabitValue('weight_kg', date, weightKg) });
  }

  return (
    <ListRow
      title={weightText}
      subtitle={formatDateWithYear(date)}
      trailing={<Chip label={SOURCE_NAMES[source]} tone={isManual ? 'muted' : 'primary'} />}
      control={
        canEdit && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${weightText} of ${formatDateWithYear(date)}`}
            variant="plain"
            tone="muted"
            size={32}
            onPress={isManual ? clearManualEntry : () => requestWeighInRemoval(date, weightKg, formatValue)}
          />
        )
      }
    />
  );
}
