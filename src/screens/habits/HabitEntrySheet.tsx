import { useState } from 'react';

import type { HabitEntry } from '../../api/generated';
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
import type { HabitIdentity } from '../../utils/habitDefinitions';
import { findDayEntries } from '../../utils/habits';
import { SOURCE_NAMES } from './habitAppearance';
import { getValueRange } from './habitRanges';
import { HabitValueForm } from './HabitValueForm';
import { MoodPicker } from './MoodPicker';
import { requestWeighInRemoval } from './requestWeighInRemoval';
import { WaterQuickAdd } from './WaterQuickAdd';
import { WeightForm } from './WeightForm';

interface HabitEntrySheetProps {
  habit: HabitIdentity;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits one habit's value for today or an earlier day. */
export function HabitEntrySheet({ habit, isVisible, onClose }: HabitEntrySheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={habit.name} hasUnsavedChanges={isDirty}>
      <HabitEntryEditor habit={habit} isDirty={isDirty} onDirtyChange={setIsDirty} onDone={onClose} />
    </Sheet>
  );
}

interface EditorProps {
  habit: HabitIdentity;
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
  habit,
  date,
  entries,
  onDirtyChange,
  onDone,
}: EditorProps & { date: string; entries: HabitEntry[] }) {
  const formatValue = useHabitFormat();
  const { key, kind, name } = habit;
  const day = findDayEntries(entries, key, date);
  const { syncedValue } = day;

  async function saveValue(value: number | null) {
    if (!(await saveHabitValue(key, date, value, name))) return;
    onDone();
    showToast(`${name} ${value === null ? 'cleared' : 'saved'}`, {
      onUndo: () => saveHabitValue(key, date, day.manualValue, name),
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
              : `Clear, and use the synced ${formatValue(kind, syncedValue, 'weigh-in')}`
          }
          onPress={() => saveValue(null)}
        />
      )}
    </>
  );
  // A sync can change the synced value during typing, and must not reset the form.
  const formKey = `${date}:${day.manualValue}`;
  const formProps = { initialValue: day.value, onSubmit: saveValue, onDirtyChange };

  if (kind === 'weight_kg') {
    return (
      <WeightForm key={formKey} {...formProps} date={date} recentEntries={entries}>
        {entryActions}
        {syncedValue !== null && (
          <Button
            variant="text"
            tone="error"
            label={`Remove the synced ${formatValue(kind, syncedValue, 'weigh-in')}`}
            onPress={() => removeWeighIn(syncedValue)}
          />
        )}
      </WeightForm>
    );
  }

  if (kind === 'yes_no') {
    return day.value === 1 ? (
      <Button variant="secondary" label="Mark as not done" onPress={() => saveValue(null)} />
    ) : (
      <Button icon="checkmark" label="Mark as done" onPress={() => saveValue(1)} />
    );
  }

  return (
    <Stack>
      {kind === 'water_ml' && (
        <Row>
          <WaterQuickAdd date={date} day={day} />
        </Row>
      )}
      {kind === 'mood_1_5' ? (
        <MoodPicker value={day.value} onChange={saveValue} />
      ) : (
        <HabitValueForm
          key={formKey}
          {...formProps}
          kind={kind}
          label={`${name} for the day`}
          range={getValueRange(kind)}
        />
      )}
      {entryActions}
    </Stack>
  );
}
