import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { AddNoteSheet } from './AddNoteSheet';

/** Submits two notes, and returns the id that each request carried. */
async function submitTwoNotes(reply) {
  const requests = mockApi('post', '/members/:memberId/staff-notes', reply);
  const { user } = await renderWithProviders(
    <AddNoteSheet memberId={MEMBER_ID} isVisible onClose={jest.fn()} />,
    { account: createStaff() },
  );
  for (const [index, text] of ['Works nihgts.', 'Works nights.'].entries()) {
    fireEvent.changeText(await screen.findByLabelText('Note'), text);
    await user.press(screen.getByRole('button', { name: 'Save note' }));
    await waitFor(() => expect(requests).toHaveLength(index + 1));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save note' })).not.toBeBusy());
  }
  return requests.map(({ body }) => body.id);
}

test('a retry after a lost response reuses the id', async () => {
  const [firstId, secondId] = await submitTwoNotes(createNetworkError);

  expect(secondId).toBe(firstId);
});

test('a note after a saved one has a new id', async () => {
  const [firstId, secondId] = await submitTwoNotes({});

  expect(secondId).not.toBe(firstId);
});
