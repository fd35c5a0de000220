import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText, IconButton, Row, Stack } from '../src/components';
import { colors, spacing } from '../src/theme';
import { controlApi } from './controlApi';

const POLL_INTERVAL_MS = 1500;
/** Six digits, or two groups of five characters. */
const CODE_PATTERN = /\b(\d{6}|[0-9A-Z]{5}-[0-9A-Z]{5})\b/g;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

/** The emails from index `offset` on; none without it. */
export async function fetchArrivals(offset?: number): Promise<{ emails: Email[]; nextOffset: number }> {
  return (await controlApi.get('/emails/arrivals', { params: { offset } })).data;
}

/** The emails that the dev server has sent since mount and that were not dismissed, oldest first. */
function useArrivingEmails() {
  const [emails, setEmails] = useState<Email[]>([]);

  useEffect(() => {
    let offset: number | undefined;
    let isPolling = false;
    async function pollArrivals() {
      if (isPolling) return;
      isPolling = true;
      const arrivals = await fetchArrivals(offset).catch(() => undefined);
      isPolling = false;
      if (!arrivals) return;
      offset = arrivals.nextOffset;
      if (arrivals.emails.length > 0) setEmails((previous) => [...previous, ...arrivals.emails]);
    }
    void pollArrivals();
    const interval = setInterval(pollArrivals, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return { emails, dismissNewest: () => setEmails((previous) => previous.slice(0, -1)) };
}

/** Shows the newest email until it is dismissed. It is laid out above the app, so that it covers no control. */
export function EmailBanner() {
  const { emails, dismissNewest } = useArrivingEmails();
  const email = emails.at(-1);
  if (!email) return null;
  const [code, longCode] = email.text.match(CODE_PATTERN) ?? [];

  return (
    <Row role="status" aria-label="Arriving email" style={styles.banner}>
      <Stack flex gap={0}>
        <AppText variant="label">{email.subject}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>{`To ${email.to}`}</AppText>
        {longCode ? (
          <AppText variant="caption" tone="muted" selectable>{`Long code ${longCode}`}</AppText>
        ) : null}
      </Stack>
      {code ? (
        <AppText variant="heading" tone="primary" selectable>
          {code}
        </AppText>
      ) : null}
      <IconButton icon="close" label="Dismiss email" variant="plain" tone="muted" onPress={dismissNewest} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + spacing.xs,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
