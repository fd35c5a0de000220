import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ErrorBanner, FormTextField, Screen, ScreenIntro } from '../../../components';
import { useRequestPasswordReset } from '../../../hooks/accounts/useAuthentication';
import { EMAIL_INPUT_PROPS, emailSchema } from '../shared/credentialSchemas';
import { NewPasswordStep } from './NewPasswordStep';

const requestSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ route }: StaticScreenProps<{ email: string } | undefined>) {
  const [recipient, setRecipient] = useState<string | null>(null);
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = handleSubmit((body) =>
    requestReset.mutate({ body }, { onSuccess: () => setRecipient(body.email) }),
  );

  if (recipient) return <NewPasswordStep email={recipient} onChangeEmail={() => setRecipient(null)} />;
  return (
    <Screen footer={<Button label="Send code" onPress={submitForm} isLoading={requestReset.isPending} />}>
      <ScreenIntro
        icon="key"
        title="Forgot your password?"
        message="Enter your email and we'll send you a code."
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={requestReset.isPending ? undefined : () => submitForm()}
      />
      <ErrorBanner error={requestReset.error} />
    </Screen>
  );
}
