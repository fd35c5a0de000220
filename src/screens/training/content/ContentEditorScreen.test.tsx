import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createContentItem } from '../../../../test/factories/training';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { ContentEditorScreen } from './ContentEditorScreen';

const item = { ...createContentItem({ equipment: ['mat'] }), version: 'first' };

async function renderEditor(reply = item) {
  mockApi('get', '/content-items/:contentId', item);
  const requests = mockApi('put', '/content-items/:contentId', reply);
  await renderWithProviders(<ContentEditorScreen route={{ params: { contentId: item.id } }} />, {
    account: createStaff({ role: 'lead' }),
  });
  await screen.findByLabelText('Title');
  return requests;
}

const saveChanges = () => fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

test('a workout that becomes a meditation needs a video', async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Meditation' }));
  saveChanges();

  expect(await screen.findByText(/Members need something to follow/)).toBeOnTheScreen();
});

test('breathwork is saved with its pattern and without workout fields', async () => {
  const requests = await renderEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Breathwork' }));
  fireEvent(screen.getByRole('switch', { name: 'Breathing pacer' }), 'valueChange', true);
  saveChanges();

  await waitFor(() =>
    expect(requests[0].body).toMatchObject({
      type: 'breathwork',
      workoutStyle: null,
      equipment: [],
      exercises: [],
      breathPattern: { inhaleSeconds: 4 },
    }),
  );
});

test('a failed save keeps what was typed', async () => {
  await renderEditor(createProblemResponse(500, 'internal_error'));

  fireEvent.changeText(screen.getByLabelText('Title'), 'Leg day');
  saveChanges();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leg day');
});

describe('after a stale save', () => {
  async function saveStaleTitle() {
    const requests = await renderEditor(createProblemResponse(409, 'edit_conflict'));
    mockApi('get', '/content-items/:contentId', { ...item, durationMin: 50, version: 'second' });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Leg day');
    saveChanges();
    await screen.findByText(/Length: 50 min/);
    return requests;
  }

  test('the form keeps what was typed and shows what changed', async () => {
    await saveStaleTitle();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leg day');
    expect(screen.getByLabelText(/^Length/)).toHaveDisplayValue('50');
  });

  test('the next save contains both edits and the latest version', async () => {
    const requests = await saveStaleTitle();

    saveChanges();

    await waitFor(() =>
      expect(requests.map(({ body }) => body)).toMatchObject([
        { version: 'first' },
        { title: 'Leg day', durationMin: 50, version: 'second' },
      ]),
    );
  });
});

test('a correction after a lost response replaces the first attempt', async () => {
  const record = createRecordWithLostResponse(item);
  await renderEditor(record.save);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Leg dya');
  saveChanges();
  await screen.findByText("You're offline.");
  mockApi('get', '/content-items/:contentId', record.getStored);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Leg day');
  saveChanges();

  await screen.findByText('Changes saved');
  expect(record.getStored().title).toBe('Leg day');
});
