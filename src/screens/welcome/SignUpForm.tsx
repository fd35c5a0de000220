import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ErrorBanner, FormPasswordField, FormTextField } from '../../components';
import { useSignUp } from '../../hooks/useAuthentication';
import {
  displayNameSchema,
  EMAIL_INPUT_PROPS,
  emailSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from './credentialSchemas';
import { getDeviceSettings } from './deviceSettings';
import type { CredentialsFormProps } from './SignInForm';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpForm({ email, onEmailChange }: CredentialsFormProps) {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const submitForm = handleSubmit((values) => signUp.mutate({ body: { ...values, ...getDeviceSettings() } }));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        onChangeText={onEmailChange}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isNewPassword
        returnKeyType="go"
        onSubmitEditing={signUp.isPending ? undefined : () => submitForm()}
      />
      <ErrorBanner error={signUp.error} />
      <Button label="Create account" onPress={submitForm} isLoading={signUp.isPending} />
    </>
  );
}
