import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../../api/apiProblem';
import {
  AppText,
  Button,
  ErrorBanner,
  Row,
  RowGroup,
  Screen,
  ScreenIntro,
  StepButtons,
} from '../../../components';
import { useConfirmEmail, useRequestConfirmationCode } from '../../../hooks/accounts/useEmailAddress';
import { useAccount } from '../../../hooks/useAccount';
import { CodeField, createCodeSchema } from '../shared/CodeField';
import { ResendButton } from '../shared/ResendButton';
import { SupportRow } from '../shared/SupportRow';

/** The body with which the code was requested, which Resend repeats. */
export interface CodeRequest {
  email: string;
  password?: string;
}

interface CodeStepProps {
  request: CodeRequest;
  isJustSent: boolean;
  submitLabel: string;
  onConfirmed: () => void;
  onChangeAddress: () => void;
  onBack?: () => void;
}

export function CodeStep({
  request,
  isJustSent,
  submitLabel,
  onConfirmed,
  onChangeAddress,
  onBack,
}: CodeStepProps) {
  const { emailStatus, member } = useAccount();
  const requestCode = useRequestConfirmationCode();
  const confirmEmail = useConfirmEmail(onConfirmed);
  const [isLongCode, setIsLongCode] = useState(false);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(z.object({ code: createCodeSchema(isLongCode) })),
    defaultValues: { code: '' },
  });

  function handleError(error: unknown) {
    if (getProblemCode(error) !== 'long_code_required') return;
    resetField('code');
    setIsLongCode(true);
  }

  const submitForm = handleSubmit(({ code }) =>
    confirmEmail.mutate({ body: { email: request.email, code } }, { onError: handleError }),
  );

  function resendCode(onSuccess: () => void) {
    confirmEmail.reset();
    requestCode.mutate({ body: { ...request, isResend: true } }, { onSuccess });
  }

  return (
    <Screen
      footer={
        <StepButtons
          label={submitLabel}
          onPress={submitForm}
          isLoading={confirmEmail.isPending}
          onBack={onBack}
        />
      }
    >
      <ScreenIntro
        icon="mail"
        title="Confirm your email"
        message={`Enter the code that we sent to ${request.email}.`}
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
      <ErrorBanner error={confirmEmail.error ?? requestCode.error} />
      <Row justify="space-between" wrap>
        <ResendButton isJustSent={isJustSent} isLoading={requestCode.isPending} onResend={resendCode} />
        <Button variant="text" label="Use another email" onPress={onChangeAddress} />
      </Row>
      {emailStatus === 'unconfirmed' && member && (
        <>
          <AppText variant="caption" tone="muted">
            {member.hasIntake
              ? "Nothing in your inbox or spam? Write to us and we'll confirm it for you."
              : "Nothing in your inbox or spam? Write to us and we'll confirm it for you. Your answers will wait on this phone."}
          </AppText>
          <RowGroup>
            <SupportRow />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
