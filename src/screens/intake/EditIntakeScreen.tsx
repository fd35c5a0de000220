import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import type { Intake } from '../../api/generated';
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
import { useAccount } from '../../hooks/useAccount';
import { useIntake, useSaveIntake } from '../../hooks/useOnboarding';
import { useIntakeForm } from './intakeForm';
import { INTAKE_STEPS } from './intakeSteps';
import { PrivacyNote } from './PrivacyNote';

export function EditIntakeScreen() {
  const query = useIntake(useAccount().id);
  if (query.data) return <EditIntakeForm intake={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[70, 70, 70, 70, 180]} />} />
    </Screen>
  );
}

function EditIntakeForm({ intake }: { intake: Intake }) {
  const navigation = useNavigation();
  const { id, units, member } = useAccount();
  const saveIntake = useSaveIntake();
  const { control, handleSubmit, formState } = useIntakeForm(units, intake);
  const { isDirty, dirtyFields } = formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  function handleSaved() {
    showToast(member?.coach ? "Saved. We've told your coach." : 'Saved');
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((answers) => {
    // The fields show rounded values, which must not replace stored values that she did not edit.
    const isHeightEdited = Object.values(dirtyFields.height ?? {}).includes(true);
    const heightCm = isHeightEdited ? answers.heightCm : intake.heightCm;
    const startWeightKg = dirtyFields.weight ? answers.startWeightKg : intake.startWeightKg;
    saveIntake.mutate(
      { path: { memberId: id }, body: { ...answers, heightCm, startWeightKg } },
      { onSuccess: handleSaved },
    );
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={saveIntake.error} />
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
      {INTAKE_STEPS.map(({ name, Fields }) => (
        <Fragment key={name}>
          <SectionHeader title={name} />
          <Fields control={control} units={units} />
        </Fragment>
      ))}
    </Screen>
  );
}
