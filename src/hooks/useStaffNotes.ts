import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createStaffNoteMutation,
  deleteStaffNoteMutation,
  listStaffNotesInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useStaffNotes(memberId: string) {
  return usePagedQuery(listStaffNotesInfiniteOptions({ path: { memberId } }));
}

export function useCreateStaffNote() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createStaffNoteMutation(),
    onSuccess: () => invalidateOperations(queryClient, ['listStaffNotes']),
  });
}

export function useDeleteStaffNote() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteStaffNoteMutation(),
    onSuccess: () => invalidateOperations(queryClient, ['listStaffNotes']),
  });
}
