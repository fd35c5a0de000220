import { MIN_RANKED_PLAN_COUNT } from './insights.js';

const RANKED_ITEM_COUNT = 5;

interface ContentCounts {
  plannedCount: number;
  finishedCount: number;
  /** Every log, planned or not. */
  logCount: number;
}

/** No item is in both `mostFinished` and `leastFinished`. Ties keep the order of `items`. */
export function rankContent<Item extends ContentCounts>(items: Item[]) {
  const getShare = ({ finishedCount, plannedCount }: Item) => finishedCount / plannedCount;
  const rankedItems = items
    .filter(({ plannedCount }) => plannedCount >= MIN_RANKED_PLAN_COUNT)
    .sort((first, second) => getShare(second) - getShare(first));
  const topCount = Math.min(RANKED_ITEM_COUNT, Math.ceil(rankedItems.length / 2));
  return {
    mostFinished: rankedItems.slice(0, topCount),
    leastFinished: rankedItems.slice(topCount).reverse().slice(0, RANKED_ITEM_COUNT),
    mostLogged: items
      .filter(({ logCount }) => logCount > 0)
      .sort((first, second) => second.logCount - first.logCount)
      .slice(0, RANKED_ITEM_COUNT),
  };
}
