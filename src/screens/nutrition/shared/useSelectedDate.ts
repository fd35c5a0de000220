import { useState } from 'react';

/** A date that follows `defaultDate`, across midnight too, while no other day is selected. */
export function useSelectedDate(defaultDate: string) {
  const [otherDate, setOtherDate] = useState<string | null>(null);
  return {
    date: otherDate ?? defaultDate,
    selectDate: (date: string) => setOtherDate(date === defaultDate ? null : date),
  };
}
