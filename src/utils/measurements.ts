import { millisecondsInDay } from 'date-fns/constants';

import type { Measurement, MeasurementSite } from '../api/generated';
import { formatSignedNumber } from './numbers';
import { convertFromMetric, getUnitLabel, type UnitSystem } from './units';

export const SITE_NAMES: Record<MeasurementSite, string> = {
  waist: 'Waist',
  hips: 'Hips',
  chest: 'Chest',
  thigh: 'Thigh',
  arm: 'Arm',
};

/** In display order. */
export const SITES = Object.keys(SITE_NAMES) as MeasurementSite[];

/** The plausible change between two entries, as a share of the smaller value. */
const PLAUSIBLE_CHANGE = { base: 0.1, perDay: 0.002, max: 0.5 };
/** Per side. More than one, so that a typo does not make a correct neighbor look unusual. */
const NEIGHBOR_COUNT = 2;

export interface SiteEntry {
  date: string;
  valueCm: number;
}

function isPlausibleChange(first: SiteEntry, second: SiteEntry): boolean {
  const { base, perDay, max } = PLAUSIBLE_CHANGE;
  const dayCount = Math.abs(Date.parse(first.date) - Date.parse(second.date)) / millisecondsInDay;
  const change = Math.abs(first.valueCm - second.valueCm) / Math.min(first.valueCm, second.valueCm);
  return change <= Math.min(base + perDay * dayCount, max);
}

/** The entries of other dates that are closest to `date`. `entries` is oldest first. */
function listNeighbors(entries: SiteEntry[], date: string): SiteEntry[] {
  return [
    ...entries.filter((entry) => entry.date < date).slice(-NEIGHBOR_COUNT),
    ...entries.filter((entry) => entry.date > date).slice(0, NEIGHBOR_COUNT),
  ];
}

/** True when `entry` has neighbors in `entries`, oldest first, and agrees with none of them. */
export function isUnusualEntry(entry: SiteEntry, entries: SiteEntry[]): boolean {
  const neighbors = listNeighbors(entries, entry.date);
  return neighbors.length > 0 && !neighbors.some((neighbor) => isPlausibleChange(entry, neighbor));
}

/** The entries of `site`, oldest first. `changeCm` spans the first and the last that are not unusual. */
export function summarizeSite(measurements: Measurement[], site: MeasurementSite) {
  const siteEntries = measurements
    .flatMap(({ date, value, ...other }) =>
      other.site === site && value !== null ? { date, valueCm: value } : [],
    )
    .sort((first, second) => first.date.localeCompare(second.date));
  const entries = siteEntries.map((entry, index) => {
    const nearbyEntries = siteEntries.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1);
    return { ...entry, isUnusual: isUnusualEntry(entry, nearbyEntries) };
  });
  const keptEntries = entries.filter(({ isUnusual }) => !isUnusual);
  const [first] = keptEntries;
  const last = keptEntries.at(-1);
  const changeCm = first && last && first !== last ? last.valueCm - first.valueCm : null;
  return { site, entries, keptEntries, changeCm };
}

export type SiteSummary = ReturnType<typeof summarizeSite>;

export function formatLengthChange(changeCm: number, units: UnitSystem): string {
  const change = convertFromMetric('circumference', changeCm, units);
  return `${formatSignedNumber(change, 1)} ${getUnitLabel('circumference', units)}`;
}
