import { AppText, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useClockValue, useLocalToday } from '../../hooks/useLocalToday';
import { formatLongDate } from '../../utils/dates';

function getSalutation(now: Date): string {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function Greeting() {
  const { displayName, member } = useAccount();
  const today = useLocalToday();
  const salutation = useClockValue(getSalutation);
  return (
    <Stack gap={0}>
      <AppText variant="caption" tone="muted">
        {formatLongDate(today)}
      </AppText>
      <AppText variant="display" role="heading" numberOfLines={2}>
        {member?.status === 'onboarding' ? 'Welcome' : salutation}, {displayName.split(' ')[0]}
      </AppText>
    </Stack>
  );
}
