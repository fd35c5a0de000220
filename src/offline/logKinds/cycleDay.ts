import { saveCycleDay, type SavedCycleDay } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { replaceRow, type LogKind } from './logKind';

export const cycleDayKind: LogKind<SavedCycleDay> = {
  getRowKey: ({ date }) => date,
  describe: ({ date }) => `Cycle log for ${formatShortDate(date)}`,
  send: async (body) => (await saveCycleDay({ body })).data,
  apply: {
    getCycleLog(state, { logId, date, isPeriod, symptoms }) {
      if (state.log?.id !== logId) return state;
      const day = isPeriod || symptoms.length > 0 ? { date, isPeriod, symptoms } : null;
      return { log: { ...state.log, days: replaceRow(state.log.days, (other) => other.date === date, day) } };
    },
  },
  invalidates: ['getWeightTrend', 'getOwnExpenditure'],
};
