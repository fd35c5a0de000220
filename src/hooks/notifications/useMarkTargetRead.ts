import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { NotificationTarget } from '../../api/generated';
import { useMarkNotificationsRead } from './useNotifications';

/**
 * Marks the notifications of `target` as read while its screen is in view, which also prevents their email.
 * `replyVersion` identifies the reply on screen, and is null while there is none.
 */
export function useMarkTargetRead(target: NotificationTarget, replyVersion: string | null): void {
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();

  function markReadIfVisible() {
    if (replyVersion && isFocused && AppState.currentState !== 'background') markRead({ body: { target } });
  }
  const markReadAfterChange = useEffectEvent(markReadIfVisible);

  useEffect(() => {
    markReadAfterChange();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') markReadAfterChange();
    });
    return () => subscription.remove();
  }, [replyVersion, isFocused]);
}
