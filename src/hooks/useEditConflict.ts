import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getProblemCode } from '../api/apiProblem';
import { listFieldChanges, type FieldChange, type FieldTexts } from '../utils/fieldChanges';

export interface EditConflictOptions<Stored> {
  /** The record that the editor opened with; undefined when the editor creates one. */
  record: Stored | undefined;
  fetchLatest: () => Promise<Stored>;
  describeFields: (record: Stored) => FieldTexts;
  /** Applies `latest` to what the user has not edited. A form calls `rebaseForm`. */
  onRebase?: (latest: Stored) => void;
}

/**
 * Tracks the record that an editor's next save is based on. Send `base.version` with the save, pass
 * `handleSaveError` as its `onError`, and pass `changes` to `ErrorBanner`. A form that can create its record
 * uses it through `useVersionedSave`.
 */
export function useEditConflict<Stored>({
  record,
  fetchLatest,
  describeFields,
  onRebase,
}: EditConflictOptions<Stored>) {
  const [base, setBase] = useState(record);
  const [changes, setChanges] = useState<FieldChange[]>([]);
  const rebase = useMutation({
    mutationFn: fetchLatest,
    meta: { skipsInvalidation: true },
    onSuccess(latest) {
      setChanges(listFieldChanges(base && describeFields(base), describeFields(latest)));
      setBase(latest);
      onRebase?.(latest);
    },
  });

  function handleSaveError(error: unknown) {
    setChanges([]);
    if (getProblemCode(error) === 'edit_conflict') rebase.mutate();
  }

  return { base, setBase, reloadBase: rebase.mutate, changes, handleSaveError };
}

/** Makes `latestValues` the form's defaults. Each top-level field that the user edited keeps its value. */
export function rebaseForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  latestValues: Values,
): void {
  const editedEntries = Object.entries(form.getValues()).filter(
    ([name, value]) => !isEqual(value, form.formState.defaultValues?.[name]),
  );
  form.reset(latestValues);
  form.reset({ ...latestValues, ...Object.fromEntries(editedEntries) }, { keepDefaultValues: true });
}
