import { Image, type ImageProps } from 'expo-image';

/** A photo on the phone that is not uploaded yet. It has no thumbnail, so it is decoded at the view's size. */
export function LocalImage(props: Pick<ImageProps, 'source' | 'accessibilityLabel' | 'style'>) {
  return <Image {...props} cachePolicy="none" enforceEarlyResizing />;
}
