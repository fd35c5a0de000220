import { AppText, Icon, Row } from '../../components';

export function PrivacyNote() {
  return (
    <Row gap="xs" justify="center">
      <Icon name="lock-closed" size={13} tone="muted" />
      <AppText variant="small" tone="muted" style={{ flexShrink: 1 }}>
        Only your coach and the program leads see this.
      </AppText>
    </Row>
  );
}
