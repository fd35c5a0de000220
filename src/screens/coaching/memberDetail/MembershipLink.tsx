import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';

const MEMBERSHIP_ROW = {
  icon: 'card',
  iconTone: 'violet',
  title: 'Membership',
  subtitle: 'Coach, cohort and subscription',
} as const;
const ASSIGNMENT_ROW = {
  icon: 'person-add',
  iconTone: 'amber',
  title: 'She has no coach yet',
  subtitle: 'Assign one in her membership',
} as const;

interface MembershipLinkProps {
  memberId: string;
  needsCoach: boolean;
}

/** Renders nothing for staff other than an admin. */
export function MembershipLink({ memberId, needsCoach }: MembershipLinkProps) {
  const navigation = useNavigation();
  if (useAccount().role !== 'admin') return null;
  return (
    <RowGroup>
      <ListRow
        {...(needsCoach ? ASSIGNMENT_ROW : MEMBERSHIP_ROW)}
        onPress={() => navigation.navigate('Membership', { memberId })}
      />
    </RowGroup>
  );
}
