import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  applyTemplateToCohort,
  applyTemplateToMember,
  getProgramTemplate,
  previewTemplateForCohort,
  previewTemplateForMember,
  type TemplateApplication,
} from '../api/generated';
import {
  deleteProgramTemplateMutation,
  getProgramTemplateOptions,
  listProgramTemplatesInfiniteOptions,
  saveProgramTemplateMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { useInvalidateSchedule } from './useSchedule';

export interface TemplateTarget {
  kind: 'member' | 'cohort';
  id: string;
  name: string;
}

export function useProgramTemplates() {
  return usePagedQuery(listProgramTemplatesInfiniteOptions());
}

/** Never served from the cache, since a form keeps the values that it starts with. */
export function useEditableTemplate(templateId: string) {
  return useQuery({ ...getProgramTemplateOptions({ path: { templateId } }), gcTime: 0 });
}

export async function fetchProgramTemplate(templateId: string) {
  return (await getProgramTemplate({ path: { templateId }, throwOnError: true })).data;
}

function useInvalidateTemplates() {
  const queryClient = useQueryClient();
  return () => void invalidateOperations(queryClient, ['listProgramTemplates']);
}

export function useSaveProgramTemplate() {
  return useMutation({ ...saveProgramTemplateMutation(), onSuccess: useInvalidateTemplates() });
}

export function useDeleteProgramTemplate() {
  return useMutation({ ...deleteProgramTemplateMutation(), onSuccess: useInvalidateTemplates() });
}

export type TemplateStart = Pick<TemplateApplication, 'templateId' | 'startDate'>;

/** Never served from the cache, since staff decide from it what to overwrite. */
export function useTemplatePreview({ kind, id }: TemplateTarget, query: TemplateStart) {
  return useQuery({
    queryKey: ['templatePreview', kind, id, query],
    queryFn: async () => {
      const { data } = await (kind === 'member'
        ? previewTemplateForMember({ path: { memberId: id }, query })
        : previewTemplateForCohort({ path: { cohortId: id }, query }));
      return data;
    },
    gcTime: 0,
  });
}

export function useApplyTemplate({ kind, id }: TemplateTarget) {
  return useMutation({
    mutationFn: (body: TemplateApplication) =>
      kind === 'member'
        ? applyTemplateToMember({ path: { memberId: id }, body })
        : applyTemplateToCohort({ path: { cohortId: id }, body }),
    onSuccess: useInvalidateSchedule(),
  });
}
