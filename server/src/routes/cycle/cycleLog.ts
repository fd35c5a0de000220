import {
  cycleDayInputSchema,
  cycleLogStateSchema,
  cycleSharingSchema,
  savedCycleDaySchema,
} from '../../schemas/cycle/cycle.js';
import { ACCESS } from '../../services/access.js';
import {
  eraseCycleLog,
  getCycleLog,
  saveCycleDay,
  saveCycleSharing,
  startCycleLog,
} from '../../services/cycle/cycleLog.js';
import { defineRoute } from '../defineRoute.js';

/** No URL holds a member id or a date, which the access log of a proxy would record. */
export const cycleLogRoutes = [
  defineRoute({
    operationId: 'getCycleLog',
    summary: "Get the caller's period and symptom log",
    method: 'get',
    path: '/me/cycle-log',
    access: ACCESS.anyMember,
    isUnlogged: true,
    response: cycleLogStateSchema,
    handle: ({ context, actor }) => getCycleLog(context, actor.id),
  }),
  defineRoute({
    operationId: 'startCycleLog',
    summary: 'Turn the log on, unshared',
    method: 'put',
    path: '/me/cycle-log',
    access: ACCESS.subscriber,
    isUnlogged: true,
    response: cycleLogStateSchema,
    handle: ({ context, actor }) => startCycleLog(context, actor.id),
  }),
  defineRoute({
    operationId: 'saveCycleSharing',
    summary: 'Share the log with staff, or stop sharing it',
    method: 'patch',
    path: '/me/cycle-log',
    access: ACCESS.anyMember,
    isUnlogged: true,
    body: cycleSharingSchema,
    response: cycleLogStateSchema,
    handle: ({ context, actor, body }) => saveCycleSharing(context, actor.id, body),
  }),
  defineRoute({
    operationId: 'eraseCycleLog',
    summary: 'Erase every logged day and turn the log off',
    method: 'delete',
    path: '/me/cycle-log',
    access: ACCESS.anyMember,
    isUnlogged: true,
    handle: ({ context, actor }) => eraseCycleLog(context, actor.id),
  }),
  defineRoute({
    operationId: 'saveCycleDay',
    summary: "Set or clear a day's period and symptoms; the newer updatedAt wins",
    method: 'put',
    path: '/me/cycle-log/days',
    access: ACCESS.queuedLog,
    isUnlogged: true,
    body: cycleDayInputSchema,
    response: savedCycleDaySchema,
    handle: ({ context, actor, body }) => saveCycleDay(context, actor.id, body),
  }),
];
