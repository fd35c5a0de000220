import { waitFor } from '@testing-library/react-native';

import { createCheckIn } from '../../../../test/factories/coaching';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CheckInDetailScreen } from './CheckInDetailScreen';

test('marks the notification of a displayed reply as read', async () => {
  const checkIn = createCheckIn({ reply: 'Well done.', repliedAt: new Date().toISOString() });
  mockApi('get', '/members/:memberId/check-ins/:checkInId', checkIn);
  const requests = mockApi('post', '/me/notifications/read');
  const params = { checkInId: checkIn.id };

  await renderWithProviders(<CheckInDetailScreen route={{ params }} />, { params });

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { target: { kind: 'check_in', ...params } } }]),
  );
});
