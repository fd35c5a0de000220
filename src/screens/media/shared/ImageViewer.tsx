import { useEffect, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ZoomView, type SwipeDirection } from '../../../components/media/ZoomView';
import { Row } from '../../../components/Stack';
import { getMediaId, type MediaReference } from '../../../hooks/media/useSignedMedia';
import { applyOpacity, colors, layout, spacing } from '../../../theme';
import { SignedImage } from './SignedImage';

interface ImageViewerProps {
  images: readonly { media: MediaReference; label: string }[];
  initialMediaId: string;
  onClose: () => void;
  /** Shows a delete button. The viewer closes first, because dialogs render below it. */
  onDelete?: (mediaId: string) => void;
}

/** A full-screen viewer with zoom and paging. Mount it to open it. It closes when its image leaves `images`. */
export function ImageViewer({ images, initialMediaId, onClose, onDelete }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const [mediaId, setMediaId] = useState(initialMediaId);
  const index = images.findIndex(({ media }) => getMediaId(media) === mediaId);
  const image = images[index];

  useEffect(() => {
    if (index < 0) onClose();
  }, [index, onClose]);
  if (!image) return null;

  function showImageAtOffset(offset: number): void {
    const nextImage = images.at((index + offset) % images.length);
    if (nextImage) setMediaId(getMediaId(nextImage.media));
  }
  const handleSwipe = (direction: SwipeDirection) =>
    direction === 'vertical' ? onClose() : showImageAtOffset(direction === 'left' ? 1 : -1);
  const deleteImage = () => {
    onClose();
    onDelete?.(mediaId);
  };

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.viewer}>
        <ZoomView key={mediaId} onSwipe={handleSwipe}>
          <SignedImage
            media={image.media}
            variant="full"
            label={image.label}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </ZoomView>
        <Row style={[styles.bar, { marginTop: insets.top }]}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <AppText
            variant="heading"
            align="center"
            numberOfLines={1}
            style={[styles.title, !onDelete && styles.titleWithoutAction]}
          >
            {image.label}
          </AppText>
          {onDelete && <IconButton icon="trash-outline" label="Delete photo" onPress={deleteImage} />}
        </Row>
        {images.length > 1 && (
          <Row justify="center" gap="xl" style={[styles.bar, { marginBottom: insets.bottom + spacing.sm }]}>
            <IconButton icon="chevron-back" label="Previous photo" onPress={() => showImageAtOffset(-1)} />
            <AppText variant="label">{`${index + 1} of ${images.length}`}</AppText>
            <IconButton icon="chevron-forward" label="Next photo" onPress={() => showImageAtOffset(1)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
  title: { flex: 1 },
  titleWithoutAction: { marginRight: layout.touchTarget + spacing.sm },
});
