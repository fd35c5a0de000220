import { useMutation, useQuery } from '@tanstack/react-query';

import { listAbsences } from '../../api/generated';
import {
  deleteAbsenceMutation,
  listAbsencesOptions,
  saveAbsenceMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useAbsences() {
  return useQuery(listAbsencesOptions());
}

export async function fetchAbsence(absenceId: string) {
  const { absences } = (await listAbsences({ throwOnError: true })).data;
  const absence = absences.find(({ id }) => id === absenceId);
  if (!absence) throw new Error(`absence ${absenceId} has ended or was deleted`);
  return absence;
}

export function useSaveAbsence() {
  return useMutation({ ...saveAbsenceMutation(), meta: { awaitedOperations: ['listAbsences'] } });
}

export function useDeleteAbsence() {
  return useMutation({ ...deleteAbsenceMutation(), meta: { awaitedOperations: ['listAbsences'] } });
}
