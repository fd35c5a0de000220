import { useNavigation } from '@react-navigation/native';

import { AppText, Card, EmptyState, FadeIn, ListRow, RowGroup, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { formatShortDate } from '../../utils/dates';
import { getFirstName } from '../../utils/names';

const BENEFITS = [
  {
    icon: 'restaurant',
    title: 'Your own macros and meals',
    subtitle: 'With a grocery list that writes itself',
  },
  {
    icon: 'barbell',
    iconTone: 'blue',
    title: 'Strength, pilates and breathwork',
    subtitle: 'Scheduled for you every day',
  },
  {
    icon: 'chatbubbles',
    iconTone: 'violet',
    title: 'Daily replies from your coach',
    subtitle: 'Plus form checks and weekly group calls',
  },
] as const;

export function Heading({ title, message }: { title: string; message?: string }) {
  return (
    <FadeIn>
      <Stack gap="xs">
        <AppText variant="overline" tone="primary">
          Sorrel coaching
        </AppText>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        {message && <AppText tone="muted">{message}</AppText>}
      </Stack>
    </FadeIn>
  );
}

/** Shows a different greeting to a member with previous access. */
export function Headline() {
  const { displayName, member } = useAccount();
  if (!member?.entitlement) return <Heading title="A plan built for you, and a coach who checks in" />;
  return (
    <Heading
      title={`Welcome back, ${getFirstName(displayName)}`}
      message={`Your membership ended on ${formatShortDate(member.entitlement.accessEndsAt)}. Subscribe to unlock Today again.`}
    />
  );
}

export function Benefits() {
  return (
    <FadeIn index={1}>
      <RowGroup variant="plain">
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
    </FadeIn>
  );
}

export function HistoryLink() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="trending-up"
        title="See your history"
        subtitle="Everything you logged is still yours"
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      />
    </RowGroup>
  );
}

export function PendingPurchaseCard() {
  return (
    <Card>
      <EmptyState
        icon="time"
        tone="amber"
        title="Waiting for approval"
        message="Your membership starts as soon as the store confirms the payment. You can close the app."
      />
    </Card>
  );
}
