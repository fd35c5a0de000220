import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler, Keyboard } from 'react-native';

import { getProblemCode } from '../../api/apiProblem';
import {
  AppText,
  ErrorBanner,
  FadeIn,
  ProgressBar,
  Screen,
  ScreenIntro,
  SegmentedControl,
  SkeletonCards,
  StepButtons,
} from '../../components';
import { useRequestConfirmationCode } from '../../hooks/accounts/useEmailAddress';
import { useSaveIntake } from '../../hooks/onboarding/useOnboarding';
import { useSaveTrainingProfile } from '../../hooks/training/useMemberExercises';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { EmailConfirmation } from '../accounts/email/EmailConfirmation';
import { EMPTY_TRAINING_SETUP } from '../training/exercises/TrainingSetupFields';
import { changeFormUnits, createEmptyIntakeValues, useIntakeForm } from './intakeForm';
import { UNIT_OPTIONS } from './intakeOptions';
import { INTAKE_STEPS } from './intakeSteps';
import { PrivacyNote } from './PrivacyNote';
import { useIntakeConflict } from './useIntakeConflict';
import { useIntakeDraftSync, useStoredIntakeDraft, type IntakeDraft } from './useIntakeDraft';
import { scheduleIntakeResult } from './useIntakeResult';

export function IntakeScreen() {
  const draft = useStoredIntakeDraft();
  if (draft) return <IntakeWizard draft={draft} />;
  return (
    <Screen>
      <SkeletonCards heights={[70, 70, 70, 70]} />
    </Screen>
  );
}

function IntakeWizard({ draft }: { draft: IntakeDraft }) {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const form = useIntakeForm(createEmptyIntakeValues(account.units));
  const units = useWatch({ control: form.control, name: 'units' });
  const conflict = useIntakeConflict(form, undefined);
  const { discardDraft } = useIntakeDraftSync(form, draft, stepIndex);
  const saveIntake = useSaveIntake(discardDraft);
  const saveTrainingProfile = useSaveTrainingProfile();
  // An edit conflict means that another device has submitted the intake. That device's profile is kept.
  const profileError =
    getProblemCode(saveTrainingProfile.error) === 'edit_conflict' ? null : saveTrainingProfile.error;
  const requestCode = useRequestConfirmationCode();
  const [hasOpenedConfirmation, setHasOpenedConfirmation] = useState(false);
  const isConfirmingEmail = hasOpenedConfirmation && account.emailStatus !== 'confirmed';
  const step = INTAKE_STEPS[stepIndex] ?? INTAKE_STEPS[0];
  const isLastStep = stepIndex === INTAKE_STEPS.length - 1;

  const goBack = useCallback(() => {
    if (isConfirmingEmail) setHasOpenedConfirmation(false);
    else setStepIndex(stepIndex - 1);
  }, [isConfirmingEmail, stepIndex]);

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, goBack]),
  );

  async function advanceStep() {
    if (!(await form.trigger(step.fieldNames, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  const submitIntake = form.handleSubmit((answers) => {
    scheduleIntakeResult(account.id);
    const sendIntake = () =>
      saveIntake.mutate(
        { path: { memberId: account.id }, body: { ...answers, version: conflict.base?.version } },
        { onError: conflict.handleSaveError },
      );
    const sendAnswers = () =>
      saveTrainingProfile.mutate(
        { path: { memberId: account.id }, body: form.getValues('trainingSetup') ?? EMPTY_TRAINING_SETUP },
        {
          onSuccess: sendIntake,
          onError: (error) => getProblemCode(error) === 'edit_conflict' && sendIntake(),
        },
      );
    // In parallel, the account in the units response could arrive last and reopen an empty intake.
    if (units === account.units) sendAnswers();
    else updateAccount.mutate({ body: { units } }, { onSuccess: sendAnswers });
  });

  async function finishIntake() {
    if (account.emailStatus === 'confirmed') return submitIntake();
    if (!(await form.trigger(step.fieldNames, { shouldFocus: true }))) return;
    if (account.emailStatus === 'released') return setHasOpenedConfirmation(true);
    // The server sends a code only if the one from the sign-up is no longer valid.
    requestCode.mutate(
      { body: { email: account.email } },
      {
        onSuccess: ({ emailStatus }) =>
          emailStatus === 'confirmed' ? submitIntake() : setHasOpenedConfirmation(true),
      },
    );
  }

  if (isConfirmingEmail) {
    return (
      <EmailConfirmation
        recipient={account.emailStatus === 'released' ? undefined : account.email}
        submitLabel="Confirm and finish"
        onConfirmed={submitIntake}
        onBack={goBack}
      />
    );
  }
  return (
    <Screen
      scrollKey={stepIndex}
      header={
        <>
          <ProgressBar label="Intake progress" progress={(stepIndex + 1) / INTAKE_STEPS.length} height={4} />
          <AppText
            variant="overline"
            tone="primary"
          >{`Step ${stepIndex + 1} of ${INTAKE_STEPS.length}`}</AppText>
        </>
      }
      footer={
        <>
          <ErrorBanner
            error={requestCode.error ?? updateAccount.error ?? profileError ?? saveIntake.error}
            changes={conflict.changes}
          />
          <StepButtons
            label={isLastStep ? 'Finish' : 'Continue'}
            onPress={isLastStep ? finishIntake : advanceStep}
            isLoading={
              requestCode.isPending ||
              updateAccount.isPending ||
              saveTrainingProfile.isPending ||
              saveIntake.isPending
            }
            onBack={stepIndex > 0 ? goBack : undefined}
          />
        </>
      }
    >
      <FadeIn>
        <ScreenIntro title={step.question} message={step.explanation} />
        {step.fieldNames.includes('weight') && (
          <SegmentedControl
            options={UNIT_OPTIONS}
            value={units}
            onChange={(nextUnits) => changeFormUnits(form, nextUnits)}
          />
        )}
        <step.Fields control={form.control} />
        <PrivacyNote />
      </FadeIn>
    </Screen>
  );
}
