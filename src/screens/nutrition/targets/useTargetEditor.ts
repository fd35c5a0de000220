import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { getProblemCode } from '../../../api/apiProblem';
import {
  getCurrentMacroTarget,
  type MacroTarget,
  type MacroTargetInput,
  type TargetValues,
} from '../../../api/generated';
import { requestConfirmation } from '../../../components';
import { useSaveMacroTarget } from '../../../hooks/nutrition/useMacroTargets';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { reportError } from '../../../services/errorReporting';
import { formatMacros } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';
import { targetSchema, toTargetTexts } from './targetForm';

async function fetchCurrentTarget(memberId: string) {
  return (await getCurrentMacroTarget({ path: { memberId } })).data;
}

function describeTarget(target: MacroTarget | null) {
  return { 'Daily targets': target ? `${formatNumber(target.kcal)} kcal · ${formatMacros(target)}` : '' };
}

async function confirmDeficit(memberId: string, kcal: number): Promise<boolean> {
  const minimumKcal = (
    await fetchCurrentTarget(memberId).catch((error) => reportError('fetchCurrentTarget', error))
  )?.pregnancyMinimumKcal;
  const maintenance = minimumKcal ? `her maintenance of ${formatNumber(minimumKcal)}` : 'her maintenance';
  return requestConfirmation({
    title: 'Set a calorie deficit?',
    message: `She's pregnant or breastfeeding, and ${formatNumber(kcal)} kcal is under ${maintenance}. Go ahead only if her doctor or midwife agrees.`,
    confirmLabel: 'Set the deficit',
    cancelLabel: 'Go back',
    isDestructive: true,
  });
}

/** Asks staff to confirm a deficit if the server requires it. Resolves to whether the save succeeded. */
async function submitWithDeficitCheck<Save extends MacroTargetInput | null>(
  memberId: string,
  values: Save,
  sendSave: (save: Save) => Promise<unknown>,
): Promise<boolean> {
  try {
    await sendSave(values);
    return true;
  } catch (error) {
    if (!values || getProblemCode(error) !== 'deficit_not_confirmed') return false;
    const isDeficitConfirmed = await confirmDeficit(memberId, values.kcal);
    return (
      isDeficitConfirmed && submitWithDeficitCheck(memberId, { ...values, isDeficitConfirmed }, sendSave)
    );
  }
}

/**
 * A form that edits `target`. Until it is edited, it follows `target` and shows `initialValues`.
 * The four fields must add up, so a conflict keeps all of them as typed.
 */
export function useTargetEditor(
  memberId: string,
  target: MacroTarget | null,
  initialValues: TargetValues | null = target,
) {
  const form = useForm({ resolver: zodResolver(targetSchema), defaultValues: toTargetTexts(initialValues) });
  const targetMutation = useSaveMacroTarget();
  const targetSave = useVersionedSave({
    record: target,
    sendSave: (input: MacroTargetInput, stored) =>
      targetMutation.mutateAsync({ path: { memberId }, body: { ...input, version: stored?.version } }),
    fetchLatest: async () => (await fetchCurrentTarget(memberId)).target,
    describeFields: describeTarget,
  });
  const { base, setBase, changes, handleSaveError, mutateAsync, reset, error, isPending } = targetSave;
  const isDirty = form.formState.isDirty || targetSave.hasUnconfirmedSave;

  useEffect(() => {
    if (isDirty) return;
    reset();
    setBase(target);
    form.reset(toTargetTexts(initialValues));
  }, [isDirty, target, initialValues, reset, setBase, form]);

  function discardEdits() {
    form.reset();
    targetSave.discardUnconfirmedSave();
  }

  const saveTarget = (values: MacroTargetInput) => submitWithDeficitCheck(memberId, values, mutateAsync);

  /** Like `saveTarget`, for a request that carries `values` and the edited version among other fields. */
  function submitTarget<Save extends MacroTargetInput | null>(
    values: Save,
    sendSave: (save: Save) => Promise<unknown>,
  ): Promise<boolean> {
    return submitWithDeficitCheck(memberId, values, (save) =>
      sendSave(save && { ...save, version: base?.version }).catch((saveError) => {
        handleSaveError(saveError);
        throw saveError;
      }),
    );
  }

  return { form, isDirty, changes, error, isPending, discardEdits, saveTarget, submitTarget };
}

export type TargetEditor = ReturnType<typeof useTargetEditor>;
