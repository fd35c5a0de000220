import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ErrorBanner, FormPasswordField, FormTextField, Screen, ScreenIntro } from '../../components';
import { useRedeemInvitation } from '../../hooks/useAuthentication';
import {
  displayNameSchema,
  EMAIL_INPUT_PROPS,
  emailSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../welcome/credentialSchemas';
import { getDeviceSettings } from '../welcome/deviceSettings';

const MAX_CODE_LENGTH = 40;

const redemptionSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, 'Enter the code from your invitation.'),
  displayName: displayNameSchema,
  password: newPasswordSchema,
});

export function JoinTeamScreen() {
  const redeemInvitation = useRedeemInvitation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { email: '', code: '', displayName: '', password: '' },
  });
  const submitForm = handleSubmit((values) =>
    redeemInvitation.mutate({ body: { ...values, ...getDeviceSettings() } }),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={redeemInvitation.error} />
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
        control={control}
        name="code"
        label="Invitation code"
        placeholder="XXXXX-XXXXX"
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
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
