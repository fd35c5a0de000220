import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { API_URL, mockApi } from '../../test/mockApi';
import { createServerErrorReporter } from './serverErrorReporter';

/** Reports each `[source, error]`, then a marker, and returns the request bodies before the marker. */
async function listSentReports(...reports) {
  const requests = mockApi('post', '/error-reports');
  const reportError = createServerErrorReporter(API_URL);
  for (const [source, error] of [...reports, ['marker', new Error()]]) reportError(source, error);
  await waitFor(() => expect(requests.at(-1)?.body.source).toBe('marker'));
  return requests.slice(0, -1).map(({ body }) => body);
}

test('sends the name, code and frames, without the message or a path', async () => {
  const stack = 'TypeError: maya@example.com\n    at buyPlan (address at /data/user/0/index.bundle:1:4821)';
  const error = Object.assign(new TypeError('maya@example.com'), { code: 'E_STORE', stack });

  expect(await listSentReports(['purchase', error])).toEqual([
    { source: 'purchase', name: 'TypeError', code: 'E_STORE', frames: ['buyPlan:1:4821'], platform: 'ios' },
  ]);
});

test('sends one report for repeated errors of a source', async () => {
  expect(await listSentReports(['purchase', new Error()], ['purchase', new Error()])).toHaveLength(1);
});

test('sends no report for a failed request', async () => {
  expect(await listSentReports(['signOut', new AxiosError()])).toEqual([]);
});
