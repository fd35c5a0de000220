import { get, useFormState, useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Banner, FormNumberField, useRevealedErrorRef } from '../../../components';
import { KcalSummary } from '../shared/KcalSummary';
import { MacroFields, parseMacroTexts, type MacroTexts } from '../shared/MacroFields';
import { MACRO_SCHEMAS } from './foodSchema';

interface NutrientFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Validates every field again, since the rules on macros span several. */
  onRevalidate: () => void;
}

/** The macro and fiber fields, with the calories that they add up to. */
export function NutrientFields<Values extends FieldValues & MacroTexts & { fiberG: string }, Output>({
  control,
  onRevalidate,
}: NutrientFieldsProps<Values, Output>) {
  const { errors, isSubmitted } = useFormState({ control });
  const texts = useWatch({ control }) as MacroTexts;
  const macrosMessage: string | undefined = get(errors, 'macros.message');
  const errorRef = useRevealedErrorRef(macrosMessage);
  return (
    <>
      <MacroFields control={control} onChangeText={isSubmitted ? () => onRevalidate() : undefined} />
      <FormNumberField
        control={control}
        name={'fiberG' as FieldPath<Values>}
        label="Fiber (optional)"
        suffix="g"
      />
      {macrosMessage && (
        <View ref={errorRef}>
          <Banner tone="error" message={macrosMessage} />
        </View>
      )}
      <KcalSummary macros={parseMacroTexts(texts, MACRO_SCHEMAS)} />
    </>
  );
}
