import { useMutation, useQuery } from '@tanstack/react-query';

import { createCohort, updateCohort, type CohortUpdate } from '../../api/generated';
import { getCohortOptionsOptions } from '../../api/generated/@tanstack/react-query.gen';

export function useCohortOptions() {
  return useQuery({ ...getCohortOptionsOptions(), staleTime: 0 });
}

/** Updates the cohort when `version` is given, and otherwise creates it. */
export function useSaveCohort(cohortId: string) {
  return useMutation({
    async mutationFn({ version, ...fields }: CohortUpdate) {
      if (version) await updateCohort({ path: { cohortId }, body: { ...fields, version } });
      else await createCohort({ body: { ...fields, id: cohortId } });
    },
  });
}
