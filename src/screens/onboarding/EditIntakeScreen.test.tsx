import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { INTAKE, INTAKE_PATH, ONBOARDING } from '../../../test/screens/intake';
import { EditIntakeScreen } from './EditIntakeScreen';

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

describe('EditIntakeScreen', () => {
  it('does not round the measurements that were not edited', async () => {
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

  it('keeps the starting weight without showing it when isWeightHidden is true', async () => {
    mockApi('get', INTAKE_PATH, { ...INTAKE, submittedAt: '2027-01-01T12:00:00Z' });
    const requests = mockApi('put', INTAKE_PATH, ONBOARDING);
    const { user } = await renderWithProviders(<EditIntakeScreen />, {
      account: createMember({ member: { isWeightHidden: true } }),
    });
    await user.press(await screen.findByRole('radio', { name: /Maintain/ }));
    expect(screen.queryByDisplayValue('70.5')).toBeNull();

    await pressButton(user, 'Save changes');

    await screen.findByText(/^Saved/);
    expect(requests[0].body.startWeightKg).toBe(70.5);
  });

  it('shows the matches of each dislike', async () => {
    mockApi('get', INTAKE_PATH, { ...INTAKE, dislikedIngredients: ['prawns and xyzzy'] });
    const foods = [
      { name: 'prawns', isRecognized: true, ingredientNames: ['peeled shrimp'], recipeCount: 3 },
      { name: 'xyzzy', isRecognized: false, ingredientNames: [], recipeCount: 0 },
    ];
    mockApi('post', '/dislike-matches', [{ entry: 'prawns and xyzzy', foods }]);

    await renderWithProviders(<EditIntakeScreen />);

    expect(await screen.findByText('Leaves out 3 recipes with peeled shrimp.')).toBeOnTheScreen();
    expect(screen.getByText(/^Matches nothing/)).toBeOnTheScreen();
  });

  it('lists the foods excluded during pregnancy', async () => {
    mockApi('get', INTAKE_PATH, { ...INTAKE, lifeStage: 'pregnant' });

    await renderWithProviders(<EditIntakeScreen />);

    expect(await screen.findByText(/Smoked, raw and high-mercury fish/)).toBeOnTheScreen();
  });

  it('replaces an unspecified "pregnant or breastfeeding" with the chosen stage', async () => {
    mockApi('get', INTAKE_PATH, { ...INTAKE, lifeStage: 'pregnant_or_breastfeeding' });
    const { user } = await renderWithProviders(<EditIntakeScreen />);
    await screen.findByText(/keeps the safeguards for both/);

    await user.press(screen.getByRole('radio', { name: 'Breastfeeding' }));

    expect(screen.queryByText(/Smoked, raw and high-mercury fish/)).not.toBeOnTheScreen();
  });

  it('merges the exclusions and dislikes that another device added', async () => {
    const intake = { ...INTAKE, submittedAt: '2027-01-01T12:00:00Z', version: 'version-1' };
    mockApi('get', INTAKE_PATH, intake);
    const requests = mockApi('put', INTAKE_PATH, () => createProblemResponse(409, 'edit_conflict'));
    const { user } = await renderWithProviders(<EditIntakeScreen />);
    await user.press(await screen.findByRole('checkbox', { name: 'Soy' }));
    await user.paste(screen.getByLabelText(/Ingredients I dislike/), 'Olives, okra');
    mockApi('get', INTAKE_PATH, {
      ...intake,
      version: 'version-2',
      exclusions: ['dairy', 'peanut'],
      dislikedIngredients: ['Olives', 'blue cheese', 'liver'],
    });
    await pressButton(user, 'Save changes');
    await screen.findByText("Doesn't eat: Dairy, Peanuts");

    await pressButton(user, 'Save changes');

    await waitFor(() =>
      expect(requests[1]?.body).toMatchObject({
        version: 'version-2',
        exclusions: ['dairy', 'peanut', 'soy'],
        dislikedIngredients: ['Olives', 'liver', 'okra'],
      }),
    );
  });
});
