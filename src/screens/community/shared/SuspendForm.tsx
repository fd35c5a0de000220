import { useState } from 'react';

import type { ForumSuspension, Person } from '../../../api/generated';
import { AppText, Button, ChipGroup, ErrorBanner, showToast } from '../../../components';
import { fetchSuspension, useSuspendPosting } from '../../../hooks/community/useModeration';
import { useEditConflict } from '../../../hooks/useEditConflict';
import { formatShortDate } from '../../../utils/dates';

const DURATION_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Until I lift it' },
];

function describeSuspension(suspension: ForumSuspension | undefined) {
  if (!suspension) return { Suspended: '' };
  return { Suspended: `Until ${suspension.endsAt ? formatShortDate(suspension.endsAt) : 'it is lifted'}` };
}

export function SuspendForm({ member, onDone }: { member: Person; onDone: () => void }) {
  const [dayCount, setDayCount] = useState<number | null>(7);
  const suspension = useSuspendPosting();
  const { base, changes, handleSaveError } = useEditConflict({
    record: undefined,
    fetchLatest: () => fetchSuspension(member.id),
    describeFields: describeSuspension,
  });

  function finishSuspension(): void {
    showToast(`${member.displayName} can't post for now`);
    onDone();
  }

  return (
    <>
      <AppText tone="muted">
        {"She's told, and can still read the community. Her plan and coaching carry on."}
      </AppText>
      <ChipGroup label="Duration" options={DURATION_OPTIONS} value={dayCount} onChange={setDayCount} />
      <ErrorBanner error={suspension.error} changes={changes} />
      <Button
        variant="danger"
        label="Suspend"
        isLoading={suspension.isPending}
        onPress={() =>
          suspension.mutate(
            { path: { memberId: member.id }, body: { dayCount, version: base?.version } },
            { onSuccess: finishSuspension, onError: handleSaveError },
          )
        }
      />
    </>
  );
}
