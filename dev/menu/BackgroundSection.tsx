import { triggerTaskWorkerForTestingAsync } from 'expo-background-task';
import { Platform } from 'react-native';

import { getCredentials } from '../../src/api/authSession';
import { fakeBackgroundTask, setAppClosed } from '../closedApp';
import { controlApi } from '../controlApi';
import { DevSection } from './DevSection';

export function BackgroundSection() {
  return (
    <DevSection
      title="When the app is closed"
      actions={[
        ...(Platform.OS === 'web' ? [{ label: 'Close the app', run: () => setAppClosed(true) }] : []),
        {
          label: 'Run the background task',
          run: fakeBackgroundTask?.trigger ?? triggerTaskWorkerForTestingAsync,
        },
        {
          label: 'Send waiting emails',
          run: () => controlApi.post('/emails/send-due', { userId: getCredentials()?.accountId }),
        },
      ]}
    />
  );
}
