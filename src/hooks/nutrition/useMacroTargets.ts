import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  getCurrentMacroTargetOptions,
  getTargetSuggestionOptions,
  listMacroTargetsInfiniteOptions,
  markPregnancyReviewedMutation,
  saveMacroTargetMutation,
} from '../../api/generated/@tanstack/react-query.gen';

const TARGET_PAGE_SIZE = 20;

/** Newest first. */
export function useMacroTargets(memberId: string) {
  return useInfiniteQuery({
    ...listMacroTargetsInfiniteOptions({ path: { memberId }, query: { limit: TARGET_PAGE_SIZE } }),
    // A generated queryFn reads an object as request overrides, and a string as the cursor.
    initialPageParam: { path: { memberId } },
    getNextPageParam: (targets) => targets[TARGET_PAGE_SIZE - 1]?.effectiveFrom,
    select: ({ pages }) => pages.flat(),
  });
}

export function useCurrentMacroTarget(memberId: string) {
  return useQuery(getCurrentMacroTargetOptions({ path: { memberId } }));
}

/** Runs only when `refetch` is called. */
export function useTargetSuggestion(memberId: string) {
  return useQuery({ ...getTargetSuggestionOptions({ path: { memberId } }), enabled: false });
}

export function useSaveMacroTarget() {
  return useMutation({
    ...saveMacroTargetMutation(),
    meta: { awaitedOperations: ['getMemberOverview', 'getCurrentMacroTarget'] },
  });
}

export function useMarkPregnancyReviewed() {
  return useMutation({
    ...markPregnancyReviewedMutation(),
    meta: { awaitedOperations: ['getMemberOverview'] },
  });
}
