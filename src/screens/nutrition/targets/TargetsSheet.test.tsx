import { screen, waitFor } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../../test/factories/accounts';
import { createMacroTarget, TARGET } from '../../../../test/factories/coaching';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { TargetsSheet } from './TargetsSheet';

async function renderSheet(response = TARGET) {
  const requests = mockApi('put', '/members/:memberId/macro-target', response);
  const { user } = await renderWithProviders(
    <TargetsSheet
      memberId={MEMBER_ID}
      target={createMacroTarget()}
      pregnancyMinimumKcal={null}
      isVisible
      onClose={jest.fn()}
    />,
  );
  async function saveField(label, text) {
    await user.paste(await screen.findByLabelText(label), text);
    await user.press(screen.getByRole('button', { name: 'Save targets' }));
  }
  return { requests, saveField };
}

test.each([
  ['Calories', '1.800', { ...TARGET, kcal: 1800, carbsG: 207 }],
  ['Protein', ' 150 ', { ...TARGET, kcal: 1698, proteinG: 150 }],
])('editing %s to "%s" saves a target whose kcal matches its macros', async (label, text, expectedTarget) => {
  const { requests, saveField } = await renderSheet();

  await saveField(label, text);

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([{ ...expectedTarget, version: 'version-1' }]),
  );
});

test('calories under 1,200 are refused beside the fields', async () => {
  const { requests, saveField } = await renderSheet();

  await saveField('Calories', '1100');

  expect(await screen.findByText('Calories: Enter 1,200 to 10,000 kcal.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  ['Protein', 'Protein: Enter 40 to 600 g.'],
  ['Fat', 'Fat: Enter 20 to 600 g.'],
])('0 g of %s is refused with the range', async (label, expectedMessage) => {
  const { saveField } = await renderSheet();

  await saveField(label, '0');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  const { saveField } = await renderSheet(createNetworkError());

  await saveField('Protein', '150');

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('150');
});

test('a correction after a lost response is saved over the first attempt', async () => {
  mockApi('get', '/members/:memberId/macro-target', { target: createMacroTarget({ version: 'version-2' }) });
  const responses = [createNetworkError(), createProblemResponse(409, 'edit_conflict')];
  const { requests, saveField } = await renderSheet(() => responses.shift() ?? TARGET);
  await saveField('Protein', '105');
  await screen.findByText(/offline/);

  await saveField('Protein', '150');

  await screen.findByText('Targets saved');
  expect(requests.at(-1).body).toMatchObject({ proteinG: 150, version: 'version-2' });
});

test('saves the original target again after a lost response', async () => {
  const record = createRecordWithLostResponse(createMacroTarget());
  mockApi('get', '/members/:memberId/macro-target', () => ({ target: record.getStored() }));
  const { saveField } = await renderSheet(record.save);
  await saveField('Calories', '1800');
  await screen.findByText(/offline/);

  await saveField('Calories', '1,659');

  await screen.findByText('Targets saved');
  expect(record.getStored()).toMatchObject(TARGET);
});
