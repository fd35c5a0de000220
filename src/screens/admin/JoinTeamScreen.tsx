import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../api/apiProblem';
import {
  Button,
  ErrorBanner,
  FormPasswordField,
  FormTextField,
  requestConfirmation,
  Screen,
  ScreenIntro,
} from '../../components';
import { useRedeemInvitation } from '../../hooks/accounts/useAuthentication';
import { LONG_CODE_INPUT_PROPS } from '../accounts/shared/CodeField';
import {
  displayNameSchema,
  EMAIL_INPUT_PROPS,
  emailSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../accounts/shared/credentialSchemas';
import { getDeviceSettings } from '../accounts/shared/deviceSettings';
import { isRefusedName, REFUSED_NAME_ERROR } from '../accounts/shared/refusedName';

const redemptionSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, 'Enter the code from your invitation.'),
  displayName: displayNameSchema,
  password: newPasswordSchema,
});

const hasMemberHistory = (error: unknown) => getProblemCode(error) === 'invitee_has_history';

function confirmHiddenHistory(): Promise<boolean> {
  return requestConfirmation({
    title: 'This email has a member account',
    message:
      "A team account can't show or export a member's logs, photos and messages. To keep a copy, sign in first and choose Export my data in Settings. Your code will still work.",
    confirmLabel: 'Join the team anyway',
    cancelLabel: 'Not yet',
    isDestructive: true,
  });
}

export function JoinTeamScreen() {
  const redeemInvitation = useRedeemInvitation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { email: '', code: '', displayName: '', password: '' },
  });

  function sendRedemption(values: z.output<typeof redemptionSchema>, canHideHistory: boolean) {
    async function handleError(error: unknown) {
      if (isRefusedName(error)) setError('displayName', REFUSED_NAME_ERROR);
      if (hasMemberHistory(error) && (await confirmHiddenHistory())) sendRedemption(values, true);
    }
    redeemInvitation.mutate(
      { body: { ...values, canHideHistory, ...getDeviceSettings() } },
      { onError: handleError },
    );
  }

  const submitForm = handleSubmit((values) => sendRedemption(values, false));
  const isErrorExplained = isRefusedName(redeemInvitation.error) || hasMemberHistory(redeemInvitation.error);

  return (
    <Screen
      footer={
        <>
          {!isErrorExplained && <ErrorBanner error={redeemInvitation.error} />}
          <Button label="Create team account" isLoading={redeemInvitation.isPending} onPress={submitForm} />
        </>
      }
    >
      <ScreenIntro
        title="Coach with Sorrel"
        message="Enter the code from your invitation, and the address it was sent to."
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormTextField
        {...LONG_CODE_INPUT_PROPS}
        control={control}
        name="code"
        label="Invitation code"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Members see this name."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isNewPassword
      />
    </Screen>
  );
}
