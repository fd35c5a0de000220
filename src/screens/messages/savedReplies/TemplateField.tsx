import { useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { zSavedReplyInput } from '../../../api/generated/zod.gen';
import { Button, FormTextField, Row, Stack } from '../../../components';
import { findUnknownPlaceholder, NAME_PLACEHOLDER } from '../../../utils/names';
import { formatNumber } from '../../../utils/numbers';

const MAX_TEMPLATE_LENGTH = zSavedReplyInput.shape.body.maxLength ?? Infinity;

export const templateSchema = z
  .string()
  .trim()
  .min(1, 'Write your message first.')
  .max(MAX_TEMPLATE_LENGTH, `Keep it to ${formatNumber(MAX_TEMPLATE_LENGTH)} characters.`)
  .superRefine((template, context) => {
    const placeholder = findUnknownPlaceholder(template);
    if (placeholder)
      context.addIssue(`${placeholder} won't be filled in. Use ${NAME_PLACEHOLDER} for her first name.`);
  });

interface TemplateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Further buttons, beside the one that inserts the placeholder. */
  children?: ReactNode;
}

/** A message field with a button that inserts the first name's placeholder at the cursor. */
export function TemplateField<Values extends FieldValues>({
  control,
  name,
  children,
}: TemplateFieldProps<Values>) {
  const { field } = useController({ control, name });
  const cursorIndexRef = useRef<number>(undefined);

  function insertPlaceholder(): void {
    const text: string = field.value;
    const index = cursorIndexRef.current ?? text.length;
    field.onChange(text.slice(0, index) + NAME_PLACEHOLDER + text.slice(index));
  }

  return (
    <Stack gap="xs">
      <FormTextField
        control={control}
        name={name}
        label="Message"
        placeholder={`Hi ${NAME_PLACEHOLDER}, …`}
        hint={`${NAME_PLACEHOLDER} becomes her first name.`}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <Row gap="xs" wrap>
        <Button variant="secondary" size="small" icon="add" label="First name" onPress={insertPlaceholder} />
        {children}
      </Row>
    </Stack>
  );
}
