import { useAuthSessionStore } from '../../src/stores/authSession';
import { controlApi } from '../controlApi';
import { getStorePath, PURCHASE_OUTCOMES, useFakeBillingStore } from '../fakeBilling';
import { DevSection } from './DevSection';

const STORE_ACTION_LABELS = {
  renew: 'Renew',
  failRenewal: 'Fail a renewal',
  endGrace: 'End grace or period',
  cancel: 'Turn auto-renew off',
  resume: 'Turn auto-renew on',
  refund: 'Refund',
  refundOlderPeriod: 'Refund an older period',
  approve: 'Approve pending purchase',
  decline: 'Decline pending purchase',
};

export function BillingSection() {
  const accountId = useAuthSessionStore((state) => state.accountId);
  const { nextOutcome, pinnedStoreAccountId } = useFakeBillingStore();
  if (!accountId) return null;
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
            run: () => controlApi.post(`${getStorePath()}/actions`, { action }),
          })),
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
