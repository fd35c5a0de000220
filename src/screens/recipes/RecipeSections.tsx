import { useController, useFieldArray, useWatch } from 'react-hook-form';

import {
  AppText,
  Button,
  Card,
  CardHeader,
  FieldMessage,
  FormTextField,
  IconButton,
  SwitchRow,
} from '../../components';
import { KcalSummary } from '../foodLog/KcalSummary';
import { MacroFields } from '../foodLog/MacroFields';
import { computeMacros, getCurrentMacros, MAX_STEP_COUNT, type RecipeForm } from './recipeForm';

export function RecipeMacrosCard({ form: { control } }: { form: RecipeForm }) {
  const { field, fieldState } = useController({ control, name: 'hasTypedMacros' });
  const [ingredients, proteinG, carbsG, fatG] = useWatch({
    control,
    name: ['ingredients', 'proteinG', 'carbsG', 'fatG'],
  });
  const isComputable = computeMacros(ingredients) !== null;

  return (
    <Card>
      <CardHeader title="Macros per serving" />
      <KcalSummary
        macros={getCurrentMacros({ ingredients, hasTypedMacros: field.value, proteinG, carbsG, fatG })}
      />
      {isComputable ? (
        <SwitchRow
          title="Type them myself"
          subtitle="Otherwise they add up from the ingredients."
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <AppText variant="caption" tone="muted">
          An ingredient has no nutrition data, so type the macros of the whole serving.
        </AppText>
      )}
      {(field.value || !isComputable) && <MacroFields control={control} />}
      <FieldMessage error={fieldState.error?.message} />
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
          maxLength={600}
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
      {fields.length < MAX_STEP_COUNT && (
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
