import type { StyleProp, ViewStyle } from 'react-native';

import { useLocalCopyUri } from '../../hooks/media/useLocalCopyUri';
import { LocalImage } from '../media/shared/LocalImage';

/** The phone's copy of an unsent message's photo. */
export function LocalPhoto({ imageId, style }: { imageId: string; style: StyleProp<ViewStyle> }) {
  const uri = useLocalCopyUri(imageId);
  return <LocalImage source={uri} accessibilityLabel="Unsent photo" style={style} />;
}
