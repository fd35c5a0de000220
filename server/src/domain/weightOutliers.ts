import { countDaysBetween, type LocalDate } from './dates.js';

/** The plausible change between two weigh-ins, as a share of the earlier weight. */
const PLAUSIBLE_CHANGE = { base: 0.03, perDay: 0.002, max: 0.1 };
/** The cost of a jump, in weigh-ins. 3 in a row at a new level outweigh it, and 2 do not. */
const JUMP_COST = 2.5;
/** Bounds the search. Skipping more than `2 * JUMP_COST` weigh-ins costs more than jumping there and back. */
const MAX_LOOKBACK_COUNT = 8;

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

function isJump(from: WeighIn, to: WeighIn): boolean {
  const { base, perDay, max } = PLAUSIBLE_CHANGE;
  const change = Math.abs(to.weightKg / from.weightKg - 1);
  if (change <= base) return false;
  return change > Math.min(base + perDay * Math.abs(countDaysBetween(from.date, to.date)), max);
}

function extendSelection(previous: Selection, weighIn: WeighIn): Selection {
  const cost = previous.weighIn && isJump(previous.weighIn, weighIn) ? JUMP_COST : 0;
  return { score: previous.score + 1 - cost, weighIn, previous };
}

/** The first one wins a tie. */
function findBestSelection(selections: Selection[]): Selection {
  return selections.reduce((best, selection) => (selection.score > best.score ? selection : best));
}

/**
 * Returns the subsequence of `weighIns` with the highest score: 1 per weigh-in, less `JUMP_COST` per
 * implausible change. A typo is removed at any index, and a level that persists is kept.
 * `weighIns` holds one entry per date, oldest first. `startingWeight` precedes them and is not returned.
 */
export function removeOutliers(weighIns: WeighIn[], startingWeight?: WeighIn): WeighIn[] {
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
