import { useState } from 'react';

import type { SubscriptionOverview } from '../../api/generated';
import {
  Button,
  DateField,
  ErrorBanner,
  ListRow,
  requestConfirmation,
  RowGroup,
  Sheet,
  showToast,
} from '../../components';
import {
  fetchSubscription,
  useEndComplimentaryAccess,
  useGrantComplimentaryAccess,
} from '../../hooks/billing/useSubscription';
import { useVersionedSave } from '../../hooks/useVersionedSave';
import { addDaysToDate, formatShortDate, toLocalDate } from '../../utils/dates';

const DEFAULT_DAY_COUNT = 30;

interface ComplimentaryAccessProps {
  memberId: string;
  subscription: SubscriptionOverview;
}

function GrantForm({
  memberId,
  subscription,
  onGranted,
}: ComplimentaryAccessProps & { onGranted: () => void }) {
  const grantAccess = useGrantComplimentaryAccess();
  const save = useVersionedSave({
    record: subscription,
    sendSave: (lastDate: string, base) =>
      grantAccess.mutateAsync({
        path: { memberId },
        body: { lastDate, version: base?.complimentary?.version },
      }),
    fetchLatest: () => fetchSubscription(memberId),
    describeFields: ({ complimentary }) => ({
      'Last day': complimentary ? formatShortDate(complimentary.lastDate) : '',
    }),
  });
  const today = toLocalDate();
  const [lastDate, setLastDate] = useState(
    subscription.complimentary?.lastDate ?? addDaysToDate(today, DEFAULT_DAY_COUNT),
  );
  // The member's date can be behind the admin's.
  const minimumDate = lastDate < today ? lastDate : today;
  return (
    <>
      <DateField label="Last day" value={lastDate} onChange={setLastDate} minimumDate={minimumDate} />
      <ErrorBanner error={save.error} changes={save.changes} />
      <Button
        label={subscription.complimentary ? 'Save last day' : 'Grant access'}
        isLoading={save.isPending}
        onPress={() => save.mutate(lastDate, { onSuccess: onGranted })}
      />
    </>
  );
}

export function ComplimentaryAccess({ memberId, subscription }: ComplimentaryAccessProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const endAccess = useEndComplimentaryAccess();
  const { complimentary, plan, billedPlans } = subscription;
  const isPaying = plan !== null && plan.state !== 'expired';

  function handleGranted() {
    showToast(complimentary ? 'Last day saved' : 'Complimentary access granted');
    setIsSheetVisible(false);
  }

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: 'End complimentary access?',
      message: isPaying
        ? 'Her paid plan continues.'
        : 'She has no paid plan, so Today locks for her at once.',
      confirmLabel: 'End access',
      isDestructive: true,
    });
    if (isConfirmed)
      endAccess.mutate({ path: { memberId } }, { onSuccess: () => showToast('Complimentary access ended') });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={complimentary ? 'calendar' : 'gift'}
          iconTone="violet"
          title={complimentary ? 'Change the last day' : 'Grant complimentary access'}
          onPress={() => setIsSheetVisible(true)}
        />
        {complimentary && (
          <ListRow
            icon="close"
            iconTone="error"
            title="End complimentary access"
            titleTone="error"
            trailing={null}
            onPress={confirmEnd}
          />
        )}
      </RowGroup>
      <ErrorBanner error={endAccess.error} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Complimentary access"
        subtitle={
          billedPlans.length > 0
            ? 'The store keeps billing her paid plan until she cancels it.'
            : 'She gets full access, with nothing to pay.'
        }
      >
        <GrantForm memberId={memberId} subscription={subscription} onGranted={handleGranted} />
      </Sheet>
    </>
  );
}
