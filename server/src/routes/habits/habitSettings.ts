import {
  habitSettingsChangesSchema,
  habitSettingsSchema,
  healthReadingsSchema,
  healthSyncSchema,
} from '../../schemas/habits/habits.js';
import { ACCESS } from '../../services/access.js';
import { getHabitSettings, updateHabitSettings } from '../../services/habits/habitSettings.js';
import { saveHealthReadings } from '../../services/habits/healthSync.js';
import { defineRoute } from '../defineRoute.js';

export const habitSettingsRoutes = [
  defineRoute({
    operationId: 'getHabitSettings',
    summary: "Get a member's habit goals, reminders and health sync state",
    method: 'get',
    path: '/members/{memberId}/habit-settings',
    access: ACCESS.history,
    response: habitSettingsSchema,
    handle: ({ context, member }) => getHabitSettings(context, member.id),
  }),
  defineRoute({
    operationId: 'updateHabitSettings',
    summary: "Update a member's habit goals, one reminder or the health sync setting",
    method: 'patch',
    path: '/members/{memberId}/habit-settings',
    access: ACCESS.subscriber,
    body: habitSettingsChangesSchema,
    response: habitSettingsSchema,
    handle: ({ context, member, body }) => updateHabitSettings(context, member.id, body),
  }),
  defineRoute({
    operationId: 'saveHealthReadings',
    summary: "Store daily totals from the phone's health store",
    method: 'post',
    path: '/members/{memberId}/health-readings',
    access: ACCESS.subscriber,
    body: healthReadingsSchema,
    response: healthSyncSchema,
    handle: ({ context, member, body }) => saveHealthReadings(context, member.id, body.readings),
  }),
];
