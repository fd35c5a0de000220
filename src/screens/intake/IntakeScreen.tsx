import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import type { UnitSystem } from '../../api/generated';
import {
  AppText,
  Button,
  ErrorBanner,
  FadeIn,
  ProgressBar,
  Row,
  Screen,
  ScreenIntro,
  SegmentedControl,
} from '../../components';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useSaveIntake } from '../../hooks/useOnboarding';
import { convertMeasurements, useIntakeForm } from './intakeForm';
import { UNIT_OPTIONS } from './intakeOptions';
import { INTAKE_STEPS } from './intakeSteps';
import { PrivacyNote } from './PrivacyNote';
import { scheduleIntakeResult } from './useIntakeResult';

export function IntakeScreen() {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const saveIntake = useSaveIntake();
  const [units, setUnits] = useState(account.units);
  const [stepIndex, setStepIndex] = useState(0);
  const form = useIntakeForm(units);
  const step = INTAKE_STEPS[stepIndex] ?? INTAKE_STEPS[0];
  const isLastStep = stepIndex === INTAKE_STEPS.length - 1;

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  function changeUnits(nextUnits: UnitSystem) {
    convertMeasurements(form, units, nextUnits);
    setUnits(nextUnits);
  }

  async function advanceStep() {
    if (!(await form.trigger(step.fieldNames, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  const submitIntake = form.handleSubmit((body) => {
    scheduleIntakeResult(account.id);
    const sendIntake = () => saveIntake.mutate({ path: { memberId: account.id }, body });
    // In parallel, the account in the units response could arrive last and reopen an empty intake.
    if (units === account.units) sendIntake();
    else updateAccount.mutate({ body: { units } }, { onSuccess: sendIntake });
  });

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
          <ErrorBanner error={updateAccount.error ?? saveIntake.error} />
          <Row>
            {stepIndex > 0 && (
              <Button
                label="Back"
                variant="secondary"
                onPress={() => setStepIndex(stepIndex - 1)}
                style={styles.back}
              />
            )}
            <Button
              label={isLastStep ? 'Finish' : 'Continue'}
              onPress={isLastStep ? submitIntake : advanceStep}
              isLoading={updateAccount.isPending || saveIntake.isPending}
              style={styles.next}
            />
          </Row>
        </>
      }
    >
      <FadeIn>
        <ScreenIntro title={step.question} message={step.explanation} />
        {step.fieldNames.includes('weight') && (
          <SegmentedControl options={UNIT_OPTIONS} value={units} onChange={changeUnits} />
        )}
        <step.Fields control={form.control} units={units} />
        <PrivacyNote />
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({ back: { flex: 1 }, next: { flex: 2 } });
