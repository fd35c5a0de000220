import { randomUUID } from 'node:crypto';
import { getDate } from './scheduleRequests.js';

/** Creates a template and returns its id. */
export async function putTemplate(staff, days) {
  const templateId = randomUUID();
  await staff.api
    .put(`/program-templates/${templateId}`)
    .send({ title: 'Foundations', description: '', days });
  return templateId;
}

/** Applies a template to the member or cohort at `path`, from `startOffset` days after `TODAY`. */
export const postApplication = (staff, path, templateId, startOffset = 0, options = {}) =>
  staff.api
    .post(`${path}/template-applications`)
    .send({ templateId, startDate: getDate(startOffset), ...options });
