import type { ImageProps } from 'expo-image';

import { useLocalCopyUri } from '../../hooks/media/useLocalCopyUri';
import { LocalImage } from '../media/shared/LocalImage';

/** The phone's copy of an unsent message's photo. */
export function LocalPhoto({ imageId, style }: { imageId: string; style: ImageProps['style'] }) {
  const uri = useLocalCopyUri(imageId);
  return <LocalImage source={uri} accessibilityLabel="Unsent photo" style={style} />;
}
