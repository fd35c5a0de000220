import { usePurchaseRecovery } from '../hooks/billing/usePurchaseVerification';
import { useDeviceTokenRegistration } from '../hooks/habits/useReminders';
import { useUploadFailureToast } from '../hooks/media/useUploadFailureToast';
import { useMessageEvents } from '../hooks/messages/useInbox';
import { useNotificationDelivery } from '../hooks/notifications/useNotificationDelivery';
import { useDownloadCleanup } from '../hooks/training/useDownloadSync';
import { useIsEnrolledMember, useTimezoneSync } from '../hooks/useAccount';
import { useServerConnection } from '../hooks/useServerConnection';
import { useEmailPrompt } from '../screens/accounts/email/useEmailPrompt';
import { useIntakeResult } from '../screens/onboarding/useIntakeResult';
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
  useNotificationDelivery();
  useUploadFailureToast();
  useDownloadCleanup();
  return useIsEnrolledMember() ? <MemberEffects /> : null;
}
