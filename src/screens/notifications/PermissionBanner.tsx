import { openSettings } from 'expo-linking';

import { Banner } from '../../components';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

/** Offers the permission prompt. After a refusal it points to the phone's settings, if `showsRefusal`. */
export function PermissionBanner({ showsRefusal = false }: { showsRefusal?: boolean }) {
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon="notifications"
        message="Hear about replies while Sorrel is closed."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied' || !showsRefusal) return null;
  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off."
      message="Allow them for Sorrel in your phone's settings."
      action={{ label: 'Open', onPress: openSettings }}
    />
  );
}
