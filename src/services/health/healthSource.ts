import type { HealthReading } from '../../api/generated';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  /** The store's name, as the member knows it. */
  name: string;
  /** Never prompts. iOS hides a refusal, which then looks like a store without data. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Returns metric daily totals for the local dates `from` to `to`, inclusive. A day without data has no reading. */
  readDailyTotals(from: string, to: string): Promise<HealthReading[]>;
  /** Opens the place where she can grant access or install the store. */
  openSettings(): Promise<void>;
}
