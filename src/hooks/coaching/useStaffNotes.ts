import { useMutation } from '@tanstack/react-query';

import {
  createStaffNoteMutation,
  deleteStaffNoteMutation,
  listStaffNotesInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export function useStaffNotes(memberId: string) {
  return usePagedQuery(listStaffNotesInfiniteOptions({ path: { memberId } }));
}

export function useCreateStaffNote() {
  return useMutation({ ...createStaffNoteMutation(), meta: { awaitedOperations: ['listStaffNotes'] } });
}

export function useDeleteStaffNote() {
  return useMutation({ ...deleteStaffNoteMutation(), meta: { awaitedOperations: ['listStaffNotes'] } });
}
