import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ErrorBanner,
  FormPasswordField,
  FormSwitchRow,
  ListRow,
  requestConfirmation,
  RowGroup,
  Screen,
  ScreenIntro,
} from '../../components';
import { useDeleteAccount } from '../../hooks/accounts/useAuthentication';
import { useAccount } from '../../hooks/useAccount';
import { currentPasswordSchema } from '../accounts/shared/credentialSchemas';
import { INCORRECT_PASSWORD_ERROR, isIncorrectPassword } from '../accounts/shared/incorrectPassword';
import { BillingWarnings } from '../billing/BillingWarnings';

const deletionSchema = z.object({ password: currentPasswordSchema, shouldErasePosts: z.boolean() });

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const { member } = useAccount();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { password: '', shouldErasePosts: false },
  });

  function handleError(requestError: unknown) {
    if (isIncorrectPassword(requestError))
      setError('password', INCORRECT_PASSWORD_ERROR, { shouldFocus: true });
  }

  const submitForm = handleSubmit(async (body) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount({ body }, { onError: handleError });
  });

  return (
    <Screen
      footer={
        <>
          {!isIncorrectPassword(error) && <ErrorBanner error={error} />}
          <Button label="Delete my account" variant="danger" onPress={submitForm} isLoading={isPending} />
        </>
      }
    >
      <ScreenIntro
        title="Before you go"
        message={
          member
            ? 'Your profile, logs, messages, photos and videos will be deleted for good.'
            : 'Your profile will be deleted for good. Plans and content that you made stay.'
        }
      />
      {member && <BillingWarnings />}
      <RowGroup>
        {member && (
          <ListRow
            icon="download"
            iconTone="blue"
            title="Export my data first"
            onPress={() => navigation.navigate('ExportData')}
          />
        )}
        <FormSwitchRow
          control={control}
          name="shouldErasePosts"
          icon="chatbubbles"
          iconTone="violet"
          title="Erase my community posts"
          subtitle="Otherwise they stay, shown as “Deleted member”."
        />
      </RowGroup>
      <FormPasswordField control={control} name="password" label="Password" />
    </Screen>
  );
}
