import { countDaysBetween, type LocalDate } from '../dates.js';

/** The plausible change between two weigh-ins, as a share of the earlier weight. */
export const PLAUSIBLE_CHANGE = { base: 0.03, perDay: 0.002, max: 0.1 };
/** The cost of a jump, in weigh-ins. 3 consecutive weigh-ins at a new level exceed it, and 2 do not. */
const JUMP_COST = 2.5;
/** A larger change than this share suggests another unit or another person. */
const POSSIBLE_CHANGE = { base: 0.15, perDay: 0.002 };
/** The cost of exceeding `POSSIBLE_CHANGE`. 7 consecutive weigh-ins at the new level exceed it. */
const IMPOSSIBLE_JUMP_COST = 6.5;
/** Bounds the search. Skipping more weigh-ins than this costs more than two jumps. */
const MAX_LOOKBACK_COUNT = 2 * IMPOSSIBLE_JUMP_COST + 1;

export interface WeighIn {
  date: LocalDate;
  weightKg: number;
}

/** A subsequence of weigh-ins, as a linked list from its newest entry. */
interface Selection {
  score: number;
  weighIn?: WeighIn;
  previous?: Selection;
}

function calculateJumpCost(from: WeighIn, to: WeighIn): number {
  const { base, perDay, max } = PLAUSIBLE_CHANGE;
  const change = Math.abs(to.weightKg / from.weightKg - 1);
  if (change <= base) return 0;
  const dayCount = Math.abs(countDaysBetween(from.date, to.date));
  if (change > POSSIBLE_CHANGE.base + POSSIBLE_CHANGE.perDay * dayCount) return IMPOSSIBLE_JUMP_COST;
  return change > Math.min(base + perDay * dayCount, max) ? JUMP_COST : 0;
}

function extendSelection(previous: Selection, weighIn: WeighIn): Selection {
  const jumpCost = previous.weighIn ? calculateJumpCost(previous.weighIn, weighIn) : 0;
  // The starting weight is a single entry, which can itself be a typo.
  const isFromStartingWeight = previous.previous === undefined;
  const cost = isFromStartingWeight ? Math.min(jumpCost, JUMP_COST) : jumpCost;
  return { score: previous.score + 1 - cost, weighIn, previous };
}

export function hasJump(weighIns: WeighIn[], startingWeight?: WeighIn): boolean {
  return weighIns.some((weighIn, index) => {
    const previous = index === 0 ? startingWeight : weighIns[index - 1];
    return previous !== undefined && calculateJumpCost(previous, weighIn) > 0;
  });
}

/** A tie resolves to the first selection. */
function findBestSelection(selections: Selection[]): Selection {
  return selections.reduce((best, selection) => (selection.score > best.score ? selection : best));
}

/**
 * Returns the subsequence of `weighIns` with the highest score: 1 per weigh-in, less the cost of
 * each jump. A typo is removed at any index, and a level that persists is kept.
 * `weighIns` holds one entry per date, oldest first. `startingWeight` precedes them and is not returned.
 */
export function removeOutliers(weighIns: WeighIn[], startingWeight?: WeighIn): WeighIn[] {
  if (!hasJump(weighIns, startingWeight)) return weighIns;
  const selections: Selection[] = [{ score: 0, weighIn: startingWeight }];
  for (const weighIn of weighIns) {
    const candidates = selections.slice(-MAX_LOOKBACK_COUNT);
    selections.push(findBestSelection(candidates.map((previous) => extendSelection(previous, weighIn))));
  }
  const keptWeighIns: WeighIn[] = [];
  for (let node = findBestSelection(selections); node.previous && node.weighIn; node = node.previous) {
    keptWeighIns.push(node.weighIn);
  }
  return keptWeighIns.reverse();
}
