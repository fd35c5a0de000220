import type { ReactNode } from 'react';

import type { GroupSessionDetail } from '../../api/generated';
import { QueryFallback, Screen } from '../../components';
import { useGroupSession } from '../../hooks/groupSessions/useGroupSessions';

/** Mounts an editor once its group session has loaded. */
export function GroupSessionLoader({
  sessionId,
  children,
}: {
  sessionId: string;
  children: (session: GroupSessionDetail) => ReactNode;
}) {
  const query = useGroupSession(sessionId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
