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
import { useEditConflict } from '../../../hooks/useEditConflict';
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
  const { isDirty } = form.formState;
  const { base, setBase, changes, handleSaveError } = useEditConflict({
    record: target,
    fetchLatest: async () => (await fetchCurrentTarget(memberId)).target,
    describeFields: describeTarget,
  });

  useEffect(() => {
    if (isDirty) return;
    setBase(target);
    form.reset(toTargetTexts(initialValues));
  }, [isDirty, target, initialValues, setBase, form]);

  /**
   * Calls `sendSave` with `values` and the edited version, and asks staff to confirm a deficit if the
   * server requires it. Resolves to whether the save succeeded.
   */
  async function submitTarget<Save extends MacroTargetInput | null>(
    values: Save,
    sendSave: (save: Save) => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await sendSave(values && { ...values, version: base?.version });
      return true;
    } catch (error) {
      handleSaveError(error);
      if (!values || getProblemCode(error) !== 'deficit_not_confirmed') return false;
      const isDeficitConfirmed = await confirmDeficit(memberId, values.kcal);
      return isDeficitConfirmed && submitTarget({ ...values, isDeficitConfirmed }, sendSave);
    }
  }

  return { form, isDirty, changes, submitTarget };
}

export type TargetEditor = ReturnType<typeof useTargetEditor>;
