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
import { displayNameSchema } from '../welcome/credentialSchemas';

const profileSchema = z.object({ displayName: displayNameSchema });

export function ProfileScreen() {
  const navigation = useNavigation();
  const { displayName, email, timezone, member } = useAccount();
  const isEnrolledMember = useIsEnrolledMember();
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName },
  });
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((body) =>
    updateAccount.mutate(
      { body },
      {
        onSuccess() {
          reset(body);
          showToast('Name saved');
        },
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
      <ErrorBanner error={updateAccount.error} />
      <RowGroup>
        <ListRow icon="mail" iconTone="blue" title="Email" subtitle={email} />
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
