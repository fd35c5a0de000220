import { z } from 'zod';
import { staffNoteInputSchema, staffNoteSchema } from '../../schemas/coaching/staffNotes.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { createStaffNote, deleteStaffNote, listStaffNotes } from '../../services/coaching/staffNotes.js';
import { defineRoute } from '../defineRoute.js';

export const staffNoteRoutes = [
  defineRoute({
    operationId: 'listStaffNotes',
    summary: 'List the private staff notes about a member, newest first',
    method: 'get',
    path: '/members/{memberId}/staff-notes',
    access: ACCESS.staff,
    query: pageQuerySchema,
    response: createPageSchema(staffNoteSchema),
    handle: ({ context, member, query }) => listStaffNotes(context, member.id, query),
  }),
  defineRoute({
    operationId: 'createStaffNote',
    summary: 'Add a private staff note; a repeat with the same id replaces its text',
    method: 'post',
    path: '/members/{memberId}/staff-notes',
    access: ACCESS.staff,
    body: staffNoteInputSchema,
    response: staffNoteSchema,
    handle: ({ context, actor, member, body }) => createStaffNote(context, actor, member.id, body),
  }),
  defineRoute({
    operationId: 'deleteStaffNote',
    summary: 'Delete a staff note; a coach must be its author',
    method: 'delete',
    path: '/members/{memberId}/staff-notes/{noteId}',
    access: ACCESS.staff,
    params: z.object({ noteId: idSchema }),
    handle: ({ context, actor, member, params }) => deleteStaffNote(context, actor, member.id, params.noteId),
  }),
];
