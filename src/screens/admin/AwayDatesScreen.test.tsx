import { screen } from '@testing-library/react-native';

import { COACH_ID, createStaff } from '../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { shiftDate } from '../../../test/shiftDate';
import { createRecordWithLostResponse } from '../../../test/versionedRecord';
import { AwayDatesScreen } from './AwayDatesScreen';

const dana = { id: COACH_ID, displayName: 'Dana Reyes' };
const imani = { id: 'imani', displayName: 'Imani Cole' };
const noor = { id: 'noor', displayName: 'Noor Haddad' };

function renderAwayDates(absences = []) {
  mockApi('get', '/absences', { absences, staff: [dana, imani, noor] });
  return renderWithProviders(<AwayDatesScreen />, { account: createStaff() });
}

test('names the cause when the covering coach is away', async () => {
  const { user } = await renderAwayDates();
  mockApi('put', '/absences/:absenceId', () => createProblemResponse(409, 'covering_coach_away'));
  await user.press(await screen.findByRole('button', { name: 'Add away dates' }));
  await user.press(screen.getByText('Imani Cole'));

  await user.press(screen.getByRole('button', { name: 'Save away dates' }));

  expect(await screen.findByText(/She is away on some of those days/)).toBeOnTheScreen();
});

test("does not let a coach open another coach's absence", async () => {
  const dates = { firstDate: '2027-01-12', lastDate: '2027-01-14' };
  await renderAwayDates([
    { ...dates, id: 'a', coach: imani, coveringCoach: dana, isInProgress: false, version: 'v1' },
  ]);

  expect(await screen.findByText(/You cover/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Imani Cole/ })).toBeNull();
});

test('keeps the proposed dates when midnight passes in the form', async () => {
  const { user } = await renderAwayDates();
  await user.press(await screen.findByRole('button', { name: 'Add away dates' }));

  shiftDate(new Date('2027-01-12T00:01'));
  await user.press(screen.getByText('Imani Cole'));

  expect(screen.getByRole('button', { name: 'First day away, Tue, Jan 12, 2027' })).toBeOnTheScreen();
});

test('a correction after a lost response replaces the first attempt', async () => {
  const { user } = await renderAwayDates();
  const record = createRecordWithLostResponse({ coach: dana, coveringCoach: imani });
  mockApi('put', '/absences/:absenceId', record.save);
  await user.press(await screen.findByRole('button', { name: 'Add away dates' }));
  await user.press(screen.getByText('Imani Cole'));
  await user.press(screen.getByRole('button', { name: 'Save away dates' }));
  await screen.findByText("You're offline.");
  mockApi('get', '/absences', () => ({ absences: [record.getStored()], staff: [dana, imani, noor] }));

  await user.press(screen.getByText('Noor Haddad'));
  await user.press(screen.getByRole('button', { name: 'Save away dates' }));

  await screen.findByText(/^Noor Haddad covers/);
  expect(record.getStored().coveringCoachId).toBe(noor.id);
});
