import { toApiProblem } from '../../../api/apiProblem';

export const REFUSED_NAME_ERROR = { message: "That name can't be used. Enter the name that you go by." };

/** The server alone checks for invisible and reserved names. */
export function isRefusedName(error: unknown): boolean {
  const problem = toApiProblem(error);
  return problem.kind === 'refused' && (problem.fieldErrors ?? []).some(({ path }) => path === 'displayName');
}
