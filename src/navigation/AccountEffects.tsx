import { useServerConnection } from '../hooks/useServerConnection';
import { useTimezoneSync } from '../hooks/useAccount';

/** Background work of a signed-in account, whatever screen is open. Each hook checks the role that it needs. */
export function AccountEffects() {
  useServerConnection();
  useTimezoneSync();
  return null;
}
