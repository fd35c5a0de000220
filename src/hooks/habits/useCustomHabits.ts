import { useMutation } from '@tanstack/react-query';

import { getHabitSettings, type CustomHabit } from '../../api/generated';
import { saveCustomHabitMutation } from '../../api/generated/@tanstack/react-query.gen';

export function useSaveCustomHabit() {
  return useMutation({ ...saveCustomHabitMutation(), meta: { awaitedOperations: ['getHabitSettings'] } });
}

/** Bypasses the cache, to resolve an edit conflict. */
export async function fetchCustomHabit(memberId: string, habitId: string): Promise<CustomHabit> {
  const { data } = await getHabitSettings({ path: { memberId } });
  const habit = data.customHabits.find(({ id }) => id === habitId);
  if (!habit) throw new Error(`customHabits has no habit with id ${habitId}`);
  return habit;
}
