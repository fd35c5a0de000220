import { describe, expect, test } from 'vitest';
import { MEMBER_STATUSES, STAFF_ROLES } from '../src/domain/enums.js';
import { routes } from '../src/routes/index.js';
import { callOperation, createSampleRequest } from './support/operations.js';
import { startTestServer } from './support/testServer.js';

const { anonymousApi, createMember, createStaff } = await startTestServer();

const protectedRoutes = routes.filter(({ access }) => access !== 'public');

const staffByRole = {};
for (const role of STAFF_ROLES) staffByRole[role] = await createStaff(role);
const membersByStatus = {};
for (const status of MEMBER_STATUSES)
  membersByStatus[status] = await createMember({ status, coachId: staffByRole.coach.id });

const callAs = (api, route, member) => callOperation(api, route, createSampleRequest(route, member.id));

test('only these operations are public', () => {
  const publicOperationIds = routes
    .filter(({ access }) => access === 'public')
    .map(({ operationId }) => operationId);

  expect(publicOperationIds.sort()).toEqual([
    'checkHealth',
    'createErrorReport',
    'getDeletionPage',
    'getMediaContent',
    'getOpenAppPage',
    'getRecipePicture',
    'getResetCodePage',
    'getUnsubscribePage',
    'receiveStoreNotification',
    'redeemInvitation',
    'refreshSession',
    'requestPasswordReset',
    'resetPassword',
    'signIn',
    'signOut',
    'signUp',
    'submitDeletionForm',
    'submitNewPasswordForm',
    'submitResetCodeForm',
    'unsubscribeFromEmails',
  ]);
});

test('every operationId is unique', () => {
  expect(new Set(routes.map(({ operationId }) => operationId)).size).toBe(routes.length);
});

describe.each(protectedRoutes)('$operationId', (route) => {
  test('refuses every undeclared role', async () => {
    const undeclaredCallers = [
      { name: 'anonymous', api: anonymousApi, member: membersByStatus.active },
      ...STAFF_ROLES.filter((role) => !route.access.staffRoles.includes(role)).map((role) => ({
        name: role,
        api: staffByRole[role].api,
        member: membersByStatus.active,
      })),
      ...MEMBER_STATUSES.filter((status) => !route.access.memberStatuses.includes(status)).map((status) => ({
        name: status,
        api: membersByStatus[status].api,
        member: membersByStatus[status],
      })),
    ];

    for (const { name, api, member } of undeclaredCallers) {
      const { body } = await callAs(api, route, member);
      expect(body.code, name).toMatch(/^(unauthenticated|role_forbidden|status_forbidden)$/);
    }
  });
});
