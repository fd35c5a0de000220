import type { HealthReading } from '../../api/generated';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  /** The store's display name. */
  name: string;
  /** Never prompts. iOS reports denied read access as a store without data. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Present only where reading while the app is closed needs its own permission. Requires granted access. */
  backgroundAccess?: { isGranted(): Promise<boolean>; request(): Promise<void> };
  /** Returns metric daily totals for the local dates `from` to `to`, inclusive. A day without data has no reading. */
  readDailyTotals(from: string, to: string): Promise<HealthReading[]>;
  /** Opens the system screen that grants access or installs the store. */
  openSettings(): Promise<void>;
}
