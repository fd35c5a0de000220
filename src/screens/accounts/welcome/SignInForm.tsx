import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { toApiProblem } from '../../../api/apiProblem';
import { getErrorMessage } from '../../../api/problemMessages';
import { Banner, Button, ErrorBanner, FormPasswordField, FormTextField, Stack } from '../../../components';
import { useSignIn } from '../../../hooks/accounts/useAuthentication';
import { spacing } from '../../../theme';
import { currentPasswordSchema, EMAIL_INPUT_PROPS, emailSchema } from '../shared/credentialSchemas';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export interface CredentialsFormProps {
  /** The address typed so far, which survives a switch between the two forms. */
  email: string;
  onEmailChange: (email: string) => void;
}

export function SignInForm({ email, onEmailChange }: CredentialsFormProps) {
  const navigation = useNavigation();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));

  return (
    <>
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
        returnKeyType="go"
        onSubmitEditing={signIn.isPending ? undefined : () => submitForm()}
      />
      {toApiProblem(signIn.error).kind === 'rateLimited' ? (
        <Banner
          tone="error"
          message={`${getErrorMessage(signIn.error)} Or reset your password to get in now.`}
        />
      ) : (
        <ErrorBanner error={signIn.error} />
      )}
      <Stack gap={0}>
        <Button label="Sign in" onPress={submitForm} isLoading={signIn.isPending} />
        <Button
          label="Forgot your password?"
          variant="text"
          onPress={() => navigation.navigate('PasswordReset', { email })}
          style={{ marginBottom: -spacing.md }}
        />
      </Stack>
    </>
  );
}
