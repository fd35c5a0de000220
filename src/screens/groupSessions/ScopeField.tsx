import { useFormContext, useWatch } from 'react-hook-form';

import type { GroupSessionDetail } from '../../api/generated';
import { AppText, FormChipsField, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { formatTimeOfDay, formatTimezoneCity, formatWeekday, toLocalDate } from '../../utils/dates';
import { isStartChanged, type GroupSessionFormValues } from './groupSessionForm';

const SCOPE_OPTIONS = [
  { value: 'single', label: 'Only this session' },
  { value: 'following', label: 'This and later ones' },
] as const;

/** Selects the scope of an edit to a series, and describes its effect on the later group sessions. */
export function ScopeField({ session }: { session: GroupSessionDetail }) {
  const { timezone } = useAccount();
  const { control } = useFormContext<GroupSessionFormValues>();
  const [scope, date, time] = useWatch({ control, name: ['scope', 'date', 'time'] });

  function describeEffect(): string {
    if (!isStartChanged(session, { date, time })) return 'Later sessions take only what you change here.';
    const weekday = date === toLocalDate(session.startsAt) ? '' : `${formatWeekday(date, 'long')}s at `;
    const move = `Later sessions move to ${weekday}${formatTimeOfDay(time)}`;
    const { seriesTimezone } = session;
    return seriesTimezone && seriesTimezone !== timezone
      ? `${move}, and follow clock changes in ${formatTimezoneCity(seriesTimezone)}.`
      : `${move}.`;
  }

  return (
    <Stack gap={4}>
      <FormChipsField control={control} name="scope" label="Apply changes to" options={SCOPE_OPTIONS} />
      {scope === 'following' && (
        <AppText variant="caption" tone="muted">
          {describeEffect()} Their own edits and cancellations stay.
        </AppText>
      )}
    </Stack>
  );
}
