import { createContext, use, type ComponentType } from 'react';

import type { DateTimePickerProps } from '../components/DesignSystemContext';
import type { BackgroundTask } from './backgroundTask';
import type { BarcodeScanner } from './barcodeScanner';
import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { ErrorReporter } from './errorReporting';
import type { FileSharer } from './fileSharer';
import type { FileUploader } from './fileUploader';
import type { HealthSource } from './health/healthSource';
import type { MediaPicker } from './mediaPicker';
import type { MediaShrinker } from './mediaShrinker';
import type { Notifier } from './notifier';
import type { TimerSounds } from './timerSounds';
import type { TokenStorage } from './tokenStorage';
import type { VideoStorage } from './videoStorage';

/** Everything that differs between the release entry, the dev entry and tests. */
export interface Services {
  apiUrl: string;
  backgroundTask: BackgroundTask;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  calendar: Calendar;
  /** Replaces the native date and time picker. */
  DateTimePicker?: ComponentType<DateTimePickerProps>;
  deleteCachedFiles(): Promise<void>;
  fileSharer: FileSharer;
  links: { termsUrl: string; privacyUrl: string; supportEmail: string };
  fileUploader: FileUploader;
  healthSource: HealthSource;
  mediaPicker: MediaPicker;
  mediaShrinker: MediaShrinker;
  notifier: Notifier;
  reportError: ErrorReporter;
  timerSounds: TimerSounds;
  tokenStorage: TokenStorage;
  videoStorage: VideoStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
