import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  draftWeeklyPlans,
  publishWeeklyPlans,
  type WeeklyPlan,
  type WeeklyPublicationResult,
} from '../../api/generated';
import { listWeeklyPlansOptions } from '../../api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../utils/limits';

/** Without `coachId`, the server chooses the coach. */
export function useWeeklyPlans(coachId?: string) {
  return useQuery(listWeeklyPlansOptions({ query: { coachId } }));
}

function splitIntoBatches(plans: WeeklyPlan[]): WeeklyPlan[][] {
  const size = LIMITS.MAX_WEEKLY_PLAN_BATCH_SIZE;
  return Array.from({ length: Math.ceil(plans.length / size) }, (_, index) =>
    plans.slice(index * size, (index + 1) * size),
  );
}

/** Resolves to the number of members for whom a week was drafted. */
export function useDraftWeeklyPlans() {
  return useMutation({
    async mutationFn(plans: WeeklyPlan[]) {
      let draftedCount = 0;
      for (const batch of splitIntoBatches(plans)) {
        const memberIds = batch.map(({ member }) => member.id);
        const { data } = await draftWeeklyPlans({ body: { memberIds }, throwOnError: true });
        draftedCount += data.draftedMemberIds.length;
      }
      return draftedCount;
    },
    meta: { awaitedOperations: ['listWeeklyPlans'] },
  });
}

/** `results` holds the outcomes that have arrived, so it is partial while pending and after an error. */
export function usePublishWeeklyPlans() {
  const [results, setResults] = useState<WeeklyPublicationResult[]>([]);
  const mutation = useMutation({
    async mutationFn(plans: WeeklyPlan[]) {
      setResults([]);
      for (const batch of splitIntoBatches(plans)) {
        const body = { plans: batch.map(({ member, version }) => ({ memberId: member.id, version })) };
        const { data } = await publishWeeklyPlans({ body, throwOnError: true });
        setResults((previousResults) => [...previousResults, ...data]);
      }
    },
    meta: { awaitedOperations: ['listWeeklyPlans'] },
  });
  return { ...mutation, results };
}
