import { useNavigation } from '@react-navigation/native';

import type { Membership, MemberStatus } from '../../api/generated';
import { Avatar, Chip, ListRow } from '../../components';
import type { Tone } from '../../theme';

const STATUS_CHIPS: Record<MemberStatus, { label: string; tone: Tone }> = {
  pending_payment: { label: 'Not subscribed', tone: 'muted' },
  onboarding: { label: 'Onboarding', tone: 'blue' },
  active: { label: 'Active', tone: 'primary' },
  lapsed: { label: 'Lapsed', tone: 'error' },
};

export function MembershipChip({ membership: { status, entitlement } }: { membership: Membership }) {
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
