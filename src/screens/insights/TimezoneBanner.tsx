import { Banner } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { formatTimezoneCity } from '../../utils/dates';

/** Shows while the server substitutes the report of `timezone` for that of the account's time zone. */
export function TimezoneBanner({ timezone }: { timezone: string }) {
  const account = useAccount();
  if (account.timezone === timezone) return null;
  return (
    <Banner
      tone="blue"
      icon="time"
      title="Updating for your time zone."
      message={`For a moment, months follow ${formatTimezoneCity(timezone)} time.`}
    />
  );
}
