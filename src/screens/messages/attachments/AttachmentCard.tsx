import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { MessageAttachment } from '../../../api/generated';
import { Card } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { AttachmentRow } from './AttachmentRow';

/** An attachment in the thread. A recipe opens for staff too; only a member has the player. */
export function AttachmentCard({
  attachment,
  memberId,
}: {
  attachment: MessageAttachment;
  memberId: string;
}) {
  const navigation = useNavigation();
  const { member } = useAccount();
  const { kind, id } = attachment;
  const canOpen = member ? member.status !== 'lapsed' : kind === 'recipe';

  function openAttachment(): void {
    if (kind === 'recipe') navigation.navigate('SharedRecipe', { memberId, recipeId: id });
    else navigation.navigate('Player', { contentId: id });
  }

  return (
    <Card style={styles.card}>
      <AttachmentRow attachment={attachment} onPress={canOpen ? openAttachment : undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '82%', paddingVertical: 0, paddingHorizontal: spacing.md },
});
