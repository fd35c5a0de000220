import { z } from 'zod';

import { zSignUpBody } from '../../../api/generated/zod.gen';

const { email, password, displayName } = zSignUpBody.shape;

export const NEW_PASSWORD_HINT = `Use at least ${password.minLength} characters.`;

/** Applies the rules of a generated `schema`, and reports any violation as `message`. */
function createTextSchema(schema: z.ZodType, message: string) {
  return z.string().refine((text) => schema.safeParse(text).success, message);
}

export const emailSchema = z
  .string()
  .trim()
  .pipe(createTextSchema(email, 'Enter an email like name@example.com.'));

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .max(password.maxLength ?? Infinity, `Use at most ${password.maxLength} characters.`)
  .pipe(createTextSchema(password, NEW_PASSWORD_HINT));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .pipe(createTextSchema(displayName, `Use at most ${displayName.maxLength} characters.`));

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
