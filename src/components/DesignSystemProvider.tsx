import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '../theme';
import { ConfirmDialogHost } from './ConfirmDialog';
import { DesignSystemContext, type DesignSystemDependencies } from './DesignSystemContext';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { ToastHost } from './Toast';

interface DesignSystemProviderProps extends Omit<DesignSystemDependencies, 'DateTimePicker'> {
  DateTimePicker?: DesignSystemDependencies['DateTimePicker'];
  children: ReactNode;
}

/** Sheets render at this level of the tree, so every context that their content reads must be an ancestor. */
export function DesignSystemProvider({
  getErrorMessage,
  isOfflineError,
  DateTimePicker = NativeDateTimePicker,
  children,
}: DesignSystemProviderProps) {
  const dependencies = useMemo(
    () => ({ getErrorMessage, isOfflineError, DateTimePicker }),
    [getErrorMessage, isOfflineError, DateTimePicker],
  );
  return (
    <DesignSystemContext value={dependencies}>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <ToastHost />
          <ConfirmDialogHost />
        </PaperProvider>
      </KeyboardProvider>
    </DesignSystemContext>
  );
}
