import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  Button,
  ErrorBanner,
  FormTextField,
  RowGroup,
  Screen,
  ScreenIntro,
  SectionHeader,
} from '../../../components';
import { useSignUp } from '../../../hooks/accounts/useAuthentication';
import { displayNameSchema } from '../shared/credentialSchemas';
import { getDeviceSettings } from '../shared/deviceSettings';
import { isRefusedName, REFUSED_NAME_ERROR } from '../shared/refusedName';
import { SupportRow } from '../shared/SupportRow';

const claimSchema = z.object({ displayName: displayNameSchema });

interface UnconfirmedAddressStepProps {
  /** The body of the reset that was refused with `email_unconfirmed`. */
  reset: { email: string; code: string; password: string };
}

export function UnconfirmedAddressStep({ reset: { email, code, password } }: UnconfirmedAddressStepProps) {
  const signUp = useSignUp();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = handleSubmit((values) =>
    signUp.mutate(
      { body: { ...values, email, password, resetCode: code, ...getDeviceSettings() } },
      { onError: (error) => isRefusedName(error) && setError('displayName', REFUSED_NAME_ERROR) },
    ),
  );

  return (
    <Screen>
      <ScreenIntro
        title="Is this your account?"
        message={`${email} was never confirmed, so a code alone can't open the account that uses it.`}
      />
      <SectionHeader title="Yes, it's mine" />
      <AppText tone="muted">
        {
          "Reset your password on the phone that you use Sorrel on, or write to us and we'll confirm it's you."
        }
      </AppText>
      <RowGroup>
        <SupportRow />
      </RowGroup>
      <SectionHeader title="No, I never signed up" />
      <AppText tone="muted">
        Someone mistyped her address. Start your own account, with the password that you just chose.
      </AppText>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      {!isRefusedName(signUp.error) && <ErrorBanner error={signUp.error} />}
      <Button
        label="Create my own account"
        variant="secondary"
        onPress={submitForm}
        isLoading={signUp.isPending}
      />
    </Screen>
  );
}
