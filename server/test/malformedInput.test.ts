import { describe, expect, test } from 'vitest';
import { rateLimits } from '../src/db/schema/infrastructure.js';
import { routes } from '../src/routes/index.js';
import { pageOptions } from '../src/routes/pages.js';
import { callOperation, createSampleRequest } from './support/operations.js';
import { startTestServer } from './support/testServer.js';

const { anonymousApi, createMember, createStaff, db } = await startTestServer();

const TEXT_WITH_NUL = 'before\0after';

/** Values that no field accepts. In a URL, every value is text. */
const INVALID_VALUES = {
  params: [TEXT_WITH_NUL, 'x'.repeat(3000)],
  query: [TEXT_WITH_NUL, 'x'.repeat(3000), ['first', 'second']],
  body: [TEXT_WITH_NUL, 'x'.repeat(100_000), 1e100, -1e100, [[{ nested: true }]], 'lone \ud800 surrogate'],
};

/** Every copy of `input` in which one field, at any depth, holds `value`. */
function replaceEachField(input, value) {
  if (typeof input !== 'object' || input === null) return [];
  return Object.keys(input).flatMap((key) =>
    [{ path: '', input: value }, ...replaceEachField(input[key], value)].map((variant) => ({
      path: `.${key}${variant.path}`,
      input: Object.assign(structuredClone(input), { [key]: variant.input }),
    })),
  );
}

/** An authorized caller for the route, so that the request reaches validation. */
async function createCaller({ access }) {
  const [status] =
    access === 'public' ? [] : access.memberStatuses.filter((candidate) => candidate !== 'lapsed').reverse();
  const member = await createMember({ status });
  if (access === 'public') return { api: anonymousApi, memberId: member.id };
  return {
    api: status ? member.api : (await createStaff(access.staffRoles.at(-1))).api,
    memberId: member.id,
  };
}

describe.each(routes)('$operationId', (route) => {
  test('answers well-typed input about unknown resources without a server error', async () => {
    const { api, memberId } = await createCaller(route);

    const { status } = await callOperation(api, route, createSampleRequest(route, memberId));

    expect(status).toBeLessThan(500);
  });
});

describe.each(routes.filter(({ params, query, body }) => params ?? query ?? body))(
  '$operationId',
  (route) => {
    test('answers each invalid field with a 4xx problem or error page', async () => {
      await db.delete(rateLimits);
      const { api, memberId } = await createCaller(route);
      const request = createSampleRequest(route, memberId);
      const isPage = route.openApi === pageOptions.openApi;
      const expectedTypes = ['application/problem+json', ...(isPage ? ['text/html'] : [])];
      const unrefusedFields = [];

      for (const [location, values] of Object.entries(INVALID_VALUES)) {
        for (const value of values) {
          for (const { path, input } of replaceEachField(request[location], value)) {
            const { status, type } = await callOperation(api, route, { ...request, [location]: input });
            const isRefused = status >= 400 && status < 500 && expectedTypes.includes(type);
            if (!isRefused)
              unrefusedFields.push(`${location}${path} = ${JSON.stringify(value).slice(0, 20)}: ${status}`);
          }
        }
      }

      expect(unrefusedFields).toEqual([]);
    });
  },
);

describe('any operation', () => {
  test.each([
    ['truncated JSON', '{"email":', 'invalid_request'],
    ['JSON that is not an object', '[]', 'invalid_request'],
    ['no body', '', 'invalid_request'],
    ['a body of 300 kB', JSON.stringify({ email: 'x'.repeat(300_000) }), 'request_too_large'],
  ])('answers %s with a problem', async (_, text, expectedCode) => {
    const { body } = await anonymousApi.post('/auth/signin').type('json').send(text);

    expect(body.code).toBe(expectedCode);
  });

  test('answers a broken percent escape with a problem', async () => {
    expect((await anonymousApi.get('/members/%E0%A4%A/intake')).body.code).toBe('invalid_request');
  });
});
