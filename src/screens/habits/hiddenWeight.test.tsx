import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createTodaySummary } from '../../../test/factories/days';
import { createCustomHabit } from '../../../test/factories/habits';
import { createHabitEntry, mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { getBuiltInIdentity } from '../../utils/habitDefinitions';
import { CycleWeekCard } from '../cycle/CycleWeekCard';
import { HabitTiles } from '../today/HabitTiles';
import { HabitEntrySheet } from './HabitEntrySheet';
import { HabitsScreen } from './HabitsScreen';
import { WeighInsScreen } from './WeighInsScreen';

const WEIGHT_PATTERN = /\d kg|70\.1|70\.4/;

async function renderHidden(element: React.ReactElement) {
  const { entryRequests } = mockMemberApi({
    habitEntries: [
      createHabitEntry('weight_kg', 70.1),
      createHabitEntry('weight_kg', 70.4, { source: 'health' }),
      createHabitEntry('weight_kg', 70.1, { date: '2027-01-10' }),
    ],
  });
  const account = createMember({ member: { isWeightHidden: true } });
  return { entryRequests, ...(await renderWithProviders(element, { account })) };
}

const renderSheet = () =>
  renderHidden(<HabitEntrySheet habit={getBuiltInIdentity('weight_kg')} isVisible onClose={jest.fn()} />);

function expectNoWeight() {
  expect(screen.queryAllByText(WEIGHT_PATTERN)).toEqual([]);
  expect(screen.queryAllByLabelText(WEIGHT_PATTERN)).toEqual([]);
  expect(screen.queryAllByDisplayValue(WEIGHT_PATTERN)).toEqual([]);
}

test("Today's tile says that a weight is logged, beside a custom habit", async () => {
  await renderHidden(
    <HabitTiles
      date="2027-01-11"
      entries={[createHabitEntry('weight_kg', 70.1)]}
      goals={createTodaySummary().habitGoals}
      customHabits={[createCustomHabit()]}
      onOpenHabit={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Weight, Logged')).toBeOnTheScreen();
  expectNoWeight();
});

test("the check-in's cycle card omits the weight pattern", async () => {
  await renderHidden(
    <CycleWeekCard cycle={{ days: [], weightPattern: { changeKg: 0.8, periodCount: 2 } }} />,
  );

  expect(screen.getByText('Cycle and symptoms')).toBeOnTheScreen();
  expect(screen.queryByText(/weight/)).toBeNull();
});

test('Habits counts the weigh-ins in place of the chart', async () => {
  await renderHidden(<HabitsScreen route={{ params: { habitKey: 'weight_kg' } }} />);

  await screen.findByText(/Weighed in on 2 of the last 7 days/);

  expectNoWeight();
});

test('the removal of a synced weigh-in names no weight', async () => {
  const { user } = await renderHidden(<WeighInsScreen />);

  await user.press((await screen.findAllByRole('button', { name: /^Remove Weigh-in/ }))[1]!);
  await screen.findByText(/^The weigh-in on Jan 11/);

  expectNoWeight();
});

test('the entry sheet opens empty on a day with a weigh-in', async () => {
  await renderSheet();

  await screen.findByText(/This day has a weigh-in/);

  expectNoWeight();
});

test('the jump question converts pounds without naming a weight', async () => {
  const { user, entryRequests } = await renderSheet();
  await user.type(await screen.findByLabelText(/^Weight/), '155');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  const convertButton = await screen.findByRole('button', { name: 'Save it as pounds' });
  expectNoWeight();

  await user.press(convertButton);

  await waitFor(() => expect(entryRequests[0]?.body.value).toBeCloseTo(70.3, 1));
});
