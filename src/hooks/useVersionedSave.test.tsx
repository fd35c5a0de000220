import { screen } from '@testing-library/react-native';

import { createNetworkError, createProblemResponse, mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { saveForumTopic } from '../api/generated';
import { AppText, Button, ErrorBanner } from '../components';
import { useVersionedSave } from './useVersionedSave';

const CONFLICT_TITLE = 'This changed while you were editing';
const INPUTS = {
  typo: { name: 'Recpies', isStaffOnly: false },
  secondTypo: { name: 'Recipse', isStaffOnly: false },
  correction: { name: 'Recipes', isStaffOnly: false },
  immutableChange: { name: 'Recipes', isStaffOnly: true },
};

/** Stores one record under the server's version rule. The record's `name` is its `version`. */
function mockRecordApi(record) {
  const api = { record, isResponseLost: false };
  api.requests = mockApi('put', '/forum/topics/:topicId', ({ body: { version, ...fields } }) => {
    if (api.record && api.record.version !== version && api.record.name !== fields.name)
      return createProblemResponse(409, 'edit_conflict');
    api.record = { ...fields, version: fields.name };
    return api.isResponseLost ? createNetworkError() : undefined;
  });
  return api;
}

function RecordForm({ record, fetchLatest }) {
  const save = useVersionedSave({
    record,
    fetchLatest,
    describeFields: ({ name }) => ({ Name: name }),
    immutableFields: ['isStaffOnly'],
    sendSave: (input, base) =>
      saveForumTopic({ path: { topicId: 'id' }, body: { ...input, version: base?.version } }),
  });
  return (
    <>
      {Object.entries(INPUTS).map(([label, input]) => (
        <Button key={label} label={label} onPress={() => save.mutate(input)} />
      ))}
      <ErrorBanner error={save.error} changes={save.changes} />
      {save.isSuccess && <AppText>Saved</AppText>}
      {save.isError && <AppText>Failed: {save.variables.name}</AppText>}
    </>
  );
}

async function renderForm(record) {
  const api = mockRecordApi(record);
  const fetchLatest = jest.fn(async () => api.record);
  const { user } = await renderWithProviders(<RecordForm record={record} fetchLatest={fetchLatest} />);
  const saveInput = (label) => user.press(screen.getByRole('button', { name: label }));

  async function saveWithLostResponse(label) {
    api.isResponseLost = true;
    await saveInput(label);
    await screen.findByText(`Failed: ${INPUTS[label].name}`);
    api.isResponseLost = false;
  }

  return { api, fetchLatest, saveInput, saveWithLostResponse };
}

const createRecord = (name) => ({ name, isStaffOnly: false, version: name });

test.each([
  ['a create', undefined],
  ['an edit', createRecord('Food')],
])('a correction replaces %s whose response was lost', async (_description, record) => {
  const { api, saveInput, saveWithLostResponse } = await renderForm(record);
  await saveWithLostResponse('typo');

  await saveInput('correction');

  await screen.findByText('Saved');
  expect(api.record).toMatchObject(INPUTS.correction);
});

test('a correction succeeds after two lost responses', async () => {
  const { api, saveInput, saveWithLostResponse } = await renderForm();
  await saveWithLostResponse('typo');
  await saveWithLostResponse('secondTypo');

  await saveInput('correction');

  await screen.findByText('Saved');
  expect(api.record).toMatchObject(INPUTS.correction);
});

test("a correction conflicts with another user's edit", async () => {
  const { api, saveInput, saveWithLostResponse } = await renderForm();
  await saveWithLostResponse('typo');
  api.record = createRecord('Cooking');

  await saveInput('correction');

  await screen.findByText(CONFLICT_TITLE);
  expect(api.record.name).toBe('Cooking');
});

test("a correction conflicts with another user's edit made after fetchLatest", async () => {
  const { api, fetchLatest, saveInput, saveWithLostResponse } = await renderForm();
  await saveWithLostResponse('typo');
  fetchLatest.mockImplementationOnce(async () => {
    api.record = createRecord('Cooking');
    return createRecord(INPUTS.typo.name);
  });

  await saveInput('correction');

  await screen.findByText(CONFLICT_TITLE);
  expect(api.record.name).toBe('Cooking');
});

test('a correction of one of immutableFields conflicts', async () => {
  const { saveInput, saveWithLostResponse } = await renderForm();
  await saveWithLostResponse('typo');

  await saveInput('immutableChange');

  expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
});

test('an attempt that the server did not store is not sent again', async () => {
  const { api, saveInput, saveWithLostResponse } = await renderForm();
  await saveWithLostResponse('typo');
  api.record = undefined;

  await saveInput('correction');

  await screen.findByText('Saved');
  expect(api.requests.map(({ body }) => body.name)).toEqual([INPUTS.typo.name, INPUTS.correction.name]);
});
