import { openURL } from 'expo-linking';

import { Banner } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { STORE_MANAGEMENT_URL } from '../../services/billing';
import { formatShortDate } from '../../utils/dates';

/** Renders nothing unless the subscription is in its grace period. */
export function GraceBanner() {
  const entitlement = useAccount().member?.entitlement;
  if (entitlement?.state !== 'grace') return null;
  return (
    <Banner
      icon="card"
      title="Your payment is due."
      message={`Fix it by ${formatShortDate(entitlement.accessEndsAt)} to keep your access.`}
      action={{ label: 'Update', onPress: () => openURL(STORE_MANAGEMENT_URL) }}
    />
  );
}
