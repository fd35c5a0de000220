import type { ReactNode } from 'react';

import type { SubscriptionOverview, SubscriptionPlan } from '../../api/generated';
import { AppText, Card, Chip, IconDisc, Row, Stack, type IconName } from '../../components';
import type { Tone } from '../../theme';
import { formatDateWithYear } from '../../utils/dates';
import { describePlan } from './planTexts';
import { PRODUCTS } from './products';

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  status?: string;
  children: ReactNode;
}

function SummaryCard({ icon, tone, title, status, children }: SummaryCardProps) {
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={44} />
        <Stack flex>
          <AppText variant="heading">{title}</AppText>
        </Stack>
        {status && <Chip label={status} tone={tone} />}
      </Row>
      {children}
    </Card>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible justify="space-between" wrap>
      <AppText tone="muted">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

export function PlanCard({ plan }: { plan: SubscriptionPlan }) {
  const { status, tone, details } = describePlan(plan);
  return (
    <SummaryCard icon="leaf" tone={tone} title={`${PRODUCTS[plan.productId].name} plan`} status={status}>
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </SummaryCard>
  );
}

/** A member's sources of access, in the member and admin views. */
export function SubscriptionSummary({ subscription }: { subscription: SubscriptionOverview }) {
  const { plan, complimentary, isPurchasePending } = subscription;
  return (
    <>
      {complimentary && (
        <SummaryCard icon="gift" tone="violet" title="Complimentary access">
          <DetailRow label="Last day" value={formatDateWithYear(complimentary.lastDate)} />
          {complimentary.grantedBy && (
            <DetailRow label="Granted by" value={complimentary.grantedBy.displayName} />
          )}
        </SummaryCard>
      )}
      {isPurchasePending && (
        <SummaryCard icon="time" tone="amber" title="New purchase" status="Pending">
          <AppText tone="muted">It starts when the store confirms the payment.</AppText>
        </SummaryCard>
      )}
      {plan && <PlanCard plan={plan} />}
      {!plan && !complimentary && !isPurchasePending && (
        <SummaryCard icon="leaf" tone="muted" title="No subscription">
          <AppText tone="muted">A plan and its dates will appear here.</AppText>
        </SummaryCard>
      )}
    </>
  );
}
