import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { CycleLog } from '../../api/generated';
import { AppText, Card, CardHeader, Chip, Row, Stack } from '../../components';
import { formatDateRange, formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

const MAX_PERIOD_COUNT = 6;

const countDays = (from: string, to: string) => differenceInCalendarDays(parseISO(to), parseISO(from));

export function RecentPeriodsCard({ periods }: Pick<CycleLog, 'periods'>) {
  if (periods.length === 0) return null;
  const rows = periods.map((period, index) => ({ ...period, previous: periods[index - 1] }));
  return (
    <Card>
      <CardHeader title="Recent periods" />
      {rows
        .slice(-MAX_PERIOD_COUNT)
        .reverse()
        .map(({ from, to, previous }) => (
          <Row key={from} accessible>
            <Stack flex gap={0}>
              <AppText variant="bodyStrong">
                {from === to ? formatShortDate(from) : formatDateRange(from, to)}
              </AppText>
              {previous && (
                <AppText variant="caption" tone="muted">
                  {`Began ${countDays(previous.from, from)} days after the one before`}
                </AppText>
              )}
            </Stack>
            <Chip label={formatCount(countDays(from, to) + 1, 'day')} tone="error" />
          </Row>
        ))}
    </Card>
  );
}
