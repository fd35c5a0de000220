import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { StaffInvitation } from '../../api/generated';
import { ActionSheet, ListRow, showToast } from '../../components';
import { useInviteStaff, useRevokeInvitation } from '../../hooks/admin/useTeam';
import { showErrorToast } from '../../hooks/showErrorToast';
import { formatShortDate } from '../../utils/dates';
import { ROLE_LABELS } from './roles';

function reportResult(request: Promise<unknown>, successMessage: string): void {
  request.then(() => showToast(successMessage), showErrorToast);
}

export function InvitationRow({
  invitation: { id, email, role, expiresAt, isUndelivered },
}: {
  invitation: StaffInvitation;
}) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const inviteStaff = useInviteStaff();
  const revokeInvitation = useRevokeInvitation();
  const statusText = isUndelivered
    ? "The email couldn't be sent. Check the address."
    : `Code works until ${formatShortDate(expiresAt)}`;

  return (
    <>
      <ListRow
        icon={isUndelivered ? 'alert-circle' : 'mail'}
        iconTone={isUndelivered ? 'error' : 'amber'}
        title={email}
        subtitle={`${ROLE_LABELS[role]} · ${statusText}`}
        subtitleTone={isUndelivered ? 'error' : 'muted'}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Invitation"
        subtitle={email}
        actions={[
          {
            label: 'Send a new code',
            description: 'The previous one stops working',
            icon: 'paper-plane',
            onPress: () =>
              reportResult(
                inviteStaff.mutateAsync({ body: { id: randomUUID(), email, role } }),
                'A new code is on its way',
              ),
          },
          {
            label: 'Withdraw invitation',
            icon: 'close-circle',
            isDestructive: true,
            onPress: () =>
              reportResult(
                revokeInvitation.mutateAsync({ path: { invitationId: id } }),
                'Invitation withdrawn',
              ),
          },
        ]}
      />
    </>
  );
}
