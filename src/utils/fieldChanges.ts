/** The display text of each field of a record, keyed by the field's label. */
export type FieldTexts = Record<string, string>;

export interface FieldChange {
  label: string;
  /** The field's latest text; empty when the field was cleared. */
  text: string;
}

export function listFieldChanges(previous: FieldTexts = {}, latest: FieldTexts): FieldChange[] {
  return Object.keys({ ...latest, ...previous })
    .map((label) => ({ label, text: latest[label] ?? '' }))
    .filter(({ label, text }) => text !== (previous[label] ?? ''));
}
