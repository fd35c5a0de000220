import { openURL } from 'expo-linking';

import { ListRow, showToast } from '../../../components';
import { reportError } from '../../../services/errorReporting';
import { useServices } from '../../../services/services';

/** Opens the mail app with the support address. */
export function SupportRow() {
  const { supportEmail } = useServices().links;

  function composeEmail() {
    openURL(`mailto:${supportEmail}`).catch((error) => {
      reportError('openMailApp', error);
      showToast(`No mail app is set up. Write to ${supportEmail}.`, { isError: true });
    });
  }

  return <ListRow icon="mail" title="Email support" subtitle={supportEmail} onPress={composeEmail} />;
}
