import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { TeamMember } from '../../api/generated';
import { ErrorBanner, ListRow, requestConfirmation, RowGroup, showToast } from '../../components';
import { useChangeRole } from '../../hooks/admin/useTeam';
import { getHandoverNeeds, REMOVAL_NOTICE, ROLE_LABELS } from './roles';
import { RoleSheet } from './RoleSheet';

export function TeamMemberActions({ staff, isLastAdmin }: { staff: TeamMember; isLastAdmin: boolean }) {
  const navigation = useNavigation();
  const [isChangingRole, setIsChangingRole] = useState(false);
  const changeRole = useChangeRole();
  const { id: staffId, displayName, version } = staff;
  const { needsHandover } = getHandoverNeeds(staff);

  async function removeFromTeam() {
    if (needsHandover) return navigation.navigate('Handover', { staffId, role: 'member' });
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message: REMOVAL_NOTICE,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    const onSuccess = () => {
      showToast(`${displayName} is no longer on the team`);
      navigation.goBack();
    };
    if (isConfirmed)
      changeRole.mutate({ path: { staffId }, body: { role: 'member', version } }, { onSuccess });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          iconTone="violet"
          title="Role"
          subtitle={
            isLastAdmin
              ? 'The only admin. Make someone else an admin before changing this.'
              : ROLE_LABELS[staff.role]
          }
          onPress={isLastAdmin ? undefined : () => setIsChangingRole(true)}
        />
        {needsHandover && (
          <ListRow
            icon="swap-horizontal"
            iconTone="blue"
            title="Hand over her work"
            subtitle="Members and upcoming sessions"
            onPress={() => navigation.navigate('Handover', { staffId })}
          />
        )}
        {!isLastAdmin && (
          <ListRow
            icon="person-remove"
            iconTone="error"
            title="Remove from the team"
            titleTone="error"
            trailing={needsHandover ? undefined : null}
            onPress={removeFromTeam}
          />
        )}
      </RowGroup>
      <ErrorBanner error={changeRole.error} />
      <RoleSheet isVisible={isChangingRole} onClose={() => setIsChangingRole(false)} staff={staff} />
    </>
  );
}
