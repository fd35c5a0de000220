import { useEffect, useState } from 'react';

import { AppText, Button, Card, Stack } from '../../src/components';
import { spacing } from '../../src/theme';
import { setAppClosed } from '../closedApp';
import { fakeNotifier } from '../habitFakes';

const POLL_INTERVAL_MS = 250;

const listRaised = () => fakeNotifier?.getState().raised ?? [];

/** Stands in for the phone while the app is closed, and lists the notifications that were raised. */
export function LockScreen() {
  const [notifications, setNotifications] = useState(listRaised);
  useEffect(() => {
    const interval = setInterval(() => setNotifications(listRaised()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Stack style={{ padding: spacing.gutter, paddingTop: 96 }}>
      <AppText variant="title">Sorrel is closed</AppText>
      {notifications.map(({ id, title, body, target }, index) => (
        <Card
          key={index}
          accessibilityLabel={title}
          onPress={() => {
            fakeNotifier?.tapNotification(target, id);
            setAppClosed(false);
          }}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText tone="muted">{body}</AppText>
        </Card>
      ))}
      <Button label="Open Sorrel" variant="secondary" onPress={() => setAppClosed(false)} />
    </Stack>
  );
}
