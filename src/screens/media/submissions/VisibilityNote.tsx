import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '../../../components';

/** Describes the visibility of an upload. */
export function VisibilityNote({ isPrivate = false }: { isPrivate?: boolean }) {
  const audience = isPrivate
    ? 'Only you can see this.'
    : 'Only you, your coach and the program leads can see this.';
  return (
    <Row align="flex-start">
      <Icon name="lock-closed" size={15} tone="muted" />
      <AppText variant="caption" tone="muted" style={styles.text}>
        {audience} Location details are removed.
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
