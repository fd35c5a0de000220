import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createMemberOverview } from '../../../test/factories/coaching';
import { COACH, createMessage, MEMBER } from '../../../test/factories/messages';
import { createRecipe } from '../../../test/factories/nutrition';
import { emitServerEvent, fakeSocket } from '../../../test/fakeSocket';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ThreadScreen } from './ThreadScreen';

const SHARED_RECIPE_PATH = '/members/:memberId/shared-recipes/:recipeId';
const recipe = createRecipe({ title: 'Creamy oats' });
const conflicts = { exclusions: ['dairy'], dislikedFoods: ['banana'], isUnsafeInPregnancy: false };

async function renderThread({ messages = [], waitingSince = null } = {}) {
  const thread = { member: MEMBER, memberStatus: 'active', hasCoach: true, contact: COACH, waitingSince };
  mockApi('get', '/members/:memberId/thread', thread);
  mockApi('get', '/members/:memberId/messages', { items: messages, nextCursor: null });
  mockApi(
    'get',
    '/members/:memberId/overview',
    createMemberOverview({ foodDayCount: 5, proteinDayCount: 3 }),
  );
  mockApi('get', '/me/saved-replies', [{ id: 'reply-1', title: 'Great week', body: 'Well done, {name}!' }]);
  mockApi('get', '/recipes', { items: [recipe], nextCursor: null });
  fakeSocket.emitWithAck.mockImplementation(async (eventName, payload) => ({
    result: eventName === 'message:send' ? createMessage(payload) : { items: [], nextCursor: null },
  }));
  const result = await renderWithProviders(<ThreadScreen route={{ params: { memberId: MEMBER_ID } }} />, {
    account: createStaff(),
  });
  await screen.findByRole('button', { name: 'Great week' });
  return result;
}

async function chooseFromMenu(user, action: string, option: RegExp) {
  await user.press(screen.getByRole('button', { name: 'Add to your message' }));
  await user.press(await screen.findByText(action));
  await user.press(await screen.findByText(option));
}

test("shows the member's last 7 days", async () => {
  await renderThread();

  expect(await screen.findByLabelText(/food days 5\/7, on protein 3\/7$/)).toBeOnTheScreen();
});

test('puts a saved reply in the composer with the first name', async () => {
  const { user } = await renderThread();

  await user.press(screen.getByRole('button', { name: 'Great week' }));

  expect(screen.getByDisplayValue('Well done, Maya!')).toBeOnTheScreen();
});

test('adds a saved reply below the typed text', async () => {
  const { user } = await renderThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Yes.');

  await chooseFromMenu(user, 'Saved reply', /Well done, Maya!/);

  expect(screen.getByLabelText('Message').props.value).toBe('Yes.\n\nWell done, Maya!');
});

test('sends a conflicting recipe after a confirmation', async () => {
  mockApi('get', SHARED_RECIPE_PATH, { ...recipe, conflicts });
  const { user } = await renderThread();
  await emitServerEvent('connect');
  await chooseFromMenu(user, 'Recipe', /Creamy oats/);
  await screen.findByText('Has something she avoids: dairy, banana.');

  await user.press(screen.getByRole('button', { name: 'Send' }));
  await user.press(await screen.findByRole('button', { name: 'Send anyway' }));

  await waitFor(() =>
    expect(fakeSocket.emitWithAck).toHaveBeenCalledWith(
      'message:send',
      expect.objectContaining({ body: '', recipeId: recipe.id }),
    ),
  );
});

test('warns when the recipe check fails', async () => {
  mockApi('get', SHARED_RECIPE_PATH, createProblemResponse(404, 'not_found'));
  const { user } = await renderThread();

  await chooseFromMenu(user, 'Recipe', /Creamy oats/);

  expect(await screen.findByText(/couldn't check this recipe/)).toBeOnTheScreen();
});

test('says that the thread still waits after a broadcast', async () => {
  await renderThread({
    messages: [createMessage({ isBroadcast: true })],
    waitingSince: '2027-01-10T09:00:00.000Z',
  });

  expect(await screen.findByText('Still waiting for you.')).toBeOnTheScreen();
});
