import { useServerConnection } from '../hooks/useServerConnection';
import { useIsEnrolledMember, useTimezoneSync } from '../hooks/useAccount';
import { useMessageEvents } from '../hooks/useInbox';
import { useDeviceTokenRegistration } from '../hooks/useReminders';
import { usePurchaseRecovery } from '../hooks/usePurchases';
import { useUploadFailureToast } from '../hooks/useUploadFailureToast';
import { useEmailPrompt } from '../screens/email/useEmailPrompt';
import { useIntakeResult } from '../screens/intake/useIntakeResult';
import { MemberEffects } from './MemberEffects';

/** Background work of a signed-in account, whatever screen is open. Each hook checks the role that it needs. */
export function AccountEffects() {
  useServerConnection();
  useMessageEvents();
  useTimezoneSync();
  useIntakeResult();
  useEmailPrompt();
  usePurchaseRecovery();
  useDeviceTokenRegistration();
  useUploadFailureToast();
  return useIsEnrolledMember() ? <MemberEffects /> : null;
}
