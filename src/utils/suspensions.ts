import type { Suspension } from '../api/generated';

/** How staff screens name a store's pause or hold. */
export const SUSPENSION_LABELS: Record<Suspension, string> = { paused: 'Paused', on_hold: 'Payment on hold' };
