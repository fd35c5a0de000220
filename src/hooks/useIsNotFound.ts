import { useState } from 'react';

import { getProblemCode } from '../api/apiProblem';

/** True from a `not_found` response until the query has data again. `error` alone resets during each refetch. */
export function useIsNotFound({ data, error }: { data: unknown; error: unknown }): boolean {
  const [wasNotFound, setWasNotFound] = useState(false);
  const isNotFound = data === undefined && (wasNotFound || getProblemCode(error) === 'not_found');
  if (isNotFound !== wasNotFound) setWasNotFound(isNotFound);
  return isNotFound;
}
