import { useNavigation } from '@react-navigation/native';

import { Chip, ListRow } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';

export function EmailRow() {
  const navigation = useNavigation();
  const { email, emailStatus } = useAccount();
  const chipLabel = emailStatus === 'released' ? 'Replace' : 'Confirm';
  return (
    <ListRow
      icon="mail"
      iconTone="blue"
      title="Email"
      subtitle={email}
      subtitleLines={1}
      trailing={emailStatus === 'confirmed' ? undefined : <Chip label={chipLabel} tone="amber" />}
      onPress={() => navigation.navigate('Email')}
    />
  );
}
