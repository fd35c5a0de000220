import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { EditIntakeScreen } from './EditIntakeScreen';
import { IntakeScreen } from './IntakeScreen';

const INTAKE_PATH = '/members/:memberId/intake';
const ONBOARDING = { cohort: null, isPlanConfirmed: false };
const INTAKE = {
  goal: 'lose',
  ageYears: 30,
  heightCm: 165,
  startWeightKg: 70.5,
  activityLevel: 1.375,
  experienceLevel: 'beginner',
  injuries: '',
  isPregnantOrBreastfeeding: false,
  exclusions: ['dairy'],
  dislikedIngredients: ['Olives', 'blue cheese'],
};

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

async function chooseAndContinue(user, name) {
  await user.press(await screen.findByRole('radio', { name }));
  await pressButton(user, 'Continue');
}

async function renderBodyStep(answers, units = 'metric') {
  const account = createMember({ units, member: { status: 'onboarding', hasIntake: false } });
  const { user } = await renderWithProviders(<IntakeScreen />, { account });
  await chooseAndContinue(user, /Lose weight/);
  for (const [label, text] of Object.entries(answers))
    await user.paste(await screen.findByLabelText(label), text);
  return user;
}

async function submitCompleteIntake({ shouldSwitchUnits = false } = {}) {
  const user = await renderBodyStep({ Age: '30', Height: '165', 'Starting weight': '70,5' });
  if (shouldSwitchUnits) await user.press(screen.getByRole('tab', { name: /^lb/ }));
  await pressButton(user, 'Continue');
  await chooseAndContinue(user, /Lightly active/);
  await chooseAndContinue(user, /Beginner/);
  await pressButton(user, 'Continue');
  await user.press(await screen.findByRole('checkbox', { name: 'Dairy' }));
  await user.paste(screen.getByLabelText(/Ingredients I dislike/), ' Olives,, blue cheese, ');
  await pressButton(user, 'Finish');
}

describe('IntakeScreen', () => {
  it('submits the parsed answers of every step', async () => {
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);

    await submitCompleteIntake();

    await waitFor(() => expect(requests[0]?.body).toEqual(INTAKE));
  });

  it('keeps the answers when the submission fails', async () => {
    mockApi('put', INTAKE_PATH, createNetworkError);

    await submitCompleteIntake();

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Dairy' })).toBeChecked();
  });

  it('does not submit the answers until her changed units are saved', async () => {
    mockApi('patch', '/me', createNetworkError());
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);

    await submitCompleteIntake({ shouldSwitchUnits: true });

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('states each violated range in her units', async () => {
    const user = await renderBodyStep(
      { Age: '17', 'Height, feet': '7', 'Height, inches': '9', 'Starting weight': '40' },
      'imperial',
    );

    await pressButton(user, 'Continue');

    expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
      'Enter 18 to 100.',
      'Enter up to 7 ft 6 in.',
      'Enter 66.2 to 661.3 lb.',
    ]);
  });

  it('converts typed measurements when she switches units', async () => {
    const user = await renderBodyStep({ Height: '165', 'Starting weight': '70' });

    await user.press(screen.getByRole('tab', { name: /^lb/ }));

    expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('154.3');
  });
});

describe('EditIntakeScreen', () => {
  it('does not round the measurements that she left unchanged', async () => {
    mockApi('get', INTAKE_PATH, { ...INTAKE, submittedAt: '2027-01-01T12:00:00Z' });
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);
    const { user } = await renderWithProviders(<EditIntakeScreen />, {
      account: createMember({ units: 'imperial' }),
    });

    await user.press(await screen.findByRole('radio', { name: /Maintain/ }));
    await pressButton(user, 'Save changes');

    await screen.findByText("Saved. We've told your coach.");
    expect(requests[0].body).toEqual({ ...INTAKE, goal: 'maintain' });
  });
});
