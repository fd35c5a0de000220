import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media, MediaSubmission } from '../../../api/generated';
import { AppText, Icon, Touchable, type IconName } from '../../../components';
import type { Pose } from '../../../hooks/media/useSubmissionUpload';
import { colors, gradients, radii, spacing } from '../../../theme';
import { SignedImage } from '../shared/SignedImage';

export function findPhoto(photoSet: MediaSubmission | undefined, pose: Pose): Media | undefined {
  return photoSet?.files.find((file) => file.pose === pose);
}

interface PhotoTileProps {
  caption: string;
  photo?: Media;
  /** A local image, shown instead of `photo`. */
  children?: ReactNode;
  placeholderIcon?: IconName;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A portrait photo, or its placeholder, with a caption. It shares the width of its row equally. */
export function PhotoTile({
  caption,
  photo,
  children,
  placeholderIcon = 'body',
  onPress,
  accessibilityLabel,
}: PhotoTileProps) {
  const image = children ?? (photo && <SignedImage media={photo} style={StyleSheet.absoluteFill} />);
  const content = (
    <LinearGradient colors={gradients.coverSlate} style={styles.content}>
      {image ?? (
        <View style={styles.placeholder}>
          <Icon name={placeholderIcon} size={34} tone="muted" />
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="smallStrong" tone={image ? 'default' : 'muted'} numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </LinearGradient>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 3 / 4, borderRadius: radii.field, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.xs },
  placeholder: { flex: 1, justifyContent: 'center', paddingTop: spacing.md, opacity: 0.6 },
  caption: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
