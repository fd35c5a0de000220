import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { createHabitEntry } from '../../../test/mockMemberApi';
import { renderHabits, YESTERDAY } from '../../../test/screens/habits';
import { addDaysToDate, toLocalDate } from '../../utils/dates';

const POUND_KG = 0.45359237;
const IMPERIAL_MEMBER = createMember({ units: 'imperial' });

test('clearing the manual value shows the synced one', async () => {
  const { pressButton } = await renderHabits('water_ml', [
    createHabitEntry('water_ml', 1500),
    createHabitEntry('water_ml', 500, { source: 'health' }),
  ]);

  await pressButton('Edit water');
  await pressButton('Clear, and use the synced 500 ml');

  expect(await screen.findByText('500 of 2,000 ml')).toBeOnTheScreen();
  expect(screen.getByText('Health')).toBeOnTheScreen();
});

test('parses 8.000 steps as 8000', async () => {
  const { pressButton, fillField, waitForSavedEntry } = await renderHabits('steps');

  await pressButton('Log steps');
  await fillField('Steps for the day', '8.000');
  await pressButton('Save');

  expect(await waitForSavedEntry()).toMatchObject({ habitKey: 'steps', value: 8000 });
});

test('saves hours and minutes of sleep for an earlier day', async () => {
  const { pressButton, fillField, waitForSavedEntry } = await renderHabits('sleep_min');

  await pressButton('Log sleep');
  await pressButton('Previous day');
  await fillField('Hours', '6');
  await fillField('Minutes', '54');
  await pressButton('Save');

  expect(await waitForSavedEntry()).toMatchObject({ date: addDaysToDate(toLocalDate(), -1), value: 414 });
});

test('refuses fractional hours beside minutes', async () => {
  const { pressButton, fillField } = await renderHabits('sleep_min', [createHabitEntry('sleep_min', 440)]);

  await pressButton('Edit sleep');
  await fillField('Hours', '7.5');
  await pressButton('Save');

  expect(await screen.findByText('Use whole hours, or clear the minutes.')).toBeOnTheScreen();
});

test('saves 233 lb again without drift', async () => {
  const { pressButton, waitForSavedEntry } = await renderHabits(
    'weight_kg',
    [createHabitEntry('weight_kg', 233 * POUND_KG)],
    createMember({ units: 'imperial' }),
  );

  await pressButton('Edit weight');
  await pressButton('Save');

  expect((await waitForSavedEntry()).value).toBe(233 * POUND_KG);
});

test('names the range beside an out-of-range weight', async () => {
  const { pressButton, fillField } = await renderHabits('weight_kg');

  await pressButton('Log weight');
  await fillField('Weight', '681');
  await pressButton('Save');

  expect(await screen.findByText('Enter 30 to 300 kg.')).toBeOnTheScreen();
});

test('saves a mood with one tap', async () => {
  const { user, pressButton, waitForSavedEntry } = await renderHabits('mood_1_5');

  await pressButton('Log mood');
  await user.press(await screen.findByRole('radio', { name: 'Good' }));

  expect(await waitForSavedEntry()).toMatchObject({ habitKey: 'mood_1_5', value: 4 });
});

describe('water', () => {
  function mockOfflineAdditions() {
    return mockApi('put', '/members/:memberId/water-additions/:additionId', createNetworkError());
  }

  test('quick-add sends the added volume, not a total', async () => {
    const { pressButton } = await renderHabits('water_ml', [createHabitEntry('water_ml', 750)]);
    const requests = mockOfflineAdditions();

    await pressButton('+250 ml');

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ volumeMl: 250, isDeleted: false }));
  });

  test('Undo removes only the last addition', async () => {
    const { pressButton } = await renderHabits('water_ml');
    mockOfflineAdditions();
    await pressButton('+250 ml');
    await pressButton('+500 ml');
    await screen.findByText('Added 500 ml');

    await pressButton('Undo');

    expect(await screen.findByText('250 of 2,000 ml')).toBeOnTheScreen();
  });

  test.each([
    ['67.6', '67.6 fl oz · goal met'],
    ['67.5', '67.5 of 67.6 fl oz'],
  ])('%s fl oz against 2,000 ml reads "%s"', async (text, expectedText) => {
    const { pressButton, fillField } = await renderHabits('water_ml', [], IMPERIAL_MEMBER);

    await pressButton('Edit water');
    await fillField('Water for the day', text);
    await pressButton('Save');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sleep', () => {
  test.each([45, 450])('saves %d minutes without hours', async (minutes) => {
    const { pressButton, fillField, waitForSavedEntry } = await renderHabits('sleep_min');

    await pressButton('Log sleep');
    await fillField('Minutes', String(minutes));
    await pressButton('Save');

    expect((await waitForSavedEntry()).value).toBe(minutes);
  });

  test('refuses more than 59 minutes beside hours', async () => {
    const { pressButton, fillField } = await renderHabits('sleep_min', [createHabitEntry('sleep_min', 440)]);

    await pressButton('Edit sleep');
    await fillField('Minutes', '450');
    await pressButton('Save');

    expect(await screen.findByText('Use 0 to 59, or clear the hours.')).toBeOnTheScreen();
  });

  test('refuses two blank fields', async () => {
    const { pressButton } = await renderHabits('sleep_min');

    await pressButton('Log sleep');
    await pressButton('Save');

    expect(await screen.findByText('Enter hours or minutes.')).toBeOnTheScreen();
  });
});

describe('an implausible weight', () => {
  const LAST_WEIGH_IN = createHabitEntry('weight_kg', 154.3 * POUND_KG, { date: YESTERDAY });

  async function submitPounds(text, entries = [LAST_WEIGH_IN], data = {}) {
    const result = await renderHabits('weight_kg', entries, IMPERIAL_MEMBER, data);
    await result.pressButton('Log weight');
    await result.fillField('Weight', text);
    await result.pressButton('Save');
    return result;
  }

  test('is not saved before the question is answered', async () => {
    const { entryRequests } = await submitPounds('184.3');

    expect(await screen.findByText('Is 184.3 lb right?')).toBeOnTheScreen();
    expect(entryRequests).toEqual([]);
  });

  test('is offered as kilograms when that value is plausible', async () => {
    const { pressButton, waitForSavedEntry } = await submitPounds('70');
    await screen.findByText('Did you type kilograms? 70 kg is 154.3 lb.');

    await pressButton('Save 154.3 lb');

    expect((await waitForSavedEntry()).value).toBeCloseTo(70);
  });

  test('is saved once confirmed', async () => {
    const { pressButton, waitForSavedEntry } = await submitPounds('184.3');

    await pressButton('Yes, 184.3 lb is right');

    expect((await waitForSavedEntry()).value).toBeCloseTo(184.3 * POUND_KG);
  });

  test('stays in the field after "Change it"', async () => {
    const { pressButton } = await submitPounds('184.3');

    await pressButton('Change it');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('184.3');
  });

  test.each([
    ['a weigh-in older than the history', [{ ...LAST_WEIGH_IN, date: '2025-01-01' }], null],
    ['the intake weight', [], { date: '2025-01-01', value: 70 }],
  ])('is detected against %s', async (_name, entries, startingWeight) => {
    await submitPounds('184.3', entries, { startingWeight });

    expect(await screen.findByText('Is 184.3 lb right?')).toBeOnTheScreen();
  });
});

test("removes today's synced weigh-in from the entry sheet, offline too", async () => {
  const { pressButton } = await renderHabits('weight_kg', [
    createHabitEntry('weight_kg', 95.2, { source: 'health' }),
  ]);
  mockApi('post', '/members/:memberId/weigh-in-removals', createNetworkError());

  await pressButton('Edit weight');
  await pressButton('Remove the synced 95.2 kg');
  await pressButton('Remove');

  expect(await screen.findByText('No weigh-in today')).toBeOnTheScreen();
});
