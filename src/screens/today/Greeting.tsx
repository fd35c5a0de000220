import { AppText, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useClockValue, useLocalToday } from '../../hooks/useLocalToday';
import { formatLongDate, toTimeOfDay } from '../../utils/dates';
import { getFirstName } from '../../utils/names';

function getSalutation(now: Date): string {
  const hour = Number(toTimeOfDay(now).slice(0, 2));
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
      <AppText variant="display" role="heading" numberOfLines={2} adjustsFontSizeToFit>
        {member?.status === 'onboarding' ? 'Welcome' : salutation}, {getFirstName(displayName)}
      </AppText>
    </Stack>
  );
}
