import { useState } from 'react';

import { getProblemCode } from '../api/apiProblem';

/** True from a `not_found` response until the query has data again. `error` alone resets during each refetch. */
export function useIsGone({ data, error }: { data: unknown; error: unknown }): boolean {
  const [wasGone, setWasGone] = useState(false);
  const isGone = data === undefined && (wasGone || getProblemCode(error) === 'not_found');
  if (isGone !== wasGone) setWasGone(isGone);
  return isGone;
}
