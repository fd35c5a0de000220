import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import type { Target } from '../../utils/targets';
import { useOnForeground } from '../useOnForeground';
import { useOpenTarget } from '../useOpenTarget';
import { useSocketEvent } from '../useSocketEvent';
import { raiseUnreadNotifications, recordForegroundDelivery } from './phoneNotifications';
import { useMarkNotificationsRead } from './useNotifications';

/** Registers the background task, raises what arrives in the background, and opens what is tapped. */
export function useNotificationDelivery(): void {
  const { backgroundTask, notifier } = useServices();
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkNotificationsRead();

  // The user can allow background work in the phone's settings at any time.
  useOnForeground(() => backgroundTask.register().catch((error) => reportError('registerTask', error)));

  // The socket stays connected for a while after the app leaves the screen.
  useSocketEvent('notification:new', ({ id }) => {
    const delivery =
      AppState.currentState === 'background'
        ? raiseUnreadNotifications(notifier)
        : recordForegroundDelivery(id);
    delivery.catch((error) => reportError('raiseNotifications', error));
  });

  const handleTap = useEffectEvent((target: Target, notificationId?: string) => {
    if (notificationId) markRead({ body: { notificationId } });
    openTarget(target);
  });
  useEffect(() => notifier.onReceive((...tap) => handleTap(...tap)), [notifier]);
}
