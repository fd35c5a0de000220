import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { PauseReason } from '../../../api/generated';
import {
  AppText,
  Button,
  ChipGroup,
  DateField,
  ErrorBanner,
  Row,
  Sheet,
  showToast,
  Stack,
  Stepper,
  type SheetProps,
} from '../../../components';
import { usePauseDays } from '../../../hooks/training/useSchedule';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { formatCount } from '../../../utils/numbers';
import { PAUSE_REASON_OPTIONS } from '../shared/scheduleLabels';

const MAX_PAUSE_DAYS = 28;

interface PauseSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** The days from today to the week on screen. A pause starts in that week, unless it is in the past. */
  dayOffset: number;
}

export function PauseSheet({ dayOffset, ...sheetProps }: PauseSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      title="Pause some days"
      subtitle="Paused days don't count against your streak or adherence. Your coach will see them."
    >
      <PauseForm dayOffset={dayOffset} onSaved={sheetProps.onClose} />
    </Sheet>
  );
}

function PauseForm({ dayOffset, onSaved }: { dayOffset: number; onSaved: () => void }) {
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const [reason, setReason] = useState<PauseReason>('ill');
  const [from, setFrom] = useState(addDaysToDate(today, Math.max(dayOffset, 0)));
  const [selectedDayCount, setSelectedDayCount] = useState(1);
  const lastDate = addDaysToDate(today, LIMITS.MAX_DAYS_AHEAD);
  const maxDayCount = Math.min(
    MAX_PAUSE_DAYS,
    differenceInCalendarDays(parseISO(lastDate), parseISO(from)) + 1,
  );
  const dayCount = Math.min(selectedDayCount, maxDayCount);
  const pause = usePauseDays();
  const range = { from, to: addDaysToDate(from, dayCount - 1) };
  const rangeLabel = formatDateRange(range.from, range.to);

  function savePause() {
    pause.mutate(
      { path: { memberId }, body: { range, reason } },
      {
        onSuccess: () => {
          onSaved();
          showToast(`Paused ${rangeLabel}`);
        },
      },
    );
  }

  return (
    <>
      <ChipGroup label="Reason" options={PAUSE_REASON_OPTIONS} value={reason} onChange={setReason} />
      <DateField
        label="From"
        value={from}
        onChange={setFrom}
        minimumDate={addDaysToDate(today, -LIMITS.MAX_DAYS_BACK)}
        maximumDate={lastDate}
      />
      <Row>
        <Stack flex>
          <AppText variant="bodyStrong">How long?</AppText>
        </Stack>
        <Stepper
          label="days"
          value={dayCount}
          onChange={setSelectedDayCount}
          min={1}
          max={maxDayCount}
          formatValue={(count) => formatCount(count, 'day')}
        />
      </Row>
      <ErrorBanner error={pause.error} />
      <Button label={`Pause ${rangeLabel}`} isLoading={pause.isPending} onPress={savePause} />
    </>
  );
}
