import { openURL } from 'expo-linking';

import { Button, Row } from '../../../components';
import { useServices } from '../../../services/services';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useServices().links;
  return (
    <Row justify="center" gap="md">
      <Button variant="text" tone="muted" label="Terms" onPress={() => openURL(termsUrl)} />
      <Button variant="text" tone="muted" label="Privacy" onPress={() => openURL(privacyUrl)} />
    </Row>
  );
}
