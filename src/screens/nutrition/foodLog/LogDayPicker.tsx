import { useIsEnrolledMember } from '../../../hooks/useAccount';
import { useLastLogDate } from '../../../hooks/useLastLogDate';
import { addDaysToDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { DayPicker } from '../shared/DayPicker';

/** Picks any date that can have food logs. An enrolled member can log ahead. */
export function LogDayPicker({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const dayCountAhead = useIsEnrolledMember() ? LIMITS.MAX_FOOD_LOG_DAYS_AHEAD : 0;
  const maxDate = addDaysToDate(useLastLogDate(), dayCountAhead);
  return (
    <DayPicker date={date} anchorDate={addDaysToDate(maxDate, -6)} maxDate={maxDate} onChange={onChange} />
  );
}
