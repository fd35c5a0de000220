import type { Membership } from '../../api/generated';
import { Banner, requestConfirmation, showToast } from '../../components';
import { useConfirmMemberEmail } from '../../hooks/admin/useMemberships';
import { showErrorToast } from '../../hooks/showErrorToast';

/** Renders nothing for a confirmed address. */
export function UnconfirmedEmail({ membership }: { membership: Membership }) {
  const { id: memberId, displayName, email, emailStatus } = membership;
  const confirmEmail = useConfirmMemberEmail();

  async function requestEmailConfirmation() {
    const isConfirmed = await requestConfirmation({
      title: 'Confirm her email?',
      message: `Whoever reads ${email} can then reset the password and see everything in this account. First check with ${displayName} that it's hers, through her coach or her store receipt.`,
      confirmLabel: 'Confirm email',
    });
    if (!isConfirmed) return;
    confirmEmail.mutate(
      { path: { memberId }, body: { email } },
      { onSuccess: () => showToast('Email confirmed'), onError: showErrorToast },
    );
  }

  if (emailStatus === 'confirmed') return null;
  if (emailStatus === 'released')
    return (
      <Banner icon="mail" message="Another account has claimed this address. She is asked for her own." />
    );
  return (
    <Banner
      icon="mail"
      message="She hasn't confirmed this email."
      action={{ label: 'Confirm', onPress: requestEmailConfirmation }}
    />
  );
}
