import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../../api/apiProblem';
import type { EmailStatus } from '../../../api/generated';
import {
  ErrorBanner,
  FormPasswordField,
  FormTextField,
  Screen,
  ScreenIntro,
  StepButtons,
} from '../../../components';
import { useRequestConfirmationCode } from '../../../hooks/accounts/useEmailAddress';
import { useAccount } from '../../../hooks/useAccount';
import { currentPasswordSchema, EMAIL_INPUT_PROPS, emailSchema } from '../shared/credentialSchemas';
import { INCORRECT_PASSWORD_ERROR, isIncorrectPassword } from '../shared/incorrectPassword';
import type { CodeRequest } from './CodeStep';

const INTROS: Record<EmailStatus, { title: string; describe: (email: string) => string }> = {
  confirmed: {
    title: 'Change your email',
    describe: (email) => `We'll send a code to the new address, and tell ${email} once it has changed.`,
  },
  unconfirmed: {
    title: 'Correct your email',
    describe: () => "Enter an address that you can open, and we'll send a code to it.",
  },
  released: {
    title: 'Add your own email',
    describe: (email) =>
      `${email} now belongs to another account. Add yours, so that you can reset your password if you ever need to.`,
  },
};

const isAddressTaken = (error: unknown) => getProblemCode(error) === 'email_taken';

interface AddressStepProps {
  onCodeRequested: (request: CodeRequest) => void;
  onBack?: () => void;
}

export function AddressStep({ onCodeRequested, onBack }: AddressStepProps) {
  const { email, emailStatus, member } = useAccount();
  const { mutate: requestCode, isPending, error } = useRequestConfirmationCode();
  const isPasswordRequired = emailStatus === 'confirmed' || member?.hasIntake !== false;
  const addressSchema = z.object({
    email: emailSchema.refine(
      (text) => emailStatus !== 'confirmed' || text.toLowerCase() !== email,
      "That's already your email.",
    ),
    password: isPasswordRequired ? currentPasswordSchema : z.undefined(),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: {
      email: emailStatus === 'unconfirmed' ? email : '',
      password: isPasswordRequired ? '' : undefined,
    },
  });

  function handleError(requestError: unknown) {
    if (isIncorrectPassword(requestError)) setError('password', INCORRECT_PASSWORD_ERROR);
    if (isAddressTaken(requestError)) setError('email', { message: 'Another account uses this address.' });
  }

  const submitForm = handleSubmit((body) =>
    requestCode({ body }, { onSuccess: () => onCodeRequested(body), onError: handleError }),
  );

  return (
    <Screen
      footer={<StepButtons label="Send code" onPress={submitForm} isLoading={isPending} onBack={onBack} />}
    >
      <ScreenIntro
        icon="mail"
        tone="blue"
        title={INTROS[emailStatus].title}
        message={INTROS[emailStatus].describe(email)}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={emailStatus === 'unconfirmed' ? 'Email' : 'New email'}
      />
      {isPasswordRequired && <FormPasswordField control={control} name="password" label="Password" />}
      {!isIncorrectPassword(error) && !isAddressTaken(error) && <ErrorBanner error={error} />}
    </Screen>
  );
}
