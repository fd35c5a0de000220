import { openURL } from 'expo-linking';

import { AppText, Button, Row } from '../../components';
import { useServices } from '../../services/services';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useServices().links;
  return (
    <Row justify="center" gap="xs">
      <Button variant="text" tone="muted" label="Terms" onPress={() => openURL(termsUrl)} />
      <AppText tone="muted" aria-hidden>
        ·
      </AppText>
      <Button variant="text" tone="muted" label="Privacy" onPress={() => openURL(privacyUrl)} />
    </Row>
  );
}
