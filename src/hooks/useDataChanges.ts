import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createChangeScheduler } from '../api/dataChanges';
import { useSocketEvent } from './useSocketEvent';

/** Refetches the mounted queries that a socket event concerns, and marks the others stale. */
export function useDataChanges(): void {
  const queryClient = useQueryClient();
  const [scheduler] = useState(() => createChangeScheduler(queryClient));
  useEffect(() => scheduler.cancelRefetches, [scheduler]);
  useSocketEvent('data:changed', scheduler.scheduleRefetch);
  // A notification accompanies every change that another user makes, and does not name the affected queries.
  useSocketEvent('notification:new', ({ isBroadcast }) => {
    void queryClient.invalidateQueries({ refetchType: isBroadcast ? 'none' : 'active' });
    if (isBroadcast) scheduler.scheduleRefetch({ topic: 'broadcast' });
  });
}
