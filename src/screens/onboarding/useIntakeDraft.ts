import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { UnitSystem } from '../../api/generated';
import { useAccount } from '../../hooks/useAccount';
import { loadDraft, saveDraft } from '../../offline/drafts';
import { reportError } from '../../services/errorReporting';
import { changeFormUnits, type IntakeForm, type IntakeValues } from './intakeForm';

const DRAFT_KEY = 'intake';

export interface IntakeDraft {
  stepIndex: number;
  /** The account's units when the draft was stored, to detect a later change in Settings. */
  accountUnits?: UnitSystem;
  values?: IntakeValues;
}

const EMPTY_DRAFT: IntakeDraft = { stepIndex: 0 };

/** A draft that an earlier release stored has `isPregnantOrBreastfeeding` in place of `lifeStage`. */
function parseDraft(text: string): IntakeDraft {
  const draft = JSON.parse(text);
  if (!draft.values) return draft;
  const { isPregnantOrBreastfeeding, ...values } = draft.values;
  const lifeStage = isPregnantOrBreastfeeding ? 'pregnant_or_breastfeeding' : null;
  return { ...draft, values: { lifeStage, ...values } };
}

/** After a failed write, the form still holds the answers, and the next keystroke writes again. */
function writeDraft(accountId: string, text: string): void {
  saveDraft(accountId, DRAFT_KEY, text).catch((error) => reportError('saveIntakeDraft', error));
}

/** The account's unsent intake, or null while it loads. An unreadable draft counts as empty. */
export function useStoredIntakeDraft(): IntakeDraft | null {
  const { id: accountId } = useAccount();
  const [draft, setDraft] = useState<IntakeDraft | null>(null);
  useEffect(() => {
    loadDraft(accountId, DRAFT_KEY)
      .then((text) => setDraft(text ? parseDraft(text) : EMPTY_DRAFT))
      .catch((error) => {
        reportError('loadIntakeDraft', error);
        setDraft(EMPTY_DRAFT);
      });
  }, [accountId]);
  return draft;
}

/** Fills `form` from `draft`, stores every later change, and follows a change of the account's units. */
export function useIntakeDraftSync(form: IntakeForm, draft: IntakeDraft, stepIndex: number) {
  const { id: accountId, units: accountUnits } = useAccount();
  const previousAccountUnits = useRef(draft.accountUnits);

  useLayoutEffect(() => {
    if (draft.values) form.reset(draft.values, { keepDefaultValues: true });
  }, [form, draft]);

  useEffect(() => {
    if (accountUnits !== previousAccountUnits.current) changeFormUnits(form, accountUnits);
    previousAccountUnits.current = accountUnits;
  }, [form, accountUnits]);

  useEffect(() => {
    function storeDraft() {
      const nextDraft: IntakeDraft = { stepIndex, accountUnits, values: form.getValues() };
      writeDraft(accountId, JSON.stringify(nextDraft));
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [form, accountId, accountUnits, stepIndex]);

  return { discardDraft: () => writeDraft(accountId, '') };
}
