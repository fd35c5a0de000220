import type { ExclusionTag } from '../../../api/generated';
import { AppText, LabeledField, MultiChipGroup, type Option } from '../../../components';
import { CONTAINS_OPTIONS } from './recipeTags';

const LABEL = 'Does it contain any of these?';
const NONE = 'none';

type Answer = ExclusionTag | typeof NONE;

const OPTIONS: Option<Answer>[] = [...CONTAINS_OPTIONS, { value: NONE, label: 'None of these' }];

export function IngredientTagsField({
  tags,
  onChange,
  hasSuggestion,
  error,
}: {
  /** Undefined while unanswered. */
  tags: ExclusionTag[] | undefined;
  onChange: (tags: ExclusionTag[] | undefined) => void;
  hasSuggestion: boolean;
  error?: string;
}) {
  function handleChange(answers: Answer[]) {
    if (answers.length === 0) onChange(undefined);
    else onChange(answers.at(-1) === NONE ? [] : answers.filter((answer) => answer !== NONE));
  }

  return (
    <LabeledField label={LABEL} error={error}>
      {hasSuggestion && (
        <AppText variant="caption" tone="amber">
          Suggested for this food. Check it against the label.
        </AppText>
      )}
      <MultiChipGroup
        label={LABEL}
        options={OPTIONS}
        values={tags?.length === 0 ? [NONE] : (tags ?? [])}
        onChange={handleChange}
      />
    </LabeledField>
  );
}
