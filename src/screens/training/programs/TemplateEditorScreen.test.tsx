import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createContentItem } from '../../../../test/factories/training';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { TemplateEditorScreen } from './TemplateEditorScreen';

const TEMPLATE_PATH = '/program-templates/:templateId';
const [legs, core] = ['Legs', 'Core'].map((title) => createContentItem({ id: title, title }));
const REST_DAYS = [[], [], [], [], []];
const template = {
  id: 'template-1',
  version: 'version-1',
  title: 'Foundations',
  description: '',
  weekCount: 1,
  days: [[legs], [], ...REST_DAYS],
};

async function saveStaleEdit() {
  const latest = { ...template, version: 'version-2', title: 'Basics', days: [[legs], [core], ...REST_DAYS] };
  mockApi('get', TEMPLATE_PATH, template);
  const requests = mockApi('put', TEMPLATE_PATH, createProblemResponse(409, 'edit_conflict'));
  const { user } = await renderWithProviders(
    <TemplateEditorScreen route={{ params: { templateId: template.id } }} />,
    {
      account: createStaff(),
    },
  );
  await user.press(await screen.findByRole('button', { name: 'Remove Legs, Week 1 · Day 1' }));
  mockApi('get', TEMPLATE_PATH, latest);
  const saveTemplate = () => user.press(screen.getByRole('button', { name: 'Save program' }));
  await saveTemplate();
  await screen.findByText('This changed while you were editing');
  return { requests, saveTemplate };
}

test('an edit conflict names the changed day', async () => {
  await saveStaleEdit();

  expect(screen.getByText('Week 1 · Day 2: Core')).toBeOnTheScreen();
});

test('the save after an edit conflict contains the changes of both editors', async () => {
  const { requests, saveTemplate } = await saveStaleEdit();

  await saveTemplate();

  await waitFor(() =>
    expect(requests[1]?.body).toMatchObject({
      version: 'version-2',
      title: 'Basics',
      days: [[], ['Core'], ...REST_DAYS],
    }),
  );
});

test('the chosen successor is saved', async () => {
  mockApi('get', TEMPLATE_PATH, template);
  const successor = { id: 'template-2', title: 'Level 2', description: '', weekCount: 4, workoutCount: 12 };
  mockApi('get', '/program-templates', { items: [successor], nextCursor: null });
  const requests = mockApi('put', TEMPLATE_PATH);
  const { user } = await renderWithProviders(
    <TemplateEditorScreen route={{ params: { templateId: template.id } }} />,
    {
      account: createStaff(),
    },
  );

  await user.press(await screen.findByText('Followed by'));
  await user.press(await screen.findByText('Level 2'));
  await user.press(screen.getByRole('button', { name: 'Save program' }));

  await waitFor(() => expect(requests[0]?.body.successorId).toBe('template-2'));
});

test('a correction after a lost response replaces the new template', async () => {
  const record = createRecordWithLostResponse();
  mockApi('put', TEMPLATE_PATH, record.save);
  mockApi('get', TEMPLATE_PATH, record.getStored);
  const { user } = await renderWithProviders(<TemplateEditorScreen route={{ params: undefined }} />, {
    account: createStaff(),
  });
  await user.paste(screen.getByLabelText('Name'), 'Fuondations');
  await user.press(screen.getByRole('button', { name: 'Save program' }));
  await screen.findByText("You're offline.");

  await user.paste(screen.getByLabelText('Name'), 'Foundations');
  await user.press(screen.getByRole('button', { name: 'Save program' }));

  await screen.findByText('Program saved');
  expect(record.getStored().title).toBe('Foundations');
});
