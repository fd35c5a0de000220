import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { TeamMember } from '../../api/generated';
import { ErrorBanner, ListRow, requestConfirmation, RowGroup, showToast } from '../../components';
import { useChangeRole, useTransferMembers } from '../../hooks/useTeam';
import { formatCount } from '../../utils/numbers';
import { CoachSheet } from './CoachSheet';
import { countLoad, ROLE_LABELS } from './roles';
import { RoleSheet } from './RoleSheet';

export function TeamMemberActions({ staff, isLastAdmin }: { staff: TeamMember; isLastAdmin: boolean }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'role' | 'transfer'>();
  const changeRole = useChangeRole();
  const transferMembers = useTransferMembers();
  const path = { staffId: staff.id };
  const memberCount = countLoad(staff) + staff.lapsedCount;

  function closeSheet() {
    setOpenSheet(undefined);
    transferMembers.reset();
  }

  function moveMembers(coach: TeamMember) {
    const onSuccess = () => {
      showToast(`${formatCount(memberCount, 'member')} moved to ${coach.displayName}`);
      closeSheet();
    };
    transferMembers.mutate({ path, body: { coachId: coach.id } }, { onSuccess });
  }

  async function removeFromTeam() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${staff.displayName}?`,
      message: 'Her account loses all team access at once. To come back she needs a new invitation.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    const onSuccess = () => {
      showToast(`${staff.displayName} is no longer on the team`);
      navigation.goBack();
    };
    if (isConfirmed) changeRole.mutate({ path, body: { role: 'member' } }, { onSuccess });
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
          onPress={isLastAdmin ? undefined : () => setOpenSheet('role')}
        />
        {memberCount > 0 && (
          <ListRow
            icon="swap-horizontal"
            iconTone="blue"
            title="Move all her members"
            subtitle="Before she can leave the team"
            onPress={() => setOpenSheet('transfer')}
          />
        )}
        {memberCount === 0 && !isLastAdmin && (
          <ListRow
            icon="person-remove"
            iconTone="error"
            title="Remove from the team"
            titleTone="error"
            trailing={null}
            onPress={removeFromTeam}
          />
        )}
      </RowGroup>
      <ErrorBanner error={changeRole.error} />
      <RoleSheet isVisible={openSheet === 'role'} onClose={closeSheet} staff={staff} />
      <CoachSheet
        isVisible={openSheet === 'transfer'}
        onClose={closeSheet}
        title="Move all her members"
        currentCoachId={staff.id}
        mutation={transferMembers}
        onSubmit={moveMembers}
      />
    </>
  );
}
