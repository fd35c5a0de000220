import { useServerConnection } from '../hooks/useServerConnection';
import { useTimezoneSync } from '../hooks/useAccount';
import { usePurchaseRecovery } from '../hooks/usePurchases';
import { useIntakeResult } from '../screens/intake/useIntakeResult';

/** Background work of a signed-in account, whatever screen is open. Each hook checks the role that it needs. */
export function AccountEffects() {
  useServerConnection();
  useTimezoneSync();
  useIntakeResult();
  usePurchaseRecovery();
  return null;
}
