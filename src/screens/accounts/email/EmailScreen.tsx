import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ErrorBanner, ListRow, RowGroup, Screen, ScreenIntro, showToast } from '../../../components';
import { useRequestConfirmationCode } from '../../../hooks/accounts/useEmailAddress';
import { useAccount } from '../../../hooks/useAccount';
import { EmailConfirmation } from './EmailConfirmation';

export function EmailScreen() {
  const navigation = useNavigation();
  const { email, emailStatus } = useAccount();
  const requestCode = useRequestConfirmationCode();
  const [confirmation, setConfirmation] = useState<{ recipient?: string }>();

  function handleConfirmed() {
    showToast(emailStatus === 'confirmed' ? 'Email changed' : 'Email confirmed');
    navigation.goBack();
  }

  if (confirmation || emailStatus !== 'unconfirmed') {
    return (
      <EmailConfirmation
        recipient={confirmation?.recipient}
        submitLabel="Confirm"
        onConfirmed={handleConfirmed}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={requestCode.error} />
          <Button
            label="Yes, send me a code"
            isLoading={requestCode.isPending}
            onPress={() =>
              requestCode.mutate(
                { body: { email } },
                { onSuccess: () => setConfirmation({ recipient: email }) },
              )
            }
          />
          <Button label="No, correct it" variant="secondary" onPress={() => setConfirmation({})} />
          <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ScreenIntro
        icon="shield-checkmark"
        title="Is this your email?"
        message="Confirm it once, and you can reset your password from any phone."
      />
      <RowGroup>
        <ListRow icon="mail" iconTone="blue" title={email} />
      </RowGroup>
    </Screen>
  );
}
