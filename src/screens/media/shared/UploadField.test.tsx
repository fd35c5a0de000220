import { screen } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { UploadField } from './UploadField';

async function uploadUnsupportedFile(kind) {
  mockApi('post', '/media', createProblemResponse(415, 'media_unsupported'));
  const { user } = await renderWithProviders(
    <UploadField kind={kind} label="File" value={null} onChange={jest.fn()} />,
    { account: createStaff() },
  );
  await user.press(screen.getByRole('button', { name: 'Upload file' }));
}

test.each([
  ['session_recording', "We can't play that video. Try an MP4 or MOV file (H.264 or HEVC)."],
  ['content_cover', "We can't open that photo. Try a JPEG or PNG."],
])('an unsupported %s gets advice for its type, and no Retry', async (kind, expectedMessage) => {
  await uploadUnsupportedFile(kind);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
