import type { ReactNode } from 'react';

import { isOfflineError } from '../../../api/apiProblem';
import { getErrorMessage } from '../../../api/problemMessages';
import { DesignSystemProvider } from '../../../components';
import { useServices } from '../../../services/services';

/** The design system with its dependencies. Inside `NavigationContainer`, so that sheets can navigate. */
export function AppDesignSystem({ children }: { children: ReactNode }) {
  const { DateTimePicker } = useServices();
  return (
    <DesignSystemProvider
      getErrorMessage={getErrorMessage}
      isOfflineError={isOfflineError}
      DateTimePicker={DateTimePicker}
    >
      {children}
    </DesignSystemProvider>
  );
}
