import type { HealthReading } from '../../src/api/generated';
import { AppText } from '../../src/components';
import { formatDateTime, toLocalDate } from '../../src/utils/dates';
import { fakeHealthSource, fakeNotifier } from '../habitFakes';
import { DevSection } from './DevSection';

function createReadings(stepCount: number): HealthReading[] {
  const date = toLocalDate();
  return [
    { date, habitKey: 'steps', source: 'health', value: stepCount },
    { date, habitKey: 'sleep_min', source: 'wearable', value: 414 },
    { date, habitKey: 'water_ml', source: 'health', value: 500 },
    { date, habitKey: 'weight_kg', source: 'health', value: 68.4 },
  ];
}

export function HealthSection() {
  if (!fakeHealthSource) return null;
  const { setState } = fakeHealthSource;
  return (
    <DevSection
      title="Health store"
      actions={[
        { label: '8,000 steps', run: () => setState({ access: 'granted', readings: createReadings(8000) }) },
        { label: '3,200 steps', run: () => setState({ access: 'granted', readings: createReadings(3200) }) },
        { label: 'No data', run: () => setState({ access: 'granted', readings: [] }) },
        { label: 'Deny access', run: () => setState({ access: 'denied' }) },
        { label: 'Unavailable', run: () => setState({ access: 'unavailable' }) },
      ]}
    >
      <AppText variant="caption" tone="muted">
        Read at the next foreground, or with Sync now under Health data.
      </AppText>
    </DevSection>
  );
}

export function RemindersSection() {
  if (!fakeNotifier) return null;
  const { getState, setState, tapNotification } = fakeNotifier;
  const [nextReminder] = getState().scheduled.sort((first, second) =>
    first.fireAt.localeCompare(second.fireAt),
  );
  return (
    <DevSection
      title="Reminders"
      actions={[
        { label: 'Allow notifications', run: () => setState({ permission: 'granted' }) },
        { label: 'Refuse notifications', run: () => setState({ permission: 'denied' }) },
        ...(nextReminder
          ? [{ label: 'Tap the next reminder', run: () => tapNotification(nextReminder.target) }]
          : []),
      ]}
    >
      <AppText variant="caption" tone="muted">
        {nextReminder
          ? `Next: ${nextReminder.title}, ${formatDateTime(nextReminder.fireAt)}`
          : 'None scheduled.'}
      </AppText>
    </DevSection>
  );
}
