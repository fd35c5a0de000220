import { useAuthSessionStore } from '../../src/stores/authSession';
import { PURCHASE_OUTCOMES, runStoreAction, useFakeBillingStore } from '../fakeBilling';
import { DevSection } from './DevSection';

const STORE_ACTION_LABELS = {
  renew: 'Renew',
  reachTrialNotice: 'Skip to the trial notice',
  raisePrice: 'Raise the price',
  failRenewal: 'Fail a renewal',
  endGrace: 'End grace or period',
  hold: 'Put on hold',
  pause: 'Pause the subscription',
  cancel: 'Turn auto-renew off',
  resume: 'Resume the subscription',
  refund: 'Refund',
  refundOlderPeriod: 'Refund an older period',
  approve: 'Approve pending purchase',
  decline: 'Decline pending purchase',
  resubscribe: 'Resubscribe in the store',
};

/** These reach the server only through the phone's transaction listener. */
const PHONE_ACTION_LABELS = {
  renew: 'Renew on the phone',
  approve: 'Approve on the phone',
  resubscribe: 'Resubscribe on the phone',
};

export function BillingSection() {
  const accountId = useAuthSessionStore((state) => state.accountId);
  const { nextOutcome, pinnedStoreAccountId, phoneStore } = useFakeBillingStore();
  if (!accountId) return null;
  const isAppStore = phoneStore === 'app_store';
  return (
    <>
      <DevSection
        title={`Next purchase: ${nextOutcome}`}
        actions={PURCHASE_OUTCOMES.map((outcome) => ({
          label: `Purchase ${outcome}`,
          run: () => useFakeBillingStore.setState({ nextOutcome: outcome }),
        }))}
      />
      <DevSection
        title="Subscription"
        actions={[
          ...Object.entries(STORE_ACTION_LABELS).map(([action, label]) => ({
            label,
            run: () => runStoreAction(action),
          })),
          ...Object.entries(PHONE_ACTION_LABELS).map(([action, label]) => ({
            label,
            run: () => runStoreAction(action, 'phone'),
          })),
          {
            label: isAppStore ? 'Use Google Play' : 'Use the App Store',
            run: () => useFakeBillingStore.setState({ phoneStore: isAppStore ? 'play_store' : 'app_store' }),
          },
          {
            label: pinnedStoreAccountId ? 'Unpin the store account' : 'Pin this store account',
            run: () =>
              useFakeBillingStore.setState({ pinnedStoreAccountId: pinnedStoreAccountId ? null : accountId }),
          },
        ]}
      />
    </>
  );
}
