import type { Handover, Role, TeamMember } from '../../api/generated';
import { fetchTeamMember, useChangeRole } from '../../hooks/admin/useTeam';
import { useEditConflict } from '../../hooks/useEditConflict';
import { ROLE_LABELS } from './roles';

/** Changes the role that `staff` had when the caller mounted. A change made since then is a conflict. */
export function useRoleChange(staff: TeamMember) {
  const { mutate, isPending, error } = useChangeRole();
  const { base, changes, handleSaveError } = useEditConflict<TeamMember>({
    record: staff,
    fetchLatest: () => fetchTeamMember(staff.id),
    describeFields: (record) => ({ Role: ROLE_LABELS[record.role] }),
  });

  function changeRole(change: { role: Role; handover?: Handover }, onSuccess: () => void) {
    mutate(
      { path: { staffId: staff.id }, body: { ...change, version: base?.version } },
      { onSuccess, onError: handleSaveError },
    );
  }

  return { changeRole, isPending, error, changes };
}
