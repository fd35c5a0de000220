import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { INTAKE, INTAKE_PATH, ONBOARDING } from '../../../test/screens/intake';
import { endAuthSession } from '../../hooks/accounts/useAuthSession';
import { UnitsSetting } from '../settings/UnitsSetting';
import { IntakeScreen } from './IntakeScreen';

let profileRequests;
beforeEach(() => {
  profileRequests = mockApi('put', '/members/:memberId/training-profile', {});
});

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

async function submitChoice(user, name) {
  await user.press(await screen.findByRole('radio', { name }));
  await pressButton(user, 'Continue');
}

const createNewMember = (overrides = {}) =>
  createMember({ member: { status: 'onboarding', hasIntake: false }, ...overrides });

async function restartApp(account = createNewMember()) {
  screen.unmount();
  await renderWithProviders(<IntakeScreen />, { account });
}

const listDraftKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft:'));

async function renderBodyStep(
  answers,
  units = 'metric',
  element = <IntakeScreen />,
  account = createNewMember({ units }),
) {
  const { user } = await renderWithProviders(element, { account });
  await submitChoice(user, /Lose weight/);
  for (const [label, text] of Object.entries(answers))
    await user.paste(await screen.findByLabelText(label), text);
  return user;
}

async function submitCompleteIntake({ shouldSwitchUnits = false } = {}) {
  const user = await renderBodyStep({ Age: '30', Height: '165', 'Starting weight': '70,5' });
  if (shouldSwitchUnits) await user.press(screen.getByRole('tab', { name: /^lb/ }));
  await finishFromBodyStep(user);
  return user;
}

async function finishFromBodyStep(user) {
  await pressButton(user, 'Continue');
  await submitChoice(user, /Lightly active/);
  await submitChoice(user, /Beginner/);
  await user.press(await screen.findByRole('checkbox', { name: 'Knee' }));
  await pressButton(user, 'Continue');
  await pressButton(user, 'Continue');
  await user.press(await screen.findByRole('checkbox', { name: 'Dairy' }));
  await user.paste(screen.getByLabelText(/Ingredients I dislike/), ' Olives,, blue cheese, ');
  await pressButton(user, 'Continue');
  await pressButton(user, 'Finish');
}

test('the intake saves the training setup through its own operation', async () => {
  const intakeRequests = mockApi('put', INTAKE_PATH, ONBOARDING);

  await submitCompleteIntake();

  await waitFor(() => expect(intakeRequests).toHaveLength(1));
  expect(profileRequests).toMatchObject([{ body: { equipment: [], soreAreas: ['knee'] } }]);
});

describe('IntakeScreen with an unconfirmed address', () => {
  async function finishAnswers() {
    const account = createNewMember({ emailStatus: 'unconfirmed' });
    mockApi('post', '/me/email/code', account);
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);
    const user = await renderBodyStep(
      { Age: '30', Height: '165', 'Starting weight': '70,5' },
      'metric',
      <IntakeScreen />,
      account,
    );
    await finishFromBodyStep(user);
    await screen.findByText('Confirm your email');
    return { user, requests };
  }

  it('submits the answers once, after the code is accepted', async () => {
    mockApi('put', '/me/email', createNewMember());
    const { user, requests } = await finishAnswers();

    await user.paste(screen.getByLabelText('Six-digit code'), '482113');
    await pressButton(user, 'Confirm and finish');

    await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([INTAKE]));
  });

  it('returns to the kept answers with Back', async () => {
    const { user } = await finishAnswers();

    await pressButton(user, 'Back');
    await pressButton(user, 'Back');

    expect(screen.getByRole('checkbox', { name: 'Dairy' })).toBeChecked();
  });
});

describe('IntakeScreen', () => {
  it('submits the parsed answers of every step', async () => {
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);

    await submitCompleteIntake();

    await waitFor(() => expect(requests[0]?.body).toEqual(INTAKE));
  });

  it('keeps the answers when the submission fails', async () => {
    mockApi('put', INTAKE_PATH, createNetworkError);

    const user = await submitCompleteIntake();

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    await pressButton(user, 'Back');
    expect(screen.getByRole('checkbox', { name: 'Dairy' })).toBeChecked();
  });

  it('does not submit the answers until the changed units are saved', async () => {
    mockApi('patch', '/me', createNetworkError());
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);

    await submitCompleteIntake({ shouldSwitchUnits: true });

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('states each violated range in the chosen units', async () => {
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

  it('converts typed measurements when the units change', async () => {
    const user = await renderBodyStep({ Height: '165', 'Starting weight': '70' });

    await user.press(screen.getByRole('tab', { name: /^lb/ }));

    expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('154.3');
  });

  it('shows the typed measurements again after switching units twice', async () => {
    const answers = { 'Height, feet': '5', 'Height, inches': '4.5', 'Starting weight': '154' };
    const user = await renderBodyStep(answers, 'imperial');

    await user.press(screen.getByRole('tab', { name: /^kg/ }));
    await user.press(screen.getByRole('tab', { name: /^lb/ }));

    expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('4.5');
    expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('154');
  });

  it('keeps the units that were chosen in Settings meanwhile', async () => {
    const unitRequests = mockApi('patch', '/me', ({ body }) => createNewMember(body));
    const intakeRequests = mockApi('put', INTAKE_PATH, ONBOARDING);
    const answers = { Age: '30', Height: '165', 'Starting weight': '70,5' };
    const user = await renderBodyStep(
      answers,
      'metric',
      <>
        <UnitsSetting />
        <IntakeScreen />
      </>,
    );
    await user.press(screen.getAllByRole('tab', { name: /^lb/ })[0]);
    await screen.findByLabelText('Height, feet');

    await finishFromBodyStep(user);

    await waitFor(() => expect(intakeRequests[0]?.body).toEqual(INTAKE));
    expect(unitRequests.map(({ body }) => body)).toEqual([{ units: 'imperial' }]);
  });
});

describe('the intake draft', () => {
  it('restores the step and its answers after a restart', async () => {
    await renderBodyStep({ Age: '30' });

    await restartApp();

    expect(await screen.findByLabelText('Age')).toHaveDisplayValue('30');
  });

  it("converts to the account's units when they changed before the restart", async () => {
    await renderBodyStep({ 'Starting weight': '70' });

    await restartApp(createNewMember({ units: 'imperial' }));

    await waitFor(() => expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('154.3'));
  });

  it('is not shown to another account', async () => {
    await renderBodyStep({ Age: '30' });

    await restartApp(createNewMember({ id: 'another-member' }));

    expect(await screen.findByRole('radio', { name: /Lose weight/ })).not.toBeChecked();
  });

  it('is removed after the submission', async () => {
    mockApi('put', INTAKE_PATH, ONBOARDING);

    await submitCompleteIntake();

    await waitFor(async () => expect(await listDraftKeys()).toEqual([]));
  });

  it('is removed at sign-out', async () => {
    await renderBodyStep({ Age: '30' });
    screen.unmount();

    await act(() => endAuthSession());

    expect(await listDraftKeys()).toEqual([]);
  });
});
