import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ErrorBanner,
  FormPasswordField,
  Row,
  Screen,
  ScreenIntro,
  showToast,
} from '../../components';
import { useRequestPasswordReset, useResetPassword } from '../../hooks/useAuthentication';
import { formatTimer } from '../../utils/units';
import { CODE_LENGTH, CodeField } from './CodeField';
import { NEW_PASSWORD_HINT, newPasswordSchema } from './credentialSchemas';

const RESEND_DELAY_MS = 60_000;

const resetSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'Enter all six digits.'),
  password: newPasswordSchema,
});

/** Counts against the clock, since timers stop while she is in her mail app. */
function useResendCountdown() {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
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

export function NewPasswordStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => resetPassword.mutate({ body: { email, ...values } }));

  function handleCodeResent() {
    resetField('code');
    resetPassword.reset();
    restartCountdown();
    showToast('New code sent');
  }

  return (
    <Screen
      footer={<Button label="Save and sign in" onPress={submitForm} isLoading={resetPassword.isPending} />}
    >
      <ScreenIntro
        icon="mail"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />
      <Controller
        control={control}
        name="code"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <CodeField ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNewPassword
      />
      <ErrorBanner error={resetPassword.error ?? requestReset.error} />
      <Row justify="space-between" wrap>
        <Button
          variant="text"
          label={remainingSeconds > 0 ? `Resend in ${formatTimer(remainingSeconds)}` : 'Resend code'}
          tone={remainingSeconds > 0 ? 'default' : 'primary'}
          disabled={remainingSeconds > 0}
          isLoading={requestReset.isPending}
          onPress={() => requestReset.mutate({ body: { email } }, { onSuccess: handleCodeResent })}
        />
        <Button variant="text" label="Use another email" onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}
