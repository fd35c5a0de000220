import type { StaffNote } from '../../../api/generated';
import { AppText, IconButton, requestConfirmation, Row, Stack } from '../../../components';
import { useDeleteStaffNote } from '../../../hooks/coaching/useStaffNotes';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { useAccount, useIsLeadOrAdmin } from '../../../hooks/useAccount';
import { formatRelativeTime } from '../../../utils/dates';

export function StaffNoteItem({ memberId, note }: { memberId: string; note: StaffNote }) {
  const account = useAccount();
  const deleteNote = useDeleteStaffNote();
  const canDelete = useIsLeadOrAdmin() || note.author?.id === account.id;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this note?',
      message: 'It will be gone for all staff.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteNote.mutate({ path: { memberId, noteId: note.id } }, { onError: showErrorToast });
  }

  return (
    <Row align="flex-start">
      <Stack flex gap={2}>
        <AppText selectable>{note.body}</AppText>
        <AppText variant="small" tone="muted">
          {note.author?.displayName ?? 'Former staff'} · {formatRelativeTime(note.createdAt)}
        </AppText>
      </Stack>
      {canDelete && (
        <IconButton
          icon="trash-outline"
          label="Delete note"
          variant="plain"
          tone="muted"
          size={24}
          disabled={deleteNote.isPending}
          onPress={confirmDeletion}
        />
      )}
    </Row>
  );
}
