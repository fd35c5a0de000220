import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../../api/apiProblem';
import { Button, ErrorBanner, FormPasswordField, FormTextField } from '../../../components';
import { useSignUp } from '../../../hooks/accounts/useAuthentication';
import {
  displayNameSchema,
  EMAIL_INPUT_PROPS,
  emailSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../shared/credentialSchemas';
import { getDeviceSettings } from '../shared/deviceSettings';
import { isRefusedName, REFUSED_NAME_ERROR } from '../shared/refusedName';
import type { CredentialsFormProps } from './SignInForm';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpForm({ email, onEmailChange }: CredentialsFormProps) {
  const navigation = useNavigation();
  const signUp = useSignUp();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const submitForm = handleSubmit((values) =>
    signUp.mutate(
      { body: { ...values, ...getDeviceSettings() } },
      { onError: (error) => isRefusedName(error) && setError('displayName', REFUSED_NAME_ERROR) },
    ),
  );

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
      {!isRefusedName(signUp.error) && <ErrorBanner error={signUp.error} />}
      {getProblemCode(signUp.error) === 'email_taken' && (
        <Button
          label="It's my email: send me a code"
          variant="secondary"
          onPress={() => navigation.navigate('PasswordReset', { email })}
        />
      )}
      <Button label="Create account" onPress={submitForm} isLoading={signUp.isPending} />
    </>
  );
}
