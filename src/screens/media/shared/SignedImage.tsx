import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useSignedMedia, type MediaReference, type MediaVariant } from '../../../hooks/media/useSignedMedia';
import { colors } from '../../../theme';

interface SignedImageProps {
  media: MediaReference;
  variant?: MediaVariant;
  /** The accessibility label. Omit it inside a labelled control. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

export function SignedImage({
  media: reference,
  variant = 'thumbnail',
  label,
  contentFit = 'cover',
  style,
}: SignedImageProps) {
  const { media, uri, cacheKey, hasFailed, reportLoadError } = useSignedMedia(reference, variant);
  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.placeholder, style]}>
      {hasFailed && <Icon name="image-outline" size={26} tone="muted" />}
      {media && uri && !hasFailed ? (
        <Image
          source={{ uri, cacheKey }}
          recyclingKey={media.id}
          // Members' photos skip the disk cache, which persists after a sign-out.
          cachePolicy={media.kind === 'content_cover' ? 'memory-disk' : 'memory'}
          accessible={label !== undefined}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={150}
          onError={reportLoadError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.surfaceRaised },
});
