import { getProblemCode } from '../../../api/apiProblem';

export const INCORRECT_PASSWORD_ERROR = { message: "That isn't your current password." };

export function isIncorrectPassword(error: unknown): boolean {
  return getProblemCode(error) === 'invalid_credentials';
}
