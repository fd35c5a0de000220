import { screen, waitFor } from '@testing-library/react-native';

import { createCustomHabit, CUSTOM_HABIT_ID } from '../../../test/factories/habits';
import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderHabits } from '../../../test/screens/habits';
import { createRecordWithLostResponse } from '../../../test/versionedRecord';

const SAVE_PATH = '/members/:memberId/custom-habits/:habitId';

const createEntry = (date, value) => createHabitEntry(CUSTOM_HABIT_ID, value, { date });

async function renderCustomHabits(customHabits = [], habitEntries = []) {
  const saveRequests = mockApi('put', SAVE_PATH, ({ body }) => createCustomHabit(body));
  const result = await renderHabits(CUSTOM_HABIT_ID, habitEntries, createMember(), {
    settings: { customHabits },
  });
  return { ...result, saveRequests };
}

async function waitForRequestBody(requests) {
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body;
}

describe('the chart', () => {
  test('counts neither a day off nor an open today as a miss', async () => {
    const habit = createCustomHabit({ kind: 'yes_no', dailyGoal: 1, weekdays: [1, 3, 5] });

    await renderCustomHabits([habit], [createEntry('2027-01-06', 1), createEntry('2027-01-09', 1)]);

    expect(screen.getByRole('img', { name: /Done on 1 of 2 planned days, plus 1 extra$/ })).toBeOnTheScreen();
  });

  test('compares each day with the schedule of that day', async () => {
    const schedules = [
      { effectiveFrom: '2027-01-07', dailyGoal: 2, weekdays: [4, 5], isStopped: false },
      { effectiveFrom: '2027-01-10', dailyGoal: 5, weekdays: [0], isStopped: false },
    ];
    const entries = ['2027-01-07', '2027-01-08', '2027-01-10'].map((date) => createEntry(date, 3));

    await renderCustomHabits([createCustomHabit({ schedules })], entries);

    expect(screen.getByRole('img', { name: /Goal met on 2 of 3 planned days$/ })).toBeOnTheScreen();
  });
});

test('+1 shows the incremented count and queues an addition', async () => {
  const { pressButton } = await renderCustomHabits([createCustomHabit()], [createEntry('2027-01-11', 2)]);
  const requests = mockApi('put', '/members/:memberId/count-additions/:additionId', createNetworkError());

  await pressButton('Add 1 to Vegetables');

  expect(await screen.findByText('3 of 5 servings')).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ habitKey: CUSTOM_HABIT_ID, isDeleted: false }),
  );
});

test('one tap saves a suggestion', async () => {
  const { pressButton, saveRequests } = await renderCustomHabits();

  await pressButton('Add a habit');
  await pressButton(/^Add Pelvic floor/);

  expect(await waitForRequestBody(saveRequests)).toMatchObject({ title: 'Pelvic floor', kind: 'yes_no' });
  await screen.findByText('Pelvic floor added');
});

test('a counted habit requires a name and a goal', async () => {
  const { user, pressButton } = await renderCustomHabits();

  await pressButton('Add a habit');
  await pressButton('Write your own');
  await user.press(screen.getByRole('radio', { name: 'A count' }));
  await pressButton('Save habit');

  expect(await screen.findByText('Give the habit a name.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a/)).toBeOnTheScreen();
});

test('unticking a weekday saves the other six', async () => {
  const { user, pressButton, saveRequests } = await renderCustomHabits([createCustomHabit()]);
  await pressButton(/change habit$/);

  await user.press(await screen.findByRole('checkbox', { name: 'Sun' }));
  await pressButton('Save habit');

  expect(await waitForRequestBody(saveRequests)).toMatchObject({ weekdays: [1, 2, 3, 4, 5, 6] });
  await screen.findByText('Habit saved');
});

test('stopping a habit saves isStopped with the edited version', async () => {
  const { pressButton, saveRequests } = await renderCustomHabits([createCustomHabit()]);

  await pressButton(/change habit$/);
  await pressButton('Stop this habit');
  await pressButton('Stop habit');

  expect(await waitForRequestBody(saveRequests)).toMatchObject({
    isStopped: true,
    dailyGoal: 5,
    version: 'v1',
  });
  await screen.findByText('Habit stopped');
});

test('an edit conflict keeps the edited name and takes the latest goal', async () => {
  const { user, pressButton } = await renderCustomHabits([createCustomHabit()]);
  await pressButton(/change habit$/);
  await user.paste(await screen.findByLabelText('Name'), 'Greens');
  mockMemberApi({ settings: { customHabits: [createCustomHabit({ dailyGoal: 3, version: 'v2' })] } });
  mockApi('put', SAVE_PATH, () => createProblemResponse(409, 'edit_conflict'));

  await pressButton('Save habit');

  await waitFor(() => expect(screen.getByLabelText('Daily goal')).toHaveDisplayValue('3'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Greens');
});

describe('after a create whose response was lost', () => {
  async function saveWithLostResponse() {
    const { user, pressButton } = await renderCustomHabits();
    const record = createRecordWithLostResponse(createCustomHabit());
    mockApi('put', SAVE_PATH, record.save);
    await pressButton('Add a habit');
    await pressButton('Write your own');
    await user.paste(screen.getByLabelText('Name'), 'Strech');
    await pressButton('Save habit');
    await screen.findByText("You're offline.");
    mockMemberApi({ settings: { customHabits: [record.getStored()] } });
    return { user, pressButton, record };
  }

  test('a corrected name replaces the first attempt', async () => {
    const { user, pressButton, record } = await saveWithLostResponse();

    await user.paste(screen.getByLabelText('Name'), 'Stretch');
    await pressButton('Save habit');

    await screen.findByText('Habit saved');
    expect(record.getStored().title).toBe('Stretch');
  });

  test('a changed kind conflicts and reverts to the stored one', async () => {
    const { user, pressButton } = await saveWithLostResponse();

    await user.press(screen.getByRole('radio', { name: 'A count' }));
    await user.paste(screen.getByLabelText('Daily goal'), '3');
    await pressButton('Save habit');

    await screen.findByText('This changed while you were editing');
    await waitFor(() => expect(screen.queryByLabelText('Daily goal')).toBeNull());
  });
});
