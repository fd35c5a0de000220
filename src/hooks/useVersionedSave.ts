import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';

import { getProblemCode, toApiProblem } from '../api/apiProblem';
import { useEditConflict, type EditConflictOptions } from './useEditConflict';

interface VersionedSaveOptions<Stored, Input, Result> extends EditConflictOptions<Stored> {
  /** Saves `input` with the version of `base`. If that is stale, it must succeed only as a repeat. */
  sendSave: (input: Input, base: Stored | undefined) => Promise<Result>;
  /** The fields of `Input` that a second save cannot correct. */
  immutableFields?: (keyof Input)[];
}

const isRefusal = (error: unknown) => toApiProblem(error).kind === 'refused';

/**
 * The save of a form, with `useEditConflict`. A conflict with the form's own earlier attempt is not shown: the
 * save replaces that attempt. While `hasUnconfirmedSave`, the server may hold other values than `base`, so a
 * form must allow a save that equals `base`.
 */
export function useVersionedSave<Stored, Input, Result>({
  sendSave,
  immutableFields = [],
  ...conflictOptions
}: VersionedSaveOptions<Stored, Input, Result>) {
  const conflict = useEditConflict(conflictOptions);
  const { base } = conflict;
  /** The latest accepted input, and the later ones whose response was lost. */
  const earlierInputs = useRef<Input[]>([]);
  const [hasUnconfirmedSave, setHasUnconfirmedSave] = useState(false);

  /** The server decides, since it normalizes fields: with a stale `base`, it accepts only the stored ones. */
  async function isAnyStored(inputs: Input[]): Promise<boolean> {
    for (const input of inputs) {
      try {
        await sendSave(input, base);
        return true;
      } catch (error) {
        if (!isRefusal(error)) throw error;
      }
    }
    return false;
  }

  async function saveInput(input: Input): Promise<Result> {
    try {
      return await sendSave(input, base);
    } catch (error) {
      const replaceableInputs = earlierInputs.current.filter((earlierInput) =>
        immutableFields.every((name) => earlierInput[name] === input[name]),
      );
      if (getProblemCode(error) !== 'edit_conflict' || replaceableInputs.length === 0) throw error;
      // Read before the comparison, so that another user's edit at any later time still conflicts.
      const latest = await conflictOptions.fetchLatest();
      if (!(await isAnyStored(replaceableInputs))) throw error;
      return sendSave(input, latest);
    }
  }

  const mutation = useMutation({
    mutationFn: saveInput,
    // The mutation behind `sendSave` invalidates.
    meta: { skipsInvalidation: true },
    onSuccess(_result, input) {
      earlierInputs.current = [input];
      setHasUnconfirmedSave(false);
    },
    onError(error, input) {
      conflict.handleSaveError(error);
      if (isRefusal(error)) return;
      if (!earlierInputs.current.some((other) => isEqual(other, input))) earlierInputs.current.push(input);
      setHasUnconfirmedSave(true);
    },
  });
  const discardUnconfirmedSave = () => setHasUnconfirmedSave(false);

  return { ...mutation, ...conflict, hasUnconfirmedSave, discardUnconfirmedSave };
}
