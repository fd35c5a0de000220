import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, ErrorBanner, FormPasswordField, Screen, ScreenIntro, showToast } from '../../components';
import { useChangePassword } from '../../hooks/accounts/useAuthentication';
import {
  currentPasswordSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../accounts/shared/credentialSchemas';
import { INCORRECT_PASSWORD_ERROR, isIncorrectPassword } from '../accounts/shared/incorrectPassword';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const { mutate: changePassword, isPending, error } = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = handleSubmit((body) =>
    changePassword(body, {
      onSuccess() {
        showToast('Password changed');
        navigation.goBack();
      },
      onError(requestError) {
        if (isIncorrectPassword(requestError)) setError('currentPassword', INCORRECT_PASSWORD_ERROR);
      },
    }),
  );

  return (
    <Screen footer={<Button label="Change password" onPress={submitForm} isLoading={isPending} />}>
      <ScreenIntro
        icon="key"
        tone="amber"
        title="Choose a new password"
        message="You'll stay signed in here, and be signed out everywhere else."
      />
      <FormPasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormPasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNewPassword
      />
      {!isIncorrectPassword(error) && <ErrorBanner error={error} />}
    </Screen>
  );
}
