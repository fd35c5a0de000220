import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { applyOpacity, colors, radii, spacing } from '../../theme';
import type { MessageItem } from './threadItems';

/** The capture group makes `split` return links at the odd indexes. Trailing punctuation is not part of a link. */
const LINK_PATTERN = /(https:\/\/\S*[^\s.,!?:;)'"])/i;

export const PHOTO_WIDTH = 210;

interface BubbleProps {
  origin: MessageItem['origin'];
  body: string;
  photo?: ReactNode;
  /** A card under the text. */
  attachment?: ReactNode;
  senderName?: string | null;
  /** Rendered under the bubble. Its presence marks the end of a group. */
  caption?: ReactNode;
  isUnsent?: boolean;
}

export function Bubble({ origin, body, photo, attachment, senderName, caption, isUnsent }: BubbleProps) {
  const tone = origin === 'own' && !isUnsent ? 'onPrimary' : 'default';
  const side = origin === 'incoming' ? styles.left : styles.right;
  const tail = origin === 'incoming' ? styles.leftTail : styles.rightTail;
  return (
    <View style={[styles.row, side, caption ? styles.groupEnd : null]}>
      {senderName ? (
        <AppText variant="smallStrong" tone="violet" numberOfLines={1}>
          {senderName}
        </AppText>
      ) : null}
      {body || photo ? (
        <View
          style={[styles.bubble, styles[isUnsent ? 'unsent' : origin], tail, photo ? styles.withPhoto : null]}
        >
          {photo}
          {body ? (
            <AppText selectable tone={tone} style={styles.body}>
              {body.split(LINK_PATTERN).map((part, index) =>
                index % 2 === 0 ? (
                  part
                ) : (
                  <AppText
                    key={index}
                    role="link"
                    tone={tone}
                    style={styles.link}
                    onPress={() => openURL(part)}
                  >
                    {part}
                  </AppText>
                ),
              )}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {attachment}
      {caption}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingBottom: 3 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  groupEnd: { paddingBottom: spacing.sm },
  bubble: { maxWidth: '82%', borderRadius: radii.cover, overflow: 'hidden' },
  withPhoto: { width: PHOTO_WIDTH },
  leftTail: { borderBottomLeftRadius: spacing.xs },
  rightTail: { borderBottomRightRadius: spacing.xs },
  own: { backgroundColor: colors.primary },
  team: { backgroundColor: applyOpacity(colors.violet, 0.24) },
  incoming: { backgroundColor: colors.surfaceRaised },
  unsent: { backgroundColor: applyOpacity(colors.primary, 0.36) },
  body: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
