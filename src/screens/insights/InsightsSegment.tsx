import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CoachReplies, Insights } from '../../api/generated';
import {
  AppText,
  Card,
  CardHeader,
  Icon,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SkeletonCards,
  StatTile,
} from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { LIMITS } from '../../utils/limits';
import { formatCount, formatNumber, formatSignedNumber } from '../../utils/numbers';
import { CalculatedAt } from './CalculatedAt';
import { describeReplyTime, formatRevenue, getCoachName, getReplyTone } from './formats';
import { RetentionChart } from './RetentionChart';
import { ShareBar } from './ShareBar';
import { TimezoneBanner } from './TimezoneBanner';
import { useOpenMembers } from './useOpenMembers';

const MAX_COACH_COUNT = 4;

interface ReportCardProps {
  title: string;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

function ReportCard({ title, caption, onPress, children }: ReportCardProps) {
  return (
    <Card onPress={onPress}>
      <CardHeader
        title={title}
        subtitle={caption}
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      />
      {children}
    </Card>
  );
}

/** `replies` has the lowest share first. */
function ReplyBars({ replies }: { replies: CoachReplies[] }) {
  const hiddenCount = replies.length - MAX_COACH_COUNT;
  return (
    <>
      {replies.slice(0, MAX_COACH_COUNT).map((entry) => (
        <ShareBar
          key={entry.coach?.id ?? ''}
          title={`${getCoachName(entry)} · ${describeReplyTime(entry)}`}
          percent={entry.onTimePercent}
          tone={getReplyTone(entry)}
        />
      ))}
      {(replies.length === 0 || hiddenCount > 0) && (
        <AppText variant="caption" tone="muted">
          {hiddenCount > 0
            ? `And ${formatCount(hiddenCount, 'more coach', 'more coaches')}`
            : 'This fills in as members write to their coaches.'}
        </AppText>
      )}
    </>
  );
}

function describeRevenue({ month, revenue: { currencies, unpricedMonths } }: Insights): string {
  const amounts = currencies
    .filter(({ memberCount }) => memberCount > 0)
    .map(({ monthlyMicros, currencyCode }) => formatRevenue(monthlyMicros, currencyCode));
  const unpricedCount = unpricedMonths.find((entry) => entry.month === month)?.memberCount;
  if (unpricedCount) amounts.push(`${formatCount(unpricedCount, 'member')} with no price on record`);
  return amounts.join(' · ') || 'No payments yet';
}

function describeFunnel({ funnel }: Insights): string {
  const [signedUp, subscribed, planned] = ['signed_up', 'subscribed', 'first_plan'].map((name) =>
    formatNumber(funnel.find(({ step }) => step === name)?.reachedCount ?? 0),
  );
  return `${signedUp} signed up · ${subscribed} subscribed · ${planned} with a plan`;
}

function Overview(insights: Insights) {
  const navigation = useNavigation();
  const { openFigure } = useOpenMembers();
  const { members, retention, replies } = insights;
  return (
    <>
      <TimezoneBanner timezone={insights.timezone} />
      <CalculatedAt calculatedAt={insights.calculatedAt} />
      <Row align="stretch">
        <StatTile
          value={formatNumber(members.payingCount)}
          label="paying"
          tone="primary"
          onPress={() => openFigure('paying')}
        />
        <StatTile
          value={formatSignedNumber(members.newCount)}
          label="this month"
          tone="blue"
          onPress={() => openFigure('joined')}
        />
        <StatTile
          value={formatNumber(members.notRenewingCount)}
          label="not renewing"
          tone={members.notRenewingCount > 0 ? 'amber' : 'muted'}
          onPress={() => openFigure('not_renewing')}
        />
      </Row>
      <RowGroup>
        <ListRow
          icon="cash"
          title="Monthly revenue"
          subtitle={describeRevenue(insights)}
          onPress={() => navigation.navigate('RevenueReport')}
        />
        <ListRow
          icon="people"
          iconTone="violet"
          title="Subscriptions"
          subtitle={`${formatNumber(members.trialCount)} in trial · ${formatCount(members.paymentDueCount, 'payment')} due`}
          onPress={() => navigation.navigate('MembersReport')}
        />
      </RowGroup>
      <ReportCard
        title="Still with you"
        caption="By month since joining"
        onPress={() => navigation.navigate('RetentionReport')}
      >
        <RetentionChart curve={retention.curve} />
      </ReportCard>
      <ReportCard
        title="Replies within a day"
        caption={`Last ${LIMITS.ACTIVITY_DAY_COUNT} days`}
        onPress={() => navigation.navigate('RepliesReport')}
      >
        <ReplyBars replies={replies} />
      </ReportCard>
      <RowGroup>
        <ListRow
          icon="funnel"
          iconTone="blue"
          title="From sign-up to first plan"
          subtitle={describeFunnel(insights)}
          onPress={() => navigation.navigate('FunnelReport')}
        />
        <ListRow
          icon="barbell"
          iconTone="amber"
          title="Most and least finished"
          subtitle="What members complete, and what they skip"
          onPress={() => navigation.navigate('ContentReport')}
        />
      </RowGroup>
    </>
  );
}

export function InsightsSegment() {
  const query = useInsights();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[70, 130, 190, 200]} />}>
        {(insights) => <Overview {...insights} />}
      </QueryView>
    </Screen>
  );
}
