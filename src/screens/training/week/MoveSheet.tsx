import type { ScheduleDay, ScheduledItem } from '../../../api/generated';
import {
  Banner,
  ErrorBanner,
  ListRow,
  QueryView,
  RowGroup,
  Sheet,
  showToast,
  Stack,
} from '../../../components';
import { useMoveScheduledItem, useMoveTargets } from '../../../hooks/training/useSchedule';
import { useAccount } from '../../../hooks/useAccount';
import { formatRelativeDay } from '../../../utils/dates';

export interface MoveSource {
  item: ScheduledItem;
  date: string;
}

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
  const targets = useMoveTargets(memberId, { contentId: item.id, fromDate: date });
  const move = useMoveScheduledItem();

  function moveItemToDate(toDate: string) {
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

  return (
    <Stack aria-busy={move.isPending}>
      <ErrorBanner error={move.error} />
      <QueryView query={targets}>
        {(days) =>
          days.length > 0 ? (
            <RowGroup variant="plain">
              {days.map((day) => (
                <ListRow
                  key={day.date}
                  title={formatRelativeDay(day.date)}
                  subtitle={describeTargetDay(day)}
                  subtitleLines={1}
                  onPress={() => moveItemToDate(day.date)}
                />
              ))}
            </RowGroup>
          ) : (
            <Banner message="Every day ahead is paused, full or already has this session." />
          )
        }
      </QueryView>
    </Stack>
  );
}
