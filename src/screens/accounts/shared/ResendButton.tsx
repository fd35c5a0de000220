import { useEffect, useState } from 'react';

import { Button, showToast } from '../../../components';
import { formatTimer } from '../../../utils/units';

const RESEND_DELAY_MS = 60_000;

/** Uses wall-clock time, since timers stop while the app is in the background. */
function useResendCountdown(isInitiallyRunning: boolean) {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(isInitiallyRunning ? now : 0);
  const remainingSeconds = Math.max(0, Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function restartCountdown() {
    setSentAt(Date.now());
    setNow(Date.now());
  }
  return { remainingSeconds, restartCountdown };
}

interface ResendButtonProps {
  /** Starts the countdown at mount. */
  isJustSent: boolean;
  isLoading: boolean;
  /** Calls `onSuccess` when the request succeeds. */
  onResend: (onSuccess: () => void) => void;
}

export function ResendButton({ isJustSent, isLoading, onResend }: ResendButtonProps) {
  const { remainingSeconds, restartCountdown } = useResendCountdown(isJustSent);

  function handleSuccess() {
    restartCountdown();
    showToast('Use the code in your latest email');
  }

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Resend in ${formatTimer(remainingSeconds)}` : 'Resend code'}
      tone={remainingSeconds > 0 ? 'default' : 'primary'}
      disabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={() => onResend(handleSuccess)}
    />
  );
}
