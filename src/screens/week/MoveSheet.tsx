import type { ScheduleDay, ScheduledItem } from '../../api/generated';
import { Banner, ErrorBanner, ListRow, QueryView, RowGroup, Sheet, showToast, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useMoveScheduledItem, useSchedule } from '../../hooks/useSchedule';
import { addDaysToDate, formatRelativeDay } from '../../utils/dates';

export interface MoveSource {
  item: ScheduledItem;
  date: string;
}

const DAYS_OFFERED_BEFORE_SOURCE = 3;

export function MoveSheet({ source, onClose }: { source: MoveSource | null; onClose: () => void }) {
  return (
    <Sheet
      isVisible={source !== null}
      onClose={onClose}
      title="Move to another day"
      subtitle={source?.item.title}
    >
      {source && <TargetDays source={source} onMoved={onClose} />}
    </Sheet>
  );
}

function describeTargetDay({ items, isPlanned }: ScheduleDay): string {
  return items.map(({ title }) => title).join(', ') || (isPlanned ? 'Rest day' : 'Nothing planned');
}

function TargetDays({ source: { item, date }, onMoved }: { source: MoveSource; onMoved: () => void }) {
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const earliestDate = addDaysToDate(date, -DAYS_OFFERED_BEFORE_SOURCE);
  const schedule = useSchedule(memberId, earliestDate > today ? earliestDate : today);
  const move = useMoveScheduledItem();

  function moveTo(toDate: string) {
    if (move.isPending) return;
    move.mutate(
      { path: { memberId }, body: { contentId: item.id, fromDate: date, toDate } },
      {
        onSuccess: () => {
          onMoved();
          showToast(`Moved to ${formatRelativeDay(toDate).replace(/^To/, 'to')}`);
        },
      },
    );
  }

  const canReceiveItem = (day: ScheduleDay) => !day.isPaused && !day.items.some(({ id }) => id === item.id);
  return (
    <Stack aria-busy={move.isPending}>
      <ErrorBanner error={move.error} />
      <QueryView query={schedule}>
        {(days) =>
          days.some(canReceiveItem) ? (
            <RowGroup variant="plain">
              {days.filter(canReceiveItem).map((day) => (
                <ListRow
                  key={day.date}
                  title={formatRelativeDay(day.date)}
                  subtitle={describeTargetDay(day)}
                  subtitleLines={1}
                  onPress={() => moveTo(day.date)}
                />
              ))}
            </RowGroup>
          ) : (
            <Banner message="The days around it are paused or already have this session." />
          )
        }
      </QueryView>
    </Stack>
  );
}
