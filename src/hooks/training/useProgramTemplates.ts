import { useMutation, useQuery } from '@tanstack/react-query';

import {
  applyTemplateToCohort,
  applyTemplateToMember,
  getProgramTemplate,
  previewTemplateForCohort,
  previewTemplateForMember,
  type TemplateApplication,
} from '../../api/generated';
import {
  deleteProgramTemplateMutation,
  getProgramTemplateOptions,
  listProgramTemplatesInfiniteOptions,
  saveProgramTemplateMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export interface TemplateTarget {
  kind: 'member' | 'cohort';
  id: string;
  name: string;
}

export function useProgramTemplates() {
  return usePagedQuery(listProgramTemplatesInfiniteOptions());
}

/** Fetched once per visit, since a form keeps the values that it starts with. */
export function useEditableTemplate(templateId: string) {
  return useQuery({ ...getProgramTemplateOptions({ path: { templateId } }), gcTime: 0, staleTime: 'static' });
}

export async function fetchProgramTemplate(templateId: string) {
  return (await getProgramTemplate({ path: { templateId }, throwOnError: true })).data;
}

export function useSaveProgramTemplate() {
  return useMutation(saveProgramTemplateMutation());
}

export function useDeleteProgramTemplate() {
  return useMutation(deleteProgramTemplateMutation());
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
    meta: { awaitedOperations: ['getSchedule'] },
  });
}
