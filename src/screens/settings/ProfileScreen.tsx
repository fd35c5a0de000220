import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Avatar,
  Button,
  ErrorBanner,
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  showToast,
  Stack,
  useDiscardGuard,
} from '../../components';
import { useAccount, useIsEnrolledMember, useUpdateAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { formatTimezoneCity } from '../../utils/dates';
import { EmailRow } from '../accounts/email/EmailRow';
import { displayNameSchema } from '../accounts/shared/credentialSchemas';
import { isRefusedName, REFUSED_NAME_ERROR } from '../accounts/shared/refusedName';

const profileSchema = z.object({ displayName: displayNameSchema });

export function ProfileScreen() {
  const navigation = useNavigation();
  const { displayName, timezone, member } = useAccount();
  const isEnrolledMember = useIsEnrolledMember();
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName },
  });
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((body) =>
    updateAccount.mutate(
      { body },
      {
        onSuccess(account) {
          reset({ displayName: account.displayName });
          showToast('Name saved');
        },
        onError: (error) => isRefusedName(error) && setError('displayName', REFUSED_NAME_ERROR),
      },
    ),
  );

  return (
    <Screen
      footer={
        formState.isDirty && (
          <Button label="Save name" onPress={submitForm} isLoading={updateAccount.isPending} />
        )
      }
    >
      <Stack align="center" style={{ paddingVertical: spacing.md }}>
        <Avatar name={displayName} size={88} />
      </Stack>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="This is how you appear in messages and the community."
        autoComplete="name"
        autoCapitalize="words"
      />
      {!isRefusedName(updateAccount.error) && <ErrorBanner error={updateAccount.error} />}
      <RowGroup>
        <EmailRow />
        <ListRow
          icon="globe"
          iconTone="violet"
          title="Time zone"
          subtitle={`${formatTimezoneCity(timezone)}, from your phone`}
        />
        {member?.coach && (
          <ListRow
            leading={<Avatar name={member.coach.displayName} />}
            title={member.coach.displayName}
            subtitle="Your macro coach"
          />
        )}
        {isEnrolledMember && (
          <ListRow
            icon="clipboard"
            title="About you"
            subtitle="Goal, activity, injuries and foods"
            onPress={() => navigation.navigate('EditIntake')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
