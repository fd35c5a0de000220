import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import type { EditableIntake } from '../../api/generated';
import {
  Button,
  ErrorBanner,
  QueryFallback,
  Screen,
  SectionHeader,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../components';
import { useIntake, useSaveIntake } from '../../hooks/onboarding/useOnboarding';
import { useAccount } from '../../hooks/useAccount';
import { createIntakeValues, useIntakeForm } from './intakeForm';
import { INTAKE_STEPS } from './intakeSteps';
import { PrivacyNote } from './PrivacyNote';
import { useIntakeConflict } from './useIntakeConflict';

export function EditIntakeScreen() {
  const query = useIntake(useAccount().id);
  if (query.data) return <EditIntakeForm intake={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[70, 70, 70, 70, 180]} />} />
    </Screen>
  );
}

function EditIntakeForm({ intake }: { intake: EditableIntake }) {
  const navigation = useNavigation();
  const { id, units, member } = useAccount();
  const saveIntake = useSaveIntake();
  const form = useIntakeForm(createIntakeValues(intake, units));
  const conflict = useIntakeConflict(form, intake);
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  function handleSaved() {
    showToast(member?.coach ? "Saved. We've told your coach." : 'Saved');
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((answers) =>
    saveIntake.mutate(
      { path: { memberId: id }, body: { ...answers, version: conflict.base?.version } },
      { onSuccess: handleSaved, onError: conflict.handleSaveError },
    ),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={saveIntake.error} changes={conflict.changes} />
          <Button
            label="Save changes"
            onPress={submitForm}
            disabled={!isDirty}
            isLoading={saveIntake.isPending}
          />
        </>
      }
    >
      <PrivacyNote />
      {INTAKE_STEPS.filter(({ fieldNames }) => fieldNames.length > 0).map(({ name, Fields }) => (
        <Fragment key={name}>
          <SectionHeader title={name} />
          <Fields control={form.control} />
        </Fragment>
      ))}
    </Screen>
  );
}
