import { createContext, use, type ComponentType } from 'react';

export interface DateTimePickerProps {
  /** The accessibility label. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Signals the field to unmount the picker. */
  onClose: () => void;
}

export interface DesignSystemDependencies {
  /** Maps a failed request to text for the user. */
  getErrorMessage: (error: unknown) => string;
  /** Whether a request failed because the server was unreachable. */
  isOfflineError: (error: unknown) => boolean;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const DesignSystemContext = createContext<DesignSystemDependencies | null>(null);

export function useDesignSystem(): DesignSystemDependencies {
  const dependencies = use(DesignSystemContext);
  if (!dependencies) throw new Error('useDesignSystem requires a DesignSystemProvider ancestor');
  return dependencies;
}
