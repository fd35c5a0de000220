import type { ComponentProps } from 'react';

import type { ContentItem, Media } from '../../../api/generated';
import { CoverArt } from '../../../components';
import { useSignedMedia, type MediaReference } from '../../../hooks/media/useSignedMedia';

type CoverArtProps = ComponentProps<typeof CoverArt>;

interface ContentCoverProps extends Pick<CoverArtProps, 'height' | 'children' | 'style'> {
  item: Pick<ContentItem, 'type' | 'workoutStyle' | 'coverId'> & { cover?: Media | null };
}

const THUMBNAIL_MAX_HEIGHT = 88;

/** The uploaded cover of `item` over its generated art. */
export function ContentCover({ item, ...frameProps }: ContentCoverProps) {
  const artProps: CoverArtProps = {
    ...frameProps,
    type: item.workoutStyle === 'pilates' ? item.workoutStyle : item.type,
  };
  const cover = item.cover ?? item.coverId;
  return cover ? <UploadedCover cover={cover} {...artProps} /> : <CoverArt {...artProps} />;
}

function UploadedCover({ cover, ...artProps }: CoverArtProps & { cover: MediaReference }) {
  const { uri } = useSignedMedia(cover, artProps.height <= THUMBNAIL_MAX_HEIGHT ? 'thumbnail' : 'full');
  return <CoverArt {...artProps} imageUrl={uri} />;
}
