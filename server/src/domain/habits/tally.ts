interface Addition {
  id: string;
  volumeMl: number;
  /** ISO 8601 in UTC, like `enteredAt`. */
  addedAt: string;
}

/**
 * A day's manual water or count: the last entered total, and the additions made since. The field names are a
 * stored format, so the `…Ml` fields of a counted habit hold counts.
 */
export interface HabitTally {
  /** Null when no total is entered, or it is cleared. */
  enteredMl: number | null;
  /** When the total was last entered or cleared. */
  enteredAt: string | null;
  /** The synced value when the first of `additions` arrived. It is the base while `enteredMl` is null. */
  syncedMl: number;
  additions: Addition[];
  /** Additions that were undone, or replaced by a total. A repeated request must not count them. */
  excludedIds: string[];
}

export function createTally(enteredMl: number | null, enteredAt: string | null): HabitTally {
  return { enteredMl, enteredAt, syncedMl: 0, additions: [], excludedIds: [] };
}

/** Null when the day has no manual value, so that the synced value shows. */
export function calculateTotal(
  { enteredMl, syncedMl, additions }: HabitTally,
  maxValue: number,
): number | null {
  if (additions.length === 0) return enteredMl;
  const total = additions.reduce((sum, { volumeMl }) => sum + volumeMl, enteredMl ?? syncedMl);
  return Math.min(total, maxValue);
}

export function excludeAdditions(tally: HabitTally, ids: string[]): HabitTally {
  return {
    ...tally,
    additions: tally.additions.filter(({ id }) => !ids.includes(id)),
    excludedIds: [...new Set([...tally.excludedIds, ...ids])],
  };
}

/** Counts `addition` once, unless a total was entered after it. */
export function includeAddition(tally: HabitTally, addition: Addition, syncedMl: number): HabitTally {
  const { enteredAt, additions, excludedIds } = tally;
  if (excludedIds.includes(addition.id) || additions.some(({ id }) => id === addition.id)) return tally;
  if (enteredAt !== null && addition.addedAt < enteredAt) return excludeAdditions(tally, [addition.id]);
  return {
    ...tally,
    syncedMl: additions.length === 0 ? syncedMl : tally.syncedMl,
    additions: [...additions, addition],
  };
}

/** Replaces everything logged up to `enteredAt`, unless a newer total exists. Later additions still count. */
export function enterTotal(tally: HabitTally, enteredMl: number | null, enteredAt: string): HabitTally {
  if (tally.enteredAt !== null && enteredAt < tally.enteredAt) return tally;
  const replacedIds = tally.additions.filter(({ addedAt }) => addedAt <= enteredAt).map(({ id }) => id);
  return { ...excludeAdditions(tally, replacedIds), enteredMl, enteredAt };
}
