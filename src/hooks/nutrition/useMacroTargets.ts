import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getCurrentMacroTargetOptions,
  getTargetSuggestionOptions,
  listMacroTargetsOptions,
  markPregnancyReviewedMutation,
  saveMacroTargetMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useMacroTargets(memberId: string) {
  return useQuery(listMacroTargetsOptions({ path: { memberId } }));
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
