import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type {
  ExerciseAdjustment,
  ExerciseAdjustmentInput,
  MemberCatalog,
  PersonalizedExercise,
} from '../../../api/generated';
import { zExerciseAdjustmentInput } from '../../../api/generated/zod.gen';
import {
  Button,
  ErrorBanner,
  FormNumberField,
  FormTextField,
  SheetFooter,
  showToast,
} from '../../../components';
import {
  fetchMemberCatalog,
  useResolvePainReports,
  useSaveExerciseAdjustment,
} from '../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../hooks/useAccount';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { findCatalogExercise } from '../../../utils/memberExercises';
import { getNumberRange } from '../../../utils/numbers';
import {
  createQuantitySchema,
  formatLoad,
  getUnitLabel,
  roundLoad,
  type UnitSystem,
} from '../../../utils/units';
import { LOAD_TYPE_LABELS } from '../shared/exerciseLabels';
import { SubstituteField } from './SubstituteField';

const fields = zExerciseAdjustmentInput.shape;
const EMPTY_ADJUSTMENT: ExerciseAdjustmentInput = {
  substituteId: null,
  loadKg: null,
  cue: '',
  acceptedConflicts: [],
};

function createFormSchema(units: UnitSystem) {
  const loadSchema = createQuantitySchema('weight', units, getNumberRange(fields.loadKg.unwrap()));
  return z.object({
    chosenId: z.string(),
    load: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(loadSchema.nullable()),
    cue: fields.cue,
  });
}

interface AdjustmentFormProps {
  memberId: string;
  catalog: MemberCatalog;
  exercise: PersonalizedExercise;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

/** Saving also resolves the pain reports of `exercise` that the screen shows. */
export function AdjustmentForm({ memberId, catalog, exercise, onDirtyChange, onSaved }: AdjustmentFormProps) {
  const { units } = useAccount();
  const findAdjustment = ({ adjustments }: MemberCatalog) =>
    adjustments.find(({ exerciseId }) => exerciseId === exercise.id);
  // A replacement for pregnancy stays selected, so that adding a cue does not undo it.
  const defaultId = (exercise.performed.reason === 'pregnancy' && exercise.performed.exerciseId) || undefined;
  const toFormValues = (adjustment: ExerciseAdjustment | undefined) => ({
    chosenId: defaultId ?? adjustment?.substituteId ?? exercise.id,
    load: adjustment?.loadKg && !defaultId ? String(roundLoad(adjustment.loadKg, units)) : '',
    cue: (!defaultId && adjustment?.cue) || '',
  });
  const form = useForm({
    resolver: zodResolver(createFormSchema(units)),
    defaultValues: toFormValues(findAdjustment(catalog)),
  });
  const { control, formState, handleSubmit, setValue } = form;
  const chosen = findCatalogExercise(catalog, useWatch({ control, name: 'chosenId' })) ?? exercise;
  const reportIds = catalog.painReports
    .filter(({ exerciseId }) => exerciseId === exercise.id)
    .map(({ id }) => id);
  const adjustmentMutation = useSaveExerciseAdjustment();
  const resolveReports = useResolvePainReports(memberId);
  const save = useVersionedSave({
    record: findAdjustment(catalog),
    sendSave: (input: ExerciseAdjustmentInput, base) =>
      adjustmentMutation.mutateAsync({
        path: { memberId, exerciseId: exercise.id },
        body: { ...input, version: base?.version },
      }),
    fetchLatest: async () => findAdjustment(await fetchMemberCatalog(memberId)),
    describeFields: (adjustment) => ({
      Exercise: findCatalogExercise(catalog, adjustment?.substituteId ?? exercise.id)?.name ?? '',
      Weight: adjustment?.loadKg ? formatLoad(adjustment.loadKg, units) : '',
      Cue: adjustment?.cue ?? '',
    }),
    onRebase: (latest) => rebaseForm(form, toFormValues(latest)),
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  function finishSave(message: string) {
    onSaved();
    showToast(message);
  }

  const saveAdjustment = handleSubmit(({ load, cue }) => {
    const isKept = chosen.id === exercise.id;
    const confirmSave = () =>
      finishSave(isKept ? 'Saved for every workout' : `${chosen.name} replaces it in every workout`);
    const resolveAndConfirm = () => resolveReports.mutate(reportIds, { onSuccess: confirmSave });
    save.mutate(
      { substituteId: isKept ? null : chosen.id, loadKg: load, cue, acceptedConflicts: chosen.conflicts },
      { onSuccess: reportIds.length > 0 ? resolveAndConfirm : confirmSave },
    );
  });

  /** A load belongs to the exercise that it was entered for. */
  function chooseExercise(exerciseId: string) {
    if (exerciseId === chosen.id) return;
    setValue('chosenId', exerciseId, { shouldDirty: true });
    setValue('load', '', { shouldDirty: true, shouldValidate: true });
  }

  const isSaving = save.isPending || resolveReports.isPending;
  return (
    <>
      <SubstituteField catalog={catalog} exercise={exercise} value={chosen.id} onChange={chooseExercise} />
      {chosen.loadType !== 'none' && (
        <FormNumberField
          control={control}
          name="load"
          label={`${LOAD_TYPE_LABELS[chosen.loadType]} (optional)`}
          suffix={getUnitLabel('weight', units)}
          hint="It stays at this until you change it. Leave it empty to let her progress."
        />
      )}
      <FormTextField
        control={control}
        name="cue"
        label="Your cue for her (optional)"
        maxLength={fields.cue.maxLength ?? undefined}
      />
      {save.base && (
        <Button
          label="Remove this adjustment"
          variant="text"
          tone="error"
          disabled={isSaving}
          onPress={() => save.mutate(EMPTY_ADJUSTMENT, { onSuccess: () => finishSave('Adjustment removed') })}
        />
      )}
      <SheetFooter>
        <ErrorBanner error={save.error ?? resolveReports.error} changes={save.changes} />
        <Button
          label={reportIds.length > 0 ? 'Save and resolve' : 'Save'}
          isLoading={isSaving}
          onPress={saveAdjustment}
        />
      </SheetFooter>
    </>
  );
}
