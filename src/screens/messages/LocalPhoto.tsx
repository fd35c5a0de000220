import { Image, type ImageProps } from 'expo-image';

import { useLocalCopyUri } from '../../hooks/media/useLocalCopyUri';

/** The phone's copy of an unsent message's photo. */
export function LocalPhoto({ imageId, style }: { imageId: string; style: ImageProps['style'] }) {
  const uri = useLocalCopyUri(imageId);
  return <Image source={uri} cachePolicy="none" accessibilityLabel="Unsent photo" style={style} />;
}
