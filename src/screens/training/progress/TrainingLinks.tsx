import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components';

/** Opens a member's streak calendar and personal records, in the member and staff views. */
export function TrainingLinks({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="flame"
        iconTone="amber"
        title="Streak calendar"
        onPress={() => navigation.navigate('Streak', { memberId })}
      />
      <ListRow
        icon="trophy"
        iconTone="amber"
        title="Personal records"
        onPress={() => navigation.navigate('Records', { memberId })}
      />
    </RowGroup>
  );
}
