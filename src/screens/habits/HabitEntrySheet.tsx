import { useState } from 'react';

import type { HabitEntry, HabitKey } from '../../api/generated';
import {
  AppText,
  Button,
  confirmDiscard,
  IconButton,
  QueryView,
  Row,
  Sheet,
  showToast,
  Stack,
} from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { HABIT_HISTORY_DAYS, saveHabitValue, useHabitHistory } from '../../hooks/habits/useHabits';
import { useLocalToday } from '../../hooks/useLocalToday';
import { addDaysToDate, formatRelativeDay } from '../../utils/dates';
import { findDayEntries, HABIT_NAMES } from '../../utils/habits';
import { SOURCE_NAMES } from './habitAppearance';
import { getValueRange } from './habitRanges';
import { HabitValueForm } from './HabitValueForm';
import { MoodPicker } from './MoodPicker';
import { requestWeighInRemoval } from './requestWeighInRemoval';
import { WaterQuickAdd } from './WaterQuickAdd';
import { WeightForm } from './WeightForm';

interface HabitEntrySheetProps {
  habitKey: HabitKey;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits one habit's value for today or an earlier day. */
export function HabitEntrySheet({ habitKey, isVisible, onClose }: HabitEntrySheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={HABIT_NAMES[habitKey]} hasUnsavedChanges={isDirty}>
      <HabitEntryEditor habitKey={habitKey} isDirty={isDirty} onDirtyChange={setIsDirty} onDone={onClose} />
    </Sheet>
  );
}

interface EditorProps {
  habitKey: HabitKey;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

function HabitEntryEditor({ isDirty, ...editorProps }: EditorProps & { isDirty: boolean }) {
  const today = useLocalToday();
  const [date, setDate] = useState(today);
  const history = useHabitHistory();

  async function moveDate(dayCount: number) {
    if (!isDirty || (await confirmDiscard())) setDate(addDaysToDate(date, dayCount));
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous day"
          size={36}
          disabled={date <= addDaysToDate(today, 1 - HABIT_HISTORY_DAYS)}
          onPress={() => moveDate(-1)}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {formatRelativeDay(date)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next day"
          size={36}
          disabled={date >= today}
          onPress={() => moveDate(1)}
        />
      </Row>
      <QueryView query={history}>
        {(entries) => <DayEditor {...editorProps} date={date} entries={entries} />}
      </QueryView>
    </>
  );
}

function DayEditor({
  habitKey,
  date,
  entries,
  onDirtyChange,
  onDone,
}: EditorProps & { date: string; entries: HabitEntry[] }) {
  const formatValue = useHabitFormat();
  const name = HABIT_NAMES[habitKey];
  const day = findDayEntries(entries, habitKey, date);
  const { syncedValue } = day;

  async function saveValue(value: number | null) {
    if (!(await saveHabitValue(habitKey, date, value))) return;
    onDone();
    showToast(`${name} ${value === null ? 'cleared' : 'saved'}`, {
      onUndo: () => saveHabitValue(habitKey, date, day.manualValue),
    });
  }

  async function removeWeighIn(weightKg: number) {
    if (await requestWeighInRemoval(date, weightKg, formatValue)) onDone();
  }

  const entryActions = (
    <>
      {day.source && day.source !== 'manual' && (
        <AppText variant="caption" tone="muted" align="center">
          From {SOURCE_NAMES[day.source]}. A value that you save shows in its place until you clear it.
        </AppText>
      )}
      {day.manualValue !== null && (
        <Button
          variant="text"
          label={
            syncedValue === null
              ? 'Clear this entry'
              : `Clear, and use the synced ${formatValue(habitKey, syncedValue, 'weigh-in')}`
          }
          onPress={() => saveValue(null)}
        />
      )}
    </>
  );
  // A sync can change the synced value during typing, and must not reset the form.
  const formKey = `${date}:${day.manualValue}`;
  const formProps = { initialValue: day.value, onSubmit: saveValue, onDirtyChange };

  if (habitKey === 'weight_kg') {
    return (
      <WeightForm key={formKey} {...formProps} date={date} recentEntries={entries}>
        {entryActions}
        {syncedValue !== null && (
          <Button
            variant="text"
            tone="error"
            label={`Remove the synced ${formatValue(habitKey, syncedValue, 'weigh-in')}`}
            onPress={() => removeWeighIn(syncedValue)}
          />
        )}
      </WeightForm>
    );
  }

  return (
    <Stack>
      {habitKey === 'water_ml' && (
        <Row>
          <WaterQuickAdd date={date} day={day} />
        </Row>
      )}
      {habitKey === 'mood_1_5' ? (
        <MoodPicker value={day.value} onChange={saveValue} />
      ) : (
        <HabitValueForm
          key={formKey}
          {...formProps}
          habitKey={habitKey}
          label={`${name} for the day`}
          range={getValueRange(habitKey)}
        />
      )}
      {entryActions}
    </Stack>
  );
}
