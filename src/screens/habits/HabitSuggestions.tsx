import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CustomHabit, CustomHabitInput } from '../../api/generated';
import { AppText, ErrorBanner, ListRow, RowGroup, showToast } from '../../components';
import { useSaveCustomHabit } from '../../hooks/habits/useCustomHabits';
import { describeSchedule } from '../../utils/habitDefinitions';
import { getHabitAppearance, SUGGESTED_HABITS } from './habitAppearance';

interface HabitSuggestionsProps {
  memberId: string;
  /** A suggestion with the title of one of these is left out. */
  existingHabits: CustomHabit[];
  onSaved: (habit: CustomHabit) => void;
  onWriteOwn: () => void;
}

export function HabitSuggestions({ memberId, existingHabits, onSaved, onWriteOwn }: HabitSuggestionsProps) {
  const save = useSaveCustomHabit();
  // Fixed on mount, so that a repeated tap sends the same id and the rows do not move during a save.
  const [suggestions] = useState(() => {
    const existingTitles = existingHabits.map(({ title }) => title.toLowerCase());
    return SUGGESTED_HABITS.filter(({ input }) => !existingTitles.includes(input.title.toLowerCase())).map(
      ({ input }) => ({ habitId: randomUUID(), input }),
    );
  });

  function addHabit(habitId: string, body: CustomHabitInput) {
    if (save.isPending) return;
    function onSuccess(habit: CustomHabit) {
      onSaved(habit);
      showToast(`${habit.title} added`);
    }
    save.mutate({ path: { memberId, habitId }, body }, { onSuccess });
  }

  return (
    <>
      <ErrorBanner error={save.error} />
      <RowGroup variant="plain">
        {suggestions.map(({ habitId, input }) => {
          const { icon, tone } = getHabitAppearance({ kind: input.kind, name: input.title });
          const isSaving = save.isPending && save.variables.path.habitId === habitId;
          return (
            <ListRow
              key={habitId}
              icon={icon}
              iconTone={tone}
              title={input.title}
              subtitle={describeSchedule(input)}
              accessibilityLabel={`Add ${input.title}, ${describeSchedule(input)}`}
              trailing={
                <AppText variant="label" tone="primary">
                  {isSaving ? 'Adding…' : 'Add'}
                </AppText>
              }
              onPress={() => addHabit(habitId, input)}
            />
          );
        })}
        <ListRow icon="create" iconTone="muted" title="Write your own" onPress={onWriteOwn} />
      </RowGroup>
    </>
  );
}
