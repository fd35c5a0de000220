import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';

/** Renders nothing for staff other than an admin. */
export function MembershipLink({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  if (useAccount().role !== 'admin') return null;
  return (
    <RowGroup>
      <ListRow
        icon="card"
        iconTone="violet"
        title="Membership"
        subtitle="Coach, cohort and subscription"
        onPress={() => navigation.navigate('Membership', { memberId })}
      />
    </RowGroup>
  );
}
