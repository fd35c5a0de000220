import { useState } from 'react';

import { useLocalToday } from '../../hooks/useLocalToday';

/** A date that follows today, across midnight too, while no other day is selected. */
export function useSelectedDate() {
  const today = useLocalToday();
  const [otherDate, setOtherDate] = useState<string | null>(null);
  return {
    today,
    date: otherDate ?? today,
    selectDate: (date: string) => setOtherDate(date === today ? null : date),
  };
}
