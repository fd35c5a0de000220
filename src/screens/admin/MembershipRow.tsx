import { useNavigation } from '@react-navigation/native';

import type { Membership, MemberStatus } from '../../api/generated';
import { Avatar, Chip, ListRow } from '../../components';
import type { Tone } from '../../theme';
import { SUSPENSION_LABELS } from '../../utils/suspensions';

const STATUS_CHIPS: Record<MemberStatus, { label: string; tone: Tone }> = {
  pending_payment: { label: 'Not subscribed', tone: 'muted' },
  onboarding: { label: 'Onboarding', tone: 'blue' },
  active: { label: 'Active', tone: 'primary' },
  lapsed: { label: 'Lapsed', tone: 'error' },
};

export function MembershipChip({ membership }: { membership: Membership }) {
  const { status, entitlement, suspension } = membership;
  if (suspension)
    return <Chip label={SUSPENSION_LABELS[suspension]} tone={suspension === 'paused' ? 'muted' : 'amber'} />;
  return entitlement?.state === 'grace' ? (
    <Chip label="Payment due" tone="amber" />
  ) : (
    <Chip {...STATUS_CHIPS[status]} />
  );
}

export function MembershipRow({ membership, subtitle }: { membership: Membership; subtitle?: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={membership.displayName} />}
      title={membership.displayName}
      subtitle={subtitle}
      subtitleLines={1}
      trailing={<MembershipChip membership={membership} />}
      onPress={() => navigation.navigate('Membership', { memberId: membership.id })}
    />
  );
}
