import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../../api/apiProblem';
import { Button, ErrorBanner, FormPasswordField, Row, Screen, ScreenIntro } from '../../../components';
import { useRequestPasswordReset, useResetPassword } from '../../../hooks/accounts/useAuthentication';
import { LIMITS } from '../../../utils/limits';
import { CodeField, createCodeSchema } from '../shared/CodeField';
import { NEW_PASSWORD_HINT, newPasswordSchema } from '../shared/credentialSchemas';
import { ResendButton } from '../shared/ResendButton';
import { UnconfirmedAddressStep } from './UnconfirmedAddressStep';

export function NewPasswordStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const [isLongCode, setIsLongCode] = useState(false);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(z.object({ code: createCodeSchema(isLongCode), password: newPasswordSchema })),
    defaultValues: { code: '', password: '' },
  });

  function handleError(error: unknown) {
    if (getProblemCode(error) !== 'long_code_required') return;
    resetField('code');
    setIsLongCode(true);
  }

  const submitForm = handleSubmit((values) =>
    resetPassword.mutate({ body: { email, ...values } }, { onError: handleError }),
  );

  function resendCode(onSuccess: () => void) {
    resetPassword.reset();
    requestReset.mutate({ body: { email } }, { onSuccess });
  }

  if (resetPassword.isError && getProblemCode(resetPassword.error) === 'email_unconfirmed')
    return <UnconfirmedAddressStep reset={resetPassword.variables.body} />;
  return (
    <Screen
      footer={<Button label="Save and sign in" onPress={submitForm} isLoading={resetPassword.isPending} />}
    >
      <ScreenIntro
        icon="mail"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for ${LIMITS.RESET_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <Controller
        control={control}
        name="code"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <CodeField
            ref={ref}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
            isLong={isLongCode}
          />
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
        <ResendButton isJustSent isLoading={requestReset.isPending} onResend={resendCode} />
        <Button variant="text" label="Use another email" onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}
