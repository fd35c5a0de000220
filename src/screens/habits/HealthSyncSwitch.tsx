import type { ReactNode } from 'react';

import type { HealthSync } from '../../api/generated';
import { Banner, ErrorBanner, RowGroup, SwitchRow } from '../../components';
import {
  useDisconnectHealth,
  useLastHealthSync,
  useSyncHealth,
  type HealthSyncOutcome,
} from '../../hooks/habits/useHealthSync';
import { useServices } from '../../services/services';
import { formatRelativeTime } from '../../utils/dates';

function describeSync({ isEnabled, lastSyncedAt }: HealthSync, outcome?: HealthSyncOutcome): string {
  if (!isEnabled) return 'Steps and sleep fill in by themselves';
  if (outcome === 'denied' || outcome === 'unavailable') return 'Not syncing';
  return lastSyncedAt ? `Last synced ${formatRelativeTime(lastSyncedAt)}` : 'Not synced yet';
}

/** The switch, followed in its group by the `children` rows, and a hint after a sync that read no data. */
export function HealthSyncSwitch({ healthSync, children }: { healthSync: HealthSync; children?: ReactNode }) {
  const { healthSource } = useServices();
  const { mutate: syncHealth } = useSyncHealth();
  const { isSyncing, outcome, error: syncError } = useLastHealthSync();
  const disconnection = useDisconnectHealth();

  function setEnabled(shouldConnect: boolean) {
    if (shouldConnect) syncHealth('connect');
    else disconnection.disconnect();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={healthSource.name}
          subtitle={isSyncing ? 'Syncing…' : describeSync(healthSync, outcome)}
          icon="heart"
          iconTone="error"
          value={healthSync.isEnabled}
          disabled={isSyncing || disconnection.isPending}
          onChange={setEnabled}
        />
        {children}
      </RowGroup>
      <ErrorBanner error={disconnection.error ?? syncError} />
      {outcome && <OutcomeBanner outcome={outcome} />}
    </>
  );
}

function OutcomeBanner({ outcome }: { outcome: HealthSyncOutcome }) {
  const { name, openSettings } = useServices().healthSource;
  if (outcome === 'synced') return null;
  const { title, message } = {
    denied: { title: 'Access is off.', message: `Allow Sorrel in ${name}, or keep logging by hand.` },
    unavailable: {
      title: `${name} isn't ready on this phone.`,
      message: 'Install or update it, or keep logging by hand.',
    },
    noData: {
      title: 'Connected, but no data yet.',
      message: `Check in ${name} that Sorrel may read your data.`,
    },
  }[outcome];
  return <Banner title={title} message={message} action={{ label: 'Open', onPress: openSettings }} />;
}
