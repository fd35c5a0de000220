import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

const MONTHS_PER_UNIT: Record<string, number> = {
  D: monthsInYear / daysInYear,
  W: (daysInWeek * monthsInYear) / daysInYear,
  M: 1,
  Y: monthsInYear,
};

/** The periods with equal terms that cover the end of `month`. The terms are null where no price is stored. */
export interface PeriodTotal {
  month: string;
  currencyCode: string | null;
  billingPeriod: string | null;
  priceMicros: number | null;
  memberCount: number;
}

/** `billingPeriod` is an ISO 8601 duration with one unit. */
export function calculateMonthlyMicros(priceMicros: number, billingPeriod: string): number {
  const monthsPerUnit = MONTHS_PER_UNIT[billingPeriod.slice(-1)];
  if (!monthsPerUnit) throw new Error(`billingPeriod ${billingPeriod} has no unit of D, W, M or Y`);
  return priceMicros / (Number(billingPeriod.slice(1, -1)) * monthsPerUnit);
}

/** One entry per currency and month. Currencies with more members in the last of `months` come first. */
export function summarizeRevenue(totals: PeriodTotal[], months: string[]) {
  const summarizeMonth = (month: string, currencyCode: string | null) => {
    let monthlyMicros = 0;
    let memberCount = 0;
    for (const total of totals) {
      if (total.month !== month || total.currencyCode !== currencyCode) continue;
      memberCount += total.memberCount;
      if (total.priceMicros !== null && total.billingPeriod !== null)
        monthlyMicros += calculateMonthlyMicros(total.priceMicros, total.billingPeriod);
    }
    return { month, memberCount, monthlyMicros: Math.round(monthlyMicros) };
  };
  const currencies = [...new Set(totals.flatMap(({ currencyCode }) => currencyCode ?? []))]
    .sort()
    .map((currencyCode) => {
      const history = months.map((month) => summarizeMonth(month, currencyCode));
      const { memberCount = 0, monthlyMicros = 0 } = history.at(-1) ?? {};
      return { currencyCode, memberCount, monthlyMicros, history };
    })
    .sort((first, second) => second.memberCount - first.memberCount);
  const unpricedMonths = months
    .map((month) => ({ month, memberCount: summarizeMonth(month, null).memberCount }))
    .filter(({ memberCount }) => memberCount > 0);
  return { currencies, unpricedMonths };
}
