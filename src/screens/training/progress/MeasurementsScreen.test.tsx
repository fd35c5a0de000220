import { screen, waitFor } from '@testing-library/react-native';

import { createMember, createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MeasurementsScreen } from './MeasurementsScreen';

const PATH = '/members/:memberId/measurements';

/** Every save fails as if offline. */
async function renderMeasurements(account = createMember()) {
  mockApi('get', PATH, [{ site: 'waist', date: '2027-01-04', value: 75 }]);
  const saveRequests = mockApi('put', PATH, createNetworkError());
  const { user } = await renderWithProviders(
    <MeasurementsScreen route={{ params: { memberId: MEMBER_ID } }} />,
    { account },
  );
  await screen.findByText('Jan 4, 2027');
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  async function addWaist(text: string) {
    await pressButton('Add measurements');
    await user.paste(await screen.findByLabelText('Waist'), text);
    await pressButton('Save');
  }
  return { saveRequests, pressButton, addWaist };
}

test('shows a value with a decimal comma while offline', async () => {
  const { addWaist } = await renderMeasurements();

  await addWaist('72,5');

  expect(await screen.findByText('−2.5 cm since Jan 4, 2027')).toBeOnTheScreen();
});

test('sends inches as centimeters', async () => {
  const { addWaist, saveRequests } = await renderMeasurements(createMember({ units: 'imperial' }));

  await addWaist('29');

  await waitFor(() => expect(saveRequests[0]?.body.value).toBeCloseTo(73.66));
});

test('asks before saving an unusual value', async () => {
  const { addWaist, saveRequests } = await renderMeasurements();

  await addWaist('57');

  expect(await screen.findByText(/Waist 57 cm is far from your other entries/)).toBeOnTheScreen();
  expect(saveRequests).toEqual([]);
});

test('removes an entry', async () => {
  const { pressButton } = await renderMeasurements();

  await pressButton(/75 cm/);
  await pressButton('Remove');

  expect(await screen.findByText('No waist measurement yet')).toBeOnTheScreen();
});

test('is read-only for staff', async () => {
  await renderMeasurements(createStaff());

  expect(screen.queryByRole('button', { name: /Add measurements|75 cm/ })).toBeNull();
});
