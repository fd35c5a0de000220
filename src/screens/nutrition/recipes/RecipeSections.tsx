import { useController, useFieldArray, useWatch } from 'react-hook-form';

import { zRecipeInput } from '../../../api/generated/zod.gen';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  Chip,
  FormChipsField,
  FormSwitchRow,
  FormTextField,
  IconButton,
  LabeledField,
  ListRow,
  Row,
  Stepper,
} from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { getNumberRange } from '../../../utils/numbers';
import { KcalSummary } from '../shared/KcalSummary';
import { computeMacros, formatKeepsDays, type RecipeForm } from './recipeForm';
import { CONTAINS_OPTIONS, listIngredientTags, listTagLabels } from './recipeTags';

export function RecipeMacrosCard({ form: { control } }: { form: RecipeForm }) {
  const [ingredients, yieldServings] = useWatch({ control, name: ['ingredients', 'yieldServings'] });
  return (
    <Card>
      <CardHeader title="Macros per serving" subtitle="Added up from the ingredients" />
      <KcalSummary macros={computeMacros(ingredients, yieldServings)} />
    </Card>
  );
}

export function LeftoversCard({ form: { control } }: { form: RecipeForm }) {
  const { field } = useController({ control, name: 'keepsDays' });
  return (
    <Card>
      <CardHeader
        title="Leftovers"
        subtitle="Plans cook extra of a dish that keeps. Allow 1 day with rice, and 2 with fish."
      />
      <ListRow
        title="In the fridge"
        control={
          <Stepper
            label="days that leftovers keep"
            {...getNumberRange(zRecipeInput.shape.keepsDays.unwrap())}
            value={field.value}
            onChange={field.onChange}
            formatValue={formatKeepsDays}
          />
        }
      />
    </Card>
  );
}

/** `pregnancyRisks` describes the saved recipe. */
export function ContainsCard({
  form: { control },
  pregnancyRisks,
}: {
  form: RecipeForm;
  pregnancyRisks: string[];
}) {
  const [ingredients, additionalTags] = useWatch({ control, name: ['ingredients', 'exclusionTags'] });
  const ingredientTags = listIngredientTags(ingredients);
  const additionalOptions = CONTAINS_OPTIONS.filter(
    ({ value }) => additionalTags.includes(value) || !ingredientTags.includes(value),
  );
  return (
    <Card>
      <CardHeader title="Contains" subtitle="Members who avoid any of these never get this recipe." />
      {ingredientTags.length > 0 && (
        <LabeledField label="From the ingredients">
          <Row gap="xs" wrap>
            {listTagLabels(ingredientTags).map((label) => (
              <Chip key={label} label={label} tone="amber" />
            ))}
          </Row>
        </LabeledField>
      )}
      <FormChipsField
        control={control}
        name="exclusionTags"
        label="Anything else, such as a garnish"
        options={additionalOptions}
        isMultiple
      />
      {pregnancyRisks.length > 0 && (
        <Banner tone="violet" title="Left out in pregnancy:" message={pregnancyRisks.join('; ')} />
      )}
      <FormSwitchRow
        control={control}
        name="isUnsafeInPregnancy"
        title="Always leave out in pregnancy"
        subtitle="Risky ingredients and raw or runny dishes are found when you save. Use this for anything else."
      />
    </Card>
  );
}

export function StepsCard({ form: { control } }: { form: RecipeForm }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <Card>
      <CardHeader title="Method" />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`steps.${index}.text`}
          label={`Step ${index + 1}`}
          multiline
          maxLength={zRecipeInput.shape.steps.element.maxLength ?? undefined}
          trailing={
            <IconButton
              icon="close"
              label={`Remove step ${index + 1}`}
              variant="plain"
              tone="muted"
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < LIMITS.MAX_RECIPE_STEP_COUNT && (
        <Button
          label="Add step"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append({ text: '' })}
        />
      )}
    </Card>
  );
}
