import { create } from 'zustand';

import type { NotificationPermission } from '../../services/notifier';
import { useServices } from '../../services/services';
import { useOnForeground } from '../useOnForeground';

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** The notification permission, or null until it is read. It can change while the app is in the background. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const permission = usePermissionStore((state) => state.permission);
  useOnForeground(async () => usePermissionStore.setState({ permission: await notifier.getPermission() }));

  async function requestPermission(): Promise<boolean> {
    const answer = await notifier.requestPermission();
    usePermissionStore.setState({ permission: answer });
    return answer === 'granted';
  }
  return { permission, requestPermission };
}
