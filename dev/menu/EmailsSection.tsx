import { useEffect, useState } from 'react';

import { AppText, Card } from '../../src/components';
import { fetchArrivals, type Email } from '../EmailBanner';
import { DevSection } from './DevSection';

const MAX_EMAIL_COUNT = 3;

export function EmailsSection() {
  const [emails, setEmails] = useState<Email[]>([]);
  useEffect(() => {
    void fetchArrivals(0).then((arrivals) => setEmails(arrivals.emails.slice(-MAX_EMAIL_COUNT).reverse()));
  }, []);

  if (emails.length === 0) return null;
  return (
    <DevSection title="Latest emails">
      {emails.map(({ to, subject, text }, index) => (
        <Card key={index}>
          <AppText variant="label">{`${subject}, to ${to}`}</AppText>
          <AppText variant="caption" tone="muted" selectable>
            {text}
          </AppText>
        </Card>
      ))}
    </DevSection>
  );
}
