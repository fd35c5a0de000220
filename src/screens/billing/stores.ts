import { openURL } from 'expo-linking';

import type { Store } from '../../api/generated';
import { useServices } from '../../services/services';

const STORES: Record<Store, { title: string; name: string; device: string; managementUrl: string }> = {
  app_store: {
    title: 'App Store',
    name: 'the App Store',
    device: 'your iPhone',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  },
  play_store: {
    title: 'Google Play',
    name: 'Google Play',
    device: 'the phone that you subscribed on',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const getStoreTitle = (store: Store) => STORES[store].title;

/** The texts and management page of `store`. Without a known `store`, those of the phone's own. */
export function useStore(store?: Store | null) {
  const phoneStore = useServices().billing.store;
  const { name, device, managementUrl } = STORES[store ?? phoneStore];
  return {
    name,
    device,
    /** True if the phone cannot change the subscription, and a purchase would add a second one. */
    isOtherStore: Boolean(store) && store !== phoneStore,
    openManagement: () => openURL(managementUrl),
  };
}
