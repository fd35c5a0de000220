import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormNumberField, Row } from '../../../components';
import type { Macros } from '../../../utils/macros';
import { createOptionalNumberSchema, formatNumberInput } from '../../../utils/numbers';

export type MacroTexts = Record<keyof Macros, string>;

const MACRO_LABELS = { proteinG: 'Protein', carbsG: 'Carbs', fatG: 'Fat' };

/** The form schemas of the three fields. A blank field means 0 g. */
export function createMacroSchemas(maxGrams: number) {
  const schema = createOptionalNumberSchema({ min: 0, max: maxGrams }).transform((grams) => grams ?? 0);
  return { proteinG: schema, carbsG: schema, fatG: schema };
}

export function formatMacroTexts(macros?: Macros | null): MacroTexts {
  return {
    proteinG: formatNumberInput(macros?.proteinG),
    carbsG: formatNumberInput(macros?.carbsG),
    fatG: formatNumberInput(macros?.fatG),
  };
}

/** The macros typed so far. An invalid field counts as 0 g. */
export function parseMacroTexts(texts: MacroTexts, schemas: ReturnType<typeof createMacroSchemas>): Macros {
  const parseField = (key: keyof Macros) => schemas[key].safeParse(texts[key]).data ?? 0;
  return { proteinG: parseField('proteinG'), carbsG: parseField('carbsG'), fatG: parseField('fatG') };
}

export function MacroFields<Values extends FieldValues & MacroTexts, Output>({
  control,
  onChangeText,
}: {
  control: Control<Values, unknown, Output>;
  onChangeText?: () => void;
}) {
  return (
    <Row align="flex-start">
      {Object.entries(MACRO_LABELS).map(([name, label]) => (
        <FormNumberField
          key={name}
          control={control}
          name={name as FieldPath<Values>}
          label={label}
          suffix="g"
          onChangeText={onChangeText}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
