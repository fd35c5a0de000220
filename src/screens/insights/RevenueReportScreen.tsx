import type { Insights } from '../../api/generated';
import { AppText, Banner, Card, EmptyState, Icon, Row, Stack } from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { formatCount, formatNumber } from '../../utils/numbers';
import { ColumnChart } from './ColumnChart';
import { formatMonth, formatRevenue } from './formats';
import { ReportScreen } from './ReportScreen';
import { useOpenMembers } from './useOpenMembers';

const COLUMN_COUNT = 6;

const METHOD = [
  "What members pay for a month, before the store's fee. A yearly plan counts as a twelfth of its price, and an introductory offer at its reduced price.",
  'Earlier months show their last day in your time zone. Currencies are never converted or added together.',
  'Trials, complimentary access, test purchases and payments that are still due are left out. A refund stops counting when it is made.',
];

/** `840`, `3.4k`, `120k` or `1.2M`. */
function formatCompactAmount(micros: number): string {
  const amount = micros / 1e6;
  if (amount < 1e3) return formatNumber(amount);
  return amount < 1e6
    ? `${formatNumber(amount / 1e3, amount < 1e5 ? 1 : 0)}k`
    : `${formatNumber(amount / 1e6, 1)}M`;
}

function CurrencyCard({
  currencyCode,
  monthlyMicros,
  memberCount,
  history,
}: Insights['revenue']['currencies'][number]) {
  const { openMembers } = useOpenMembers();
  const months = history.slice(-COLUMN_COUNT);
  const maxMicros = Math.max(1, ...months.map((entry) => entry.monthlyMicros));
  const openPayers = () =>
    openMembers(
      { group: 'revenue', currencyCode },
      `Paying in ${currencyCode}`,
      'Paid up right now, in this currency.',
    );
  return (
    <Card onPress={openPayers}>
      <Row>
        <Stack flex gap={0}>
          <AppText variant="display">{formatRevenue(monthlyMicros, currencyCode)}</AppText>
          <AppText variant="caption" tone="muted">
            {currencyCode} a month, from {formatCount(memberCount, 'member')}
          </AppText>
        </Stack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <ColumnChart
        columns={months.map((entry) => ({
          label: formatMonth(entry.month, 'MMM'),
          fraction: entry.monthlyMicros / maxMicros,
          valueText: formatCompactAmount(entry.monthlyMicros),
        }))}
        summary={months
          .map((entry) => `${formatMonth(entry.month)}: ${formatRevenue(entry.monthlyMicros, currencyCode)}`)
          .join(', ')}
      />
    </Card>
  );
}

function UnpricedBanner({ month, revenue: { unpricedMonths } }: Insights) {
  const { openMembers } = useOpenMembers();
  const latest = unpricedMonths.at(-1);
  if (!latest) return null;
  if (latest.month !== month) {
    return (
      <Banner
        tone="blue"
        message={`Some payments up to ${formatMonth(latest.month)} have no price on record, so those months show too little.`}
      />
    );
  }
  const openUnpriced = () =>
    openMembers(
      { group: 'revenue' },
      'No price on record',
      'Paid before Sorrel recorded prices. The next renewal will have one.',
    );
  return (
    <Banner
      message={`Not included: ${formatCount(latest.memberCount, 'paying member')} with no price on record.`}
      action={{ label: 'See who', onPress: openUnpriced }}
    />
  );
}

export function RevenueReportScreen() {
  const query = useInsights();
  return (
    <ReportScreen query={query} report="revenue" method={METHOD}>
      {(insights) => (
        <>
          <UnpricedBanner {...insights} />
          {insights.revenue.currencies.map((currency) => (
            <CurrencyCard key={currency.currencyCode} {...currency} />
          ))}
          {insights.revenue.currencies.length === 0 && (
            <EmptyState
              icon="cash"
              title="No revenue to show yet"
              message="It appears with the next payment."
            />
          )}
        </>
      )}
    </ReportScreen>
  );
}
